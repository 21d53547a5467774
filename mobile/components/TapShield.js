import { useEffect, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_MS = 300;

const shield = createStore(() => ({ isUp: false }));

/** For sheets and dialogs. They go at once, so a double tap would also press what lay under them. */
export function useShieldOnClose(isOpen) {
  useLayoutEffect(() => (isOpen ? () => shield.setState({ isUp: true }) : undefined), [isOpen]);
}

/** Takes all taps for a moment. The root layout holds the only one. */
export function TapShield() {
  const { isUp } = useStore(shield);
  useEffect(() => {
    if (!isUp) return undefined;
    const timer = setTimeout(() => shield.setState({ isUp: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isUp]);
  return isUp ? (
    <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
