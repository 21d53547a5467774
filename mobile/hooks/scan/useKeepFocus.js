import { useEffect } from 'react';
import { useDevice } from '../../contexts/PhoneContext.js';

/** No event tells that another field has gone, so the focus is looked for this often. */
const FOCUS_CHECK_MS = 100;

/** Gives this field the focus once no field has had it for `waitMs`. */
export function useKeepFocus(inputRef, waitMs) {
  const { hasFocusedField } = useDevice();

  // After every render too, since closing one of Scan's own sheets causes one.
  useEffect(() => {
    let waitedMs = 0;
    function check() {
      if (hasFocusedField()) waitedMs = 0;
      else if (waitedMs >= waitMs) inputRef.current?.focus();
      else waitedMs += FOCUS_CHECK_MS;
    }
    check();
    const checks = setInterval(check, FOCUS_CHECK_MS);
    return () => clearInterval(checks);
  });
}
