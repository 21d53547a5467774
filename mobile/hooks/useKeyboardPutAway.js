import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/** For sheets and dialogs, which make no room for a keyboard that was up before they opened. */
export function useKeyboardPutAway(isOpen) {
  useLayoutEffect(() => {
    if (isOpen && Keyboard.isVisible()) Keyboard.dismiss();
  }, [isOpen]);
}
