import { valueText } from '@scanstead/client/valueText.js';
import { Children } from 'react';
import { Text as NativeText } from 'react-native';
import { textStyles } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';

const LARGEST_TEXT_SCALE = 2;
const LARGEST_SCALE_IN_BAR = 1.2;

/**
 * `kind` is one of `textStyles`. `tone` is good, caution, bad, neutral or accent. Text `inBar` shares
 * one line with other things, so it grows less with the phone's text size. Any text may hold a scanned
 * value, so all of it goes through `valueText`.
 */
export function Text({ kind = 'body', muted, tone, inBar, style, children, ...rest }) {
  const palette = usePalette();
  const plain = muted ? palette.textMuted : palette.text;
  const color = tone ? palette[tone].ink : plain;
  return (
    <NativeText
      maxFontSizeMultiplier={inBar ? LARGEST_SCALE_IN_BAR : LARGEST_TEXT_SCALE}
      style={[textStyles[kind], { color }, style]}
      {...rest}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? valueText(child) : child))}
    </NativeText>
  );
}
