import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { strings } from '../../locales/index.js';
import { Pill } from './Pill.js';

/** How to aim, or quietly why the code in view is not being scanned. */
export function AimHint({ codesInView, hint }) {
  const skipReason = useStore(codesInView, (inView) => strings.scan.skipReasons[inView.skipReason]);
  const label = skipReason ?? hint;
  return label ? <Pill label={label} style={styles.hint} /> : null;
}

const styles = StyleSheet.create({
  hint: { alignSelf: 'center' },
});
