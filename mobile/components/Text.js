import { valueText } from '@scanstead/client/valueText.js';
import { Children } from 'react';
import { Text as NativeText } from 'react-native';
import { textStyles } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';

const LARGEST_TEXT_SCALE = 2;

/**
 * `kind` is one of `textStyles`. `tone` is good, caution, bad, neutral or accent. Any text may hold a
 * scanned value, so all of it goes through `valueText`.
 */
export function Text({ kind = 'body', muted, tone, style, children, ...rest }) {
  const palette = usePalette();
  const plain = muted ? palette.textMuted : palette.text;
  const color = tone ? palette[tone].ink : plain;
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      style={[textStyles[kind], { color }, style]}
      {...rest}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? valueText(child) : child))}
    </NativeText>
  );
}
