import { valueText } from '@scanstead/client/valueText.js';
import { Children } from 'react';
import { Text as NativeText } from 'react-native';
import { textStyles } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';

const LARGEST_TEXT_SCALE = 2;
/** As in the system's own screens, text that starts large grows less. */
const LARGEST_SCALE_OF_KIND = { tabTitle: 1.4, heading: 1.5, title: 1.75 };
const LARGEST_SCALE_IN_BAR = 1.2;

/**
 * `kind` is one of `textStyles`. `tone` is good, warning, bad, neutral or accent. Text `inBar` shares
 * one line with other things, so it grows less with the phone's text size. Any text may hold a scanned
 * value, so all of it goes through `valueText`.
 */
export function Text({ kind = 'body', muted, tone, inBar, style, children, ...rest }) {
  const palette = usePalette();
  const plain = muted ? palette.textMuted : palette.text;
  const color = tone ? palette[tone].ink : plain;
  const largestScale = LARGEST_SCALE_OF_KIND[kind] ?? LARGEST_TEXT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={inBar ? LARGEST_SCALE_IN_BAR : largestScale}
      style={[textStyles[kind], { color }, style]}
      {...rest}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? valueText(child) : child))}
    </NativeText>
  );
}
