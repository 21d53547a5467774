import { valueText } from '@scanstead/client/valueText.js';
import { Children, createContext, useContext } from 'react';
import { Text as NativeText, useWindowDimensions } from 'react-native';
import { largestScales, textStyles } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';

/** What cannot scroll fits a window of this height at the usual text size. */
const HEIGHT_FOR_USUAL_TEXT = 480;

const LargestScaleContext = createContext(largestScales.any);

/**
 * `kind` is one of `textStyles`. `tone` is good, warning, bad, neutral or accent. Text `inBar` shares
 * one line with other things, so it grows less with the phone's text size. Any text may hold a scanned
 * value, so all of it goes through `valueText`.
 */
export function Text(props) {
  const { kind = 'body', muted, tone, inBar, largestScale, style, children, ...rest } = props;
  const palette = usePalette();
  const plain = muted ? palette.textMuted : palette.text;
  const color = tone ? palette[tone].ink : plain;
  const ownLimit = largestScale ?? largestScales[inBar ? 'inBar' : kind] ?? largestScales.any;
  const limitHere = useContext(LargestScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(ownLimit, limitHere)}
      style={[textStyles[kind], { color }, style]}
      {...rest}
    >
      {Children.map(children, (child) => (typeof child === 'string' ? valueText(child) : child))}
    </NativeText>
  );
}

/** Stands around what cannot scroll. Its text grows only as far as the window has room. */
export function FittedText({ children }) {
  const fitting = useWindowDimensions().height / HEIGHT_FOR_USUAL_TEXT;
  return (
    <LargestScaleContext value={Math.max(fitting, largestScales.inBar)}>
      {children}
    </LargestScaleContext>
  );
}

/** Stands around a part that scrolls inside `FittedText`. */
export function FullSizeText({ children }) {
  return <LargestScaleContext value={largestScales.any}>{children}</LargestScaleContext>;
}
