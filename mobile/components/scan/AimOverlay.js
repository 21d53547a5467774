import { centredIn } from '@scanstead/core/boxes.js';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { atBox, overCamera } from '../../constants/overCamera.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { TEXT_GUIDE } from '../../hooks/useTextEntry.js';
import { AimFrame } from './AimFrame.js';
import { Cutout } from './Cutout.js';
import { FramingWindow } from './FramingWindow.js';

const CROSSHAIR = { width: 72, height: 72 };
/** A ring, four ticks and a dot. */
const CROSSHAIR_PATH = 'M36 14a22 22 0 1 0 .01 0Z M36 4v18 M36 50v18 M4 36h18 M50 36h18 M36 36h.01';

/** Shows where the present mode looks. */
export function AimOverlay({ scanner }) {
  const { means, camera, reader, results } = scanner;
  const { view } = camera;

  if (means === 'batch' || means === 'selecting') return null;
  if (means === 'ocr') return <Cutout view={view} size={TEXT_GUIDE} />;
  if (means === 'targeting') return <Crosshair view={view} sights={reader.sights} />;
  if (means === 'framing') {
    const Window = scanner.kiosk ? Cutout : FramingWindow;
    return <Window view={view} size={scanner.window} onResize={scanner.setWindow} />;
  }
  const outcome = results.holding ? results.outcome : null;
  return <AimFrame view={view} sights={reader.sights} outcome={outcome} />;
}

function Crosshair({ view, sights }) {
  // Black and white alone would be lost on a code.
  const { accent } = usePalette();
  const isOnCode = useStore(sights, ({ codes }) => codes.some(({ wanted }) => wanted));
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
