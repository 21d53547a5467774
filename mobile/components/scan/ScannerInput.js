import { spellTypedRead } from '@scanstead/core/reads.js';
import { namedSymbologies } from '@scanstead/core/rules.js';
import { createLineCutter } from '@scanstead/core/typedLines.js';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useDevice, usePreferences } from '../../contexts/PhoneContext.js';
import { strings } from '../../locales/index.js';
import { AS_TYPED } from '../TextField.js';

/** No event tells that a dialog's field has gone, so the focus is looked for this often. */
const FOCUS_CHECK_MS = 100;

/** The hidden field that a keyboard scanner types into. It has the focus unless another field does. */
export function ScannerInput({ service, onRead }) {
  const { hasFocusedField } = useDevice();
  const separator = usePreferences(({ separatorCharacter }) => separatorCharacter);
  const inputRef = useRef(null);
  const [cutter] = useState(createLineCutter);

  // After every render too, since closing one of Scan's own sheets causes one.
  useEffect(() => {
    function takeFocus() {
      if (!hasFocusedField()) inputRef.current?.focus();
    }
    takeFocus();
    const checks = setInterval(takeFocus, FOCUS_CHECK_MS);
    return () => clearInterval(checks);
  });

  function readLines(lines) {
    for (const line of lines) {
      const read = spellTypedRead(line, separator, namedSymbologies(service));
      if (read.value) onRead({ ...read, captureType: 'keyboard' });
    }
    if (lines.length > 0 && cutter.mayClear()) inputRef.current?.clear();
  }

  // Only a multiline field keeps the line ends of pasted text.
  return (
    <TextInput
      ref={inputRef}
      aria-label={strings.scan.scannerInput}
      multiline
      submitBehavior="submit"
      showSoftInputOnFocus={false}
      caretHidden
      contextMenuHidden
      autoComplete="off"
      keyboardType="ascii-capable"
      smartInsertDelete={false}
      {...AS_TYPED}
      onChangeText={(text) => readLines(cutter.changed(text))}
      onSubmitEditing={({ nativeEvent }) => readLines(cutter.submitted(nativeEvent.text))}
      onBlur={cutter.interrupted}
      style={styles.hidden}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', top: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
