import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { usePhone } from '../../contexts/PhoneContext.js';
import { useKeepFocus } from '../../hooks/scan/useKeepFocus.js';
import { strings } from '../../locales/index.js';
import { createKeyboardScanner } from '../../scanning/keyboardScanner.js';
import { readOfLine } from '../../scanning/typedReads.js';
import { AS_TYPED } from '../TextField.js';
import { WaitingCodes } from './WaitingCodes.js';

/**
 * The hidden field that a keyboard scanner types into. It takes the focus when no other field has had
 * it for `focusWaitMs`, or at once with `autoFocus`. `onWaiting` hears of a code with no ending.
 */
export function ScannerInput({ service, autoFocus, focusWaitMs = 0, onRead, onWaiting }) {
  const phone = usePhone();
  const inputRef = useRef(null);
  const [scanner] = useState(() => createKeyboardScanner(phone));
  const waiting = useStore(scanner.store, (state) => state.waiting);
  useKeepFocus(inputRef, focusWaitMs);

  const onLine = useEffectEvent((line) => {
    const read = readOfLine(phone, service, line);
    if (read.value) onRead(read);
    if (scanner.mayClear()) inputRef.current?.clear();
  });
  useEffect(() => scanner.listen((line) => onLine(line)), [scanner]);

  const tellOfWaiting = useEffectEvent(() => onWaiting?.());
  useEffect(() => {
    if (waiting.length > 0) tellOfWaiting();
  }, [waiting]);

  function onTab() {
    scanner.tabbed();
    inputRef.current?.focus();
  }

  // Only a multiline field keeps the line ends of pasted text. On Android the Tab key types nothing
  // and moves the focus on, so a second field is there to notice that.
  return (
    <>
      <View style={styles.hidden}>
        <HiddenField
          ref={inputRef}
          aria-label={strings.scan.scannerInput}
          autoFocus={autoFocus}
          multiline
          onChangeText={scanner.changed}
          onSubmitEditing={({ nativeEvent }) => scanner.submitted(nativeEvent.text)}
          onFocus={scanner.focused}
        />
        <HiddenField
          testID="after-tab"
          aria-hidden
          onFocus={onTab}
          onChangeText={scanner.changedAfterTab}
          onSubmitEditing={scanner.tabbed}
        />
      </View>
      {waiting.length > 0 ? <WaitingCodes lines={waiting} onAccept={scanner.endOnPause} /> : null}
    </>
  );
}

function HiddenField(props) {
  return (
    <TextInput
      submitBehavior="submit"
      showSoftInputOnFocus={false}
      caretHidden
      contextMenuHidden
      autoComplete="off"
      keyboardType="ascii-capable"
      smartInsertDelete={false}
      style={styles.field}
      {...AS_TYPED}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', top: 0, flexDirection: 'row', opacity: 0 },
  field: { width: 1, height: 1, padding: 0 },
});
