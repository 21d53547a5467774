import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  useCameraState,
  useScanService,
  useScanSession,
  useScanState,
} from '../../contexts/ScanSessionContext.js';
import { useLens } from '../../hooks/scan/useLens.js';
import { strings } from '../../locales/index.js';
import { isRunning } from '../../scanning/camera.js';
import { isHandsFree } from '../../scanning/modes.js';
import { needsSetUp, readMethodOf } from '../../scanning/session/selectors.js';
import { PHASE } from '../../scanning/session/state.js';
import { Banner } from '../Banner.js';
import { AimHint } from './AimHint.js';
import { NextStep } from './NextStep.js';
import { Pill } from './Pill.js';
import { ResultCard } from './ResultCard.js';

const words = strings.scan;
/** Many cameras cannot focus up close, which may be why nothing was read for this long. */
const FOCUS_HINT_AFTER_MS = 8_000;

/** What just happened and what to do next: a problem, the card or a hint, and the big button. */
export function ScanPrompt() {
  const problem = useScanState((state) => state.problem);
  const isRepeat = useScanState(({ repeatedRead }) => repeatedRead !== null);
  const hasBatch = useScanState(({ batch }) => batch !== null);
  if (hasBatch) return null;
  return (
    <>
      <Banner tone="warning" message={problem} />
      {isRepeat ? <Pill icon="repeat" label={words.justScanned} style={styles.centred} /> : null}
      <CardOrHint />
      <NextStep />
    </>
  );
}

function CardOrHint() {
  const { codesInView } = useScanSession().liveReader;
  const { kiosk } = useScanService();
  const outcome = useScanState((state) => state.outcome);
  const needsNoHint = useScanState((state) => state.problem !== null || needsSetUp(state));
  const isChecking = useScanState(({ phase }) => phase === PHASE.checking);
  const readMethod = useScanState(readMethodOf);
  const cameraRuns = useCameraState(isRunning);

  if (outcome) {
    return (
      <>
        <AimHint codesInView={codesInView} />
        <ResultCard outcome={outcome} />
      </>
    );
  }
  if (needsNoHint) return null;
  if (isChecking) return <Pill label={words.checking} style={styles.centred} />;
  if (kiosk) return <AimHint codesInView={codesInView} />;
  return cameraRuns ? <HowToAim key={readMethod} readMethod={readMethod} /> : null;
}

function HowToAim({ readMethod }) {
  const { codesInView } = useScanSession().liveReader;
  const { isClosest } = useLens();
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasWaited(true), FOCUS_HINT_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const suggestsZoom = hasWaited && isHandsFree(readMethod) && !isClosest;
  return (
    <AimHint
      codesInView={codesInView}
      hint={suggestsZoom ? words.moveBack : words.hints[readMethod]}
    />
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'center' },
});
