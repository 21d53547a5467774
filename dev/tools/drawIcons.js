/** Draws the phone's icons from the console's mark: node dev/tools/drawIcons.js */
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { ROOT } from './expo.js';

const BRAND = join(ROOT, 'mobile/brand');
const ICON_PIXELS = 1024;
const MARK_UNITS = 32;
/** Android may cut an adaptive icon down to a circle 61% as wide. */
const ADAPTIVE_MARGIN_UNITS = 8;

const mark = await readFile(join(ROOT, 'web/public/icon.svg'), 'utf8');
const [strokes] = mark.match(/<path[^>]+>/);
const { iconBackground } = JSON.parse(await readFile(join(BRAND, 'brand.json'), 'utf8'));

function drawStrokes(margin) {
  const side = MARK_UNITS + 2 * margin;
  const frame = `width="${ICON_PIXELS}" height="${ICON_PIXELS}" viewBox="${-margin} ${-margin} ${side} ${side}"`;
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" ${frame}>${strokes}</svg>`));
}

await drawStrokes(0).flatten({ background: iconBackground }).toFile(join(BRAND, 'icon.png'));
await drawStrokes(ADAPTIVE_MARGIN_UNITS).toFile(join(BRAND, 'mark.png'));
