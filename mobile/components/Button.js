import { ActivityIndicator, StyleSheet } from 'react-native';
import { corners, heights, spacing } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

/** Any larger, and two buttons side by side on a small phone would break their words. */
const LARGEST_LABEL_SCALE = 1.5;

function looksIn({ accent, bad, well, line, text }) {
  return {
    main: { backgroundColor: accent.fill, color: accent.onFill, minHeight: heights.mainButton },
    secondary: {
      backgroundColor: well,
      borderColor: line,
      borderWidth: 1,
      color: text,
      minHeight: heights.button,
    },
    danger: { backgroundColor: bad.tint, color: bad.ink, minHeight: heights.button },
    link: { color: accent.ink, minHeight: heights.touch },
  };
}

/** `kind` is main, secondary, danger or link. A `busy` button shows a spinner and takes no taps. */
export function Button({ label, icon, kind = 'main', busy, disabled, onPress, style }) {
  const { color, ...box } = looksIn(usePalette())[kind];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.button, box, style]}
    >
      {busy ? <ActivityIndicator color={color} /> : null}
      {icon && !busy ? <Icon name={icon} color={color} /> : null}
      <Text kind="strong" largestScale={LARGEST_LABEL_SCALE} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({ label, icon, color, onPress, style, ...rest }) {
  const palette = usePalette();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={[styles.round, style]} {...rest}>
      <Icon name={icon} size={22} color={color ?? palette.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.gap,
    borderRadius: corners.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  round: {
    width: heights.touch,
    height: heights.touch,
    borderRadius: heights.touch / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
