import { createContext, useContext, useEffect, useState } from 'react';
import { usePhone } from '../../contexts/PhoneContext.js';
import { createScannerDetector } from '../../scanning/scannerDetector.js';

/** On a screen that a kiosk's visitor fills in, holds `{ onTyping, onScannedLine, onSecondScan }`. */
export const KioskFieldContext = createContext(null);

/** The keyboard would otherwise learn one visitor's name, and suggest it to the next. */
const NO_SUGGESTIONS = { autoCorrect: false, spellCheck: false, autoComplete: 'off' };

/**
 * The props that a kiosk changes in a text field, and none elsewhere. Typing shows that the visitor is
 * still there, and what a keyboard scanner types goes to `onScannedLine` and not into the field.
 */
export function useKioskField({ value = '', onChangeText, onSubmitEditing, onBlur }) {
  const kiosk = useContext(KioskFieldContext);
  const { device, preferences } = usePhone();
  const [detector] = useState(() =>
    createScannerDetector({
      now: device.now,
      endsOnPause: () => preferences.getState().scannerEndsOnPause,
    }),
  );
  useEffect(() => detector.stop, [detector]);
  if (!kiosk) return {};

  function onText(text) {
    kiosk.onTyping();
    onChangeText(text);
  }
  if (!kiosk.onScannedLine) return { ...NO_SUGGESTIONS, onChangeText: onText };

  const listeners = { onText, onLine: kiosk.onScannedLine };
  return {
    ...NO_SUGGESTIONS,
    onChangeText: (text) => detector.changed(value, text, listeners),
    onSubmitEditing(event) {
      if (!detector.ended(listeners)) onSubmitEditing?.(event);
    },
    onBlur(event) {
      detector.ended(listeners);
      onBlur?.(event);
    },
  };
}
