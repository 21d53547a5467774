import { Text as NativeText } from 'react-native';
import { textStyles } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';

const LARGEST_TEXT_SCALE = 2;

/** `kind` is one of `textStyles`. `tone` is good, caution, bad, neutral or accent. */
export function Text({ kind = 'body', muted, tone, style, ...rest }) {
  const palette = usePalette();
  const plain = muted ? palette.textMuted : palette.text;
  const color = tone ? palette[tone].ink : plain;
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[textStyles[kind], { color }, style]}
      {...rest}
    />
  );
}
