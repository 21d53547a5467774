import { useCameraState, useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { isRunning } from '../../scanning/camera.js';
import { isHandsFree } from '../../scanning/modes.js';
import { clearResult } from '../../scanning/session/card.js';
import { pressTrigger } from '../../scanning/session/controls.js';
import {
  awaitsChoice,
  captureTypeOf,
  hasAutoNext,
  needsSetUp,
  readMethodOf,
  usesCamera,
  usesTags,
} from '../../scanning/session/selectors.js';
import { PHASE } from '../../scanning/session/state.js';
import { startReadingTags, stopReadingTags } from '../../scanning/session/tags.js';
import { CAPTURE_ICONS } from './ScanDock.js';
import { TriggerButton } from './TriggerButton.js';

const words = strings.scan;

/** The big button, when the next scan needs a press. */
export function NextStep() {
  const isHeldUp = useScanState((state) => needsSetUp(state) || awaitsChoice(state));
  const hasTagButton = useScanState((state) => usesTags(state) && state.tagsNeedPress);
  const readMethod = useScanState(readMethodOf);
  const needsCamera = useScanState(usesCamera);
  const cameraRuns = useCameraState(isRunning);

  if (isHeldUp) return null;
  if (hasTagButton) return <TagButton />;
  if (readMethod === 'nfc' || (needsCamera && !cameraRuns)) return null;
  return isHandsFree(readMethod) ? <ScanNextButton /> : <Trigger readMethod={readMethod} />;
}

function TagButton() {
  const session = useScanSession();
  const isWaiting = useScanState(({ tagReader }) => tagReader === 'waiting');
  return isWaiting ? (
    <TriggerButton label={words.nfc.stop} icon="stop" onPress={() => stopReadingTags(session)} />
  ) : (
    <TriggerButton
      label={words.nfc.start}
      icon={CAPTURE_ICONS.nfc}
      onPress={() => startReadingTags(session)}
    />
  );
}

function ScanNextButton() {
  const session = useScanSession();
  const isAwaited = useScanState((state) => state.phase === PHASE.result && !hasAutoNext(state));
  if (!isAwaited) return null;
  return <TriggerButton label={words.scanNext} onPress={() => clearResult(session)} />;
}

function Trigger({ readMethod }) {
  const session = useScanSession();
  const captureType = useScanState(captureTypeOf);
  const busy = useScanState(({ phase }) => phase === PHASE.searching || phase === PHASE.checking);
  return (
    <TriggerButton
      label={words.triggers[readMethod]}
      icon={CAPTURE_ICONS[captureType]}
      busy={busy}
      onPress={() => pressTrigger(session)}
    />
  );
}
