import { useDevice } from '../../contexts/PhoneContext.js';
import { useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { closeSheet, openSheet } from '../../scanning/session/sheets.js';
import { KioskSetUpSheet } from '../kiosk/KioskSetUpSheet.js';
import { PinOverScan } from '../kiosk/PinPrompt.js';
import { ModeSheet } from './ModeChip.js';
import { TextEntrySheet } from './TextEntrySheet.js';

/** The sheet that is open over Scan, unless it is one of UseCaseSheet's. */
export function ScanSheet() {
  const session = useScanSession();
  const sheet = useScanState((state) => state.sheet);
  const { openSystemSettings } = useDevice();
  const close = () => closeSheet(session);
  const openSetUp = () => openSheet(session, { kind: 'kioskSetUp' });

  function leaveForSystemSettings() {
    close();
    openSystemSettings();
  }

  switch (sheet?.kind) {
    case 'mode':
      return <ModeSheet onClose={close} />;
    case 'text':
      return (
        <TextEntrySheet firstText={sheet.text} captureType={sheet.captureType} onClose={close} />
      );
    case 'pinForSystemSettings':
      return <PinOverScan onRightPin={leaveForSystemSettings} onLeave={close} />;
    case 'pinForSetUp':
      return <PinOverScan onRightPin={openSetUp} onLeave={close} />;
    case 'kioskSetUp':
      return <KioskSetUpSheet onClose={close} />;
    default:
      return null;
  }
}
