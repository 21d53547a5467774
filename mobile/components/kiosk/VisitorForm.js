import { useIsMutating } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useScanService, useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { KioskFieldContext } from '../../hooks/kiosk/useKioskField.js';
import { noteActivity, setVisitorBusy } from '../../scanning/session/kioskVisit.js';
import { scanRead, takeSecondScan } from '../../scanning/session/scanRead.js';
import { lacksRun } from '../../scanning/session/selectors.js';
import { readOfLine } from '../../scanning/typedReads.js';
import { ScannerInput } from '../scan/ScannerInput.js';

/** Leaves the next question's own field time to take the focus. */
const FOCUS_WAIT_MS = 200;

/**
 * Stands around the questions that a kiosk's visitor answers. A code from the keyboard scanner is then
 * the next visitor's scan, and no answer. The questions that start a run do take it as an answer: a
 * customer may scan their card there, and nothing can be saved yet.
 */
export function VisitorForm({ children }) {
  const session = useScanSession();
  const service = useScanService();
  const takesScans = !useScanState(lacksRun);
  const inFront = useIsFocused();

  // Taking a photo is a mutation. The system's camera is up meanwhile, and its touches are not seen.
  const isBusy = useIsMutating() > 0;
  useEffect(() => {
    setVisitorBusy(session, isBusy);
    return () => setVisitorBusy(session, false);
  }, [session, isBusy]);

  const scan = (read) => scanRead(session, read);
  const forFields = {
    onTyping: () => noteActivity(session),
    onScannedLine: takesScans ? (line) => scan(readOfLine(session.phone, service, line)) : null,
    onSecondScan: (read, onAnswer) => takeSecondScan(session, read, onAnswer),
  };
  return (
    <>
      {takesScans && inFront ? (
        <ScannerInput service={service} focusWaitMs={FOCUS_WAIT_MS} onRead={scan} />
      ) : null}
      <KioskFieldContext value={forFields}>{children}</KioskFieldContext>
    </>
  );
}
