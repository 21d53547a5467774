import { INCH } from '@scanstead/core/labels/sheets.js';
import { toSVG } from 'bwip-js';

/** Modules, a barcode's smallest parts, are whole dots at 300 dpi, so that all print equally wide. */
const DOT = INCH / 300;
const MAX_LENGTH = 300;
const PRINTABLE_ASCII = /^[ -~]+$/;

/** `quietZone` is in modules, and `unit` is a module's width in bwip-js's drawing. */
const QR = { bcid: 'qrcode', unit: 2, quietZone: 4, leastDots: 5, mostDots: 16 };
const CODE_128 = { bcid: 'code128', unit: 1, quietZone: 10, leastDots: 3, mostDots: 6 };
const QR_SHARE_OF_WIDTH = 0.45;
const BARS_SHARE_OF_HEIGHT = 0.42;

/** The `svg` of a value at the size that suits a label, or the `problem` that rules one out. */
export function drawBarcode(value, symbology, label) {
  if (value.length > MAX_LENGTH) {
    return { problem: `is too long for a label, which holds at most ${MAX_LENGTH} characters.` };
  }
  return symbology === 'qr' ? drawQr(value, label) : drawCode128(value, label);
}

function drawQr(value, label) {
  const room = Math.min(label.height, label.width * QR_SHARE_OF_WIDTH);
  const drawn = drawWithin(room, value, QR);
  if (!drawn) return { problem: 'is too long for a QR code on these labels. Choose larger ones.' };
  return { svg: withSize(drawn.svg, drawn.width, drawn.width) };
}

function drawCode128(value, label) {
  if (!PRINTABLE_ASCII.test(value)) {
    return { problem: 'has a character that Code 128 cannot hold. Choose QR.' };
  }
  const drawn = drawWithin(label.width, value, CODE_128);
  if (!drawn) {
    return { problem: 'is too long for Code 128 on these labels. Choose QR, or wider ones.' };
  }
  return { svg: withSize(drawn.svg, drawn.width, label.height * BARS_SHARE_OF_HEIGHT) };
}

/** The drawing and its width in millimetres, or null if its modules would be too small to read. */
function drawWithin(room, text, { bcid, unit, quietZone, leastDots, mostDots }) {
  const margin = quietZone * unit;
  const paddingheight = bcid === QR.bcid ? margin : 0;
  const svg = toSVG({ bcid, text, scale: 1, paddingwidth: margin, paddingheight });
  const modules = Number(svg.match(/viewBox="0 0 (\d+)/)[1]) / unit;
  const dots = Math.min(mostDots, Math.floor(room / modules / DOT));
  return dots < leastDots ? null : { svg, width: modules * dots * DOT };
}

function withSize(svg, width, height) {
  const size = `width="${width.toFixed(3)}mm" height="${height.toFixed(3)}mm"`;
  return svg.replace('<svg', `<svg ${size} preserveAspectRatio="none"`);
}
