import { seededRandom } from '../seededRandom.js';
import { photograph } from './photograph.js';

/** `#` stands for a digit and `@` for a letter. */
const SERIAL_SHAPES = [
  'SN-########',
  '@@####-###@',
  'S/N @#@######',
  '####-####-##',
  'LOT @@#####',
];
const DIGITS = '0123456789';
/** Like most makers' serial numbers, these leave out I and O. */
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const FONTS = ['Liberation Sans', 'Liberation Serif', 'DejaVu Sans', 'DejaVu Sans Mono'];
const STEEPEST_TILT = 12;

/** A random serial number, and a tilted, shaded, noisy JPEG of it. */
export async function renderSerialLabel(seed) {
  const random = seededRandom(seed);
  const shape = random.pick(SERIAL_SHAPES);
  const text = shape.replace(/[#@]/g, (mark) => random.pick(mark === '#' ? DIGITS : LETTERS));
  return { text, picture: await renderLabel(text, random) };
}

export function renderLabel(text, random = seededRandom(text)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-500 -160 1000 320">
    <text y="20" text-anchor="middle" font-family="${random.pick(FONTS)}"
      font-size="${random.between(48, 90)}" font-weight="${random.pick(['normal', 'bold'])}"
      transform="rotate(${random.between(-STEEPEST_TILT, STEEPEST_TILT)})">${text}</text>
  </svg>`;
  const faults = { blur: random.between(0.6, 1.6), noise: 30, shade: random.between(0.2, 0.6) };
  return photograph(Buffer.from(svg), { ...faults, random });
}
