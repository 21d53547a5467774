import { toBuffer } from 'bwip-js';
import sharp from 'sharp';
import { seededRandom } from '../seededRandom.js';
import { photograph } from './photograph.js';

/** bwip-js's names, where they differ from our ids. */
const BWIP_NAMES = { qr: 'qrcode', aztec: 'azteccode', itf: 'interleaved2of5', upc_a: 'upca' };
const BAR_TYPES = ['code128', 'code39', 'code93', 'itf', 'ean13', 'ean8', 'upc_a'];
const BAR_HEIGHT_MM = 12;
/** How much of its cell a code may fill. */
const FILL = { bars: 0.78, square: 0.55 };

/**
 * A JPEG of codes in a grid, as if photographed. Each is turned by up to `tilt` degrees,
 * after any `damage` from damage.js.
 *
 * @param {Array<{ value: string, symbology: string }>} codes
 */
export async function renderSheet(codes, options = {}) {
  const { width = 4000, height = 3000, tilt = 3, blur = 0.8, noise = 10, seed = 1 } = options;
  const random = seededRandom(seed);
  const columns = Math.ceil(Math.sqrt(codes.length));
  const cell = { width: width / columns, height: height / Math.ceil(codes.length / columns) };

  const layers = codes.map(async (code, index) => {
    const angle = random.between(-tilt, tilt);
    const clean = await drawCode(code);
    const picture = (await options.damage?.(clean, seededRandom(`${seed} ${index}`))) ?? clean;
    const { data, info } = await fitInCell(picture, code, cell, angle);
    const left = ((index % columns) + 0.5) * cell.width - info.width / 2;
    const top = (Math.floor(index / columns) + 0.5) * cell.height - info.height / 2;
    return { input: data, left: Math.round(left), top: Math.round(top), blend: 'darken' };
  });
  const paper = sharp({ create: { width, height, channels: 3, background: 'white' } });
  const sheet = paper.composite(await Promise.all(layers)).png({ compressionLevel: 0 });
  return photograph(await sheet.toBuffer(), { blur, noise, shade: 0.2, random });
}

function drawCode({ value, symbology }) {
  return toBuffer({
    bcid: BWIP_NAMES[symbology] ?? symbology,
    text: value,
    scale: 4,
    backgroundcolor: 'FFFFFF',
    ...(BAR_TYPES.includes(symbology) && { height: BAR_HEIGHT_MM }),
  });
}

function fitInCell(picture, { symbology }, cell, angle) {
  const fill = BAR_TYPES.includes(symbology) || symbology === 'pdf417' ? FILL.bars : FILL.square;
  return sharp(picture)
    .resize(Math.round(cell.width * fill), Math.round(cell.height * fill), { fit: 'inside' })
    .rotate(angle, { background: 'white' })
    .toBuffer({ resolveWithObject: true });
}
