import { StyleSheet, View } from 'react-native';
import { corners, heights } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { Text } from './Text.js';

/** A label above an input, and its error or else its hint below. */
export function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <Text kind="section" muted style={styles.words}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text kind="detail" tone="bad" role="alert" style={styles.words}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text kind="detail" muted style={styles.words}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The style of the box around any input. */
export function useInputBox({ focused, error } = {}) {
  const palette = usePalette();
  const resting = focused ? palette.accent.ink : palette.line;
  return [
    styles.box,
    { backgroundColor: palette.card, borderColor: error ? palette.bad.ink : resting },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  words: { paddingHorizontal: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: heights.button,
    paddingLeft: 14,
    borderRadius: corners.input,
    borderWidth: 1,
  },
});
