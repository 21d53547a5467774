import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { addHost, decoderStore } from './decoderLink.js';

/** Hides the decoder page. However many slots are mounted, one page runs. */
export function DecoderSlot({ children }) {
  const host = useId();
  const { hosts, restarts } = useStore(decoderStore);
  useEffect(() => addHost(host), [host]);

  if (hosts[0] !== host) return null;
  return (
    <View key={restarts} style={styles.hidden} aria-hidden>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The system may suspend a WebView that has no size.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
