import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { atBox, overCamera } from '../../constants/overCamera.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import {
  useCameraState,
  useScanService,
  useScanSession,
  useScanState,
} from '../../contexts/ScanSessionContext.js';
import { centredIn } from '../../scanning/boxes.js';
import { isRunning } from '../../scanning/camera.js';
import { TEXT_GUIDE } from '../../scanning/modes.js';
import { resizeWindow } from '../../scanning/session/controls.js';
import { readMethodOf } from '../../scanning/session/selectors.js';
import { PHASE } from '../../scanning/session/state.js';
import { AimFrame } from './AimFrame.js';
import { Cutout } from './Cutout.js';
import { FramingWindow } from './FramingWindow.js';

const CROSSHAIR = { width: 72, height: 72 };
/** A ring, four ticks and a dot. */
const CROSSHAIR_PATH = 'M36 14a22 22 0 1 0 .01 0Z M36 4v18 M36 50v18 M4 36h18 M50 36h18 M36 36h.01';

/** Shows where the present mode looks. */
export function AimOverlay() {
  const { codesInView } = useScanSession().liveReader;
  const readMethod = useScanState(readMethodOf);
  const freshOutcome = useScanState(({ phase, outcome }) =>
    phase === PHASE.ready ? null : outcome,
  );
  const view = useCameraState((camera) => camera.view);
  const cameraRuns = useCameraState(isRunning);

  if (!cameraRuns || readMethod === 'batch' || readMethod === 'selecting') return null;
  if (readMethod === 'ocr') return <Cutout view={view} size={TEXT_GUIDE} />;
  if (readMethod === 'targeting') return <Crosshair view={view} codesInView={codesInView} />;
  if (readMethod === 'framing') return <Window view={view} />;
  return <AimFrame view={view} codesInView={codesInView} outcome={freshOutcome} />;
}

function Window({ view }) {
  const session = useScanSession();
  const { kiosk } = useScanService();
  const size = useScanState(({ window }) => window);
  if (kiosk) return <Cutout view={view} size={size} />;
  return (
    <FramingWindow view={view} size={size} onResize={(resize) => resizeWindow(session, resize)} />
  );
}

function Crosshair({ view, codesInView }) {
  // Black and white alone would be lost on a code.
  const { accent } = usePalette();
  const isOnCode = useStore(codesInView, ({ codes }) => codes.some(({ wanted }) => wanted));
  const line = { d: CROSSHAIR_PATH, fill: 'none', strokeLinecap: 'round' };
  return (
    <Svg {...CROSSHAIR} style={[atBox(centredIn(view, CROSSHAIR)), styles.crosshair]}>
      <Path {...line} stroke={isOnCode ? overCamera.wanted : overCamera.ink} strokeWidth={9} />
      <Path {...line} stroke={accent.fill} strokeWidth={4} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  crosshair: { pointerEvents: 'none' },
});
