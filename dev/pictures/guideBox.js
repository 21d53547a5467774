import sharp from 'sharp';
import { TEXT_GUIDE } from '../../mobile/scanning/modes.js';
import { seededRandom } from '../seededRandom.js';

const BOX = { width: TEXT_GUIDE.width * 4, height: TEXT_GUIDE.height * 4 };
const STEEPEST_TILT = 8;
const OTHER_LINES = [
  'Best before end: see lid',
  'Net weight 250 g',
  'Keep at 0 to 4 C',
  'REF 7781',
];

/**
 * Puts a tight crop of one printed line into a guide box, as an operator might aim at it: tilted,
 * off centre, with margins in its paper's colour, and with rendered lines above and below.
 */
export async function inGuideBox(crop, seed) {
  const random = seededRandom(seed);
  const size = {
    width: Math.round(BOX.width * random.between(0.55, 0.9)),
    height: Math.round(BOX.height * random.between(0.35, 0.6)),
  };
  const resized = sharp(crop).resize({ ...size, fit: 'inside' });
  const { data: line, info } = await resized.png().toBuffer({ resolveWithObject: true });
  const { dominant: paper } = await sharp(line).stats();

  const page = sharp(pageAround(info.height, paper, random)).composite([{ input: line }]);
  const tilt = random.between(-STEEPEST_TILT, STEEPEST_TILT);
  const turned = sharp(await page.toBuffer()).rotate(tilt, { background: paper });
  const { data, info: whole } = await turned.toBuffer({ resolveWithObject: true });
  const left = Math.round((whole.width - BOX.width * random.between(0.92, 1.08)) / 2);
  const top = Math.round((whole.height - BOX.height * random.between(0.85, 1.15)) / 2);
  return sharp(data)
    .extract({ left, top, ...BOX })
    .jpeg()
    .toBuffer();
}

function pageAround(lineHeight, { r, g, b }, random) {
  const [width, height] = [BOX.width * 1.2, BOX.height * 2];
  const ink = Math.max(r, g, b) < 60 ? '#ccc' : '#111';
  const lineAt = (lines) =>
    `<text x="50%" y="${height / 2 + lines * lineHeight}">${random.pick(OTHER_LINES)}</text>`;
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="rgb(${r},${g},${b})"/>
    <g fill="${ink}" text-anchor="middle" font-family="Liberation Sans" font-size="${lineHeight * 0.8}">
      ${lineAt(-0.7)}${lineAt(1.2)}
    </g>
  </svg>`);
}
