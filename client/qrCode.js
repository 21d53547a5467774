import { toQR } from 'toqr';

/** The white border that a QR code needs, in modules. */
const QUIET_ZONE = 4;
/** toqr's number for error correction M, which allows for some glare on a screen. */
const LEVEL_M = 0;

/** A QR code as an SVG `path` of its dark modules, in a square whose sides are `size` long. */
export function drawQrCode(text) {
  const modules = toQR(text, LEVEL_M);
  const perRow = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) => {
    const x = QUIET_ZONE + (index % perRow);
    const y = QUIET_ZONE + Math.floor(index / perRow);
    return isDark ? `M${x} ${y}h1v1h-1z` : '';
  });
  return { path: squares.join(''), size: perRow + 2 * QUIET_ZONE };
}
