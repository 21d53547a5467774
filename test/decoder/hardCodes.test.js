import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { jumbled, slantedAndBold, streaked, torn } from '../../dev/pictures/damage.js';
import { renderSheet } from '../../dev/pictures/sheet.js';
import { seededRandom } from '../../dev/seededRandom.js';
import { openDecoder } from '../../dev/tools/openDecoder.js';
import { draw, numbered, valuesOf } from './support.js';

const SQUARE = { width: 1000, height: 1000 };

let decoder;
beforeAll(async () => {
  decoder = await openDecoder();
});
afterAll(() => decoder.close());

async function valuesOn(drawn, options) {
  const { codes } = await decoder.readCodes(await renderSheet(drawn, options));
  return valuesOf(codes).sort();
}

const paperOf = (size) => sharp({ create: { ...size, channels: 3, background: '#E8E8E8' } });

describe('is read:', () => {
  test.each(['maxicode', 'pdf417'])('%s at any angle', async (symbology) => {
    const drawn = numbered(9, symbology);

    expect(await valuesOn(drawn, { ...SQUARE, tilt: 180 })).toEqual(valuesOf(drawn));
  });

  test.each(['datamatrix', 'maxicode'])('a bold %s seen from a corner', async (symbology) => {
    const drawn = numbered(4, symbology);

    const values = await valuesOn(drawn, { ...SQUARE, tilt: 180, damage: slantedAndBold });

    expect(values).toEqual(valuesOf(drawn));
  });

  test('a Code 128 whose thin bars are blurred to grey', async () => {
    const drawn = numbered(9, 'code128');

    expect(await valuesOn(drawn, { ...SQUARE, blur: 2.4 })).toEqual(valuesOf(drawn));
  });

  test('each of several ITF codes close beside each other', async () => {
    const drawn = numbered(9, 'itf');

    expect(await valuesOn(drawn, { ...SQUARE, tilt: 0 })).toEqual(valuesOf(drawn));
  });

  test.each(['qrcode', 'datamatrix'])('a %s with 2-pixel cells in 12 megapixels', async (bcid) => {
    const code = await draw({ bcid, text: 'TKT123456', scale: 1 });
    const photo = paperOf({ width: 4000, height: 3000 }).composite([
      { input: code, left: 901, top: 701 },
    ]);

    const { codes } = await decoder.readCodes(await photo.jpeg().toBuffer());

    expect(valuesOf(codes)).toEqual(['TKT123456']);
  });
});

describe('is never misread:', () => {
  const CROWDED = { width: 2400, height: 1200 };

  function randomNumbers(seed, symbology, length) {
    const random = seededRandom(seed);
    const digits = () => Array.from({ length }, () => 1 + random.below(9)).join('');
    return Array.from({ length: 36 }, () => ({ value: digits(), symbology }));
  }

  test.each([1, 2, 3])('an EAN-13 with white streaks along its bars (sheet %i)', async (seed) => {
    const drawn = randomNumbers(seed, 'ean13', 12);

    const values = await valuesOn(drawn, { ...CROWDED, damage: streaked, seed });

    const withoutCheckDigits = values.map((value) => value.slice(0, -1));
    expect(values).not.toHaveLength(0);
    expect(valuesOf(drawn)).toEqual(expect.arrayContaining(withoutCheckDigits));
  });

  test.each([1, 2])('an ITF that is torn in two (sheet %i)', async (seed) => {
    const drawn = randomNumbers(seed, 'itf', 14);

    expect(await valuesOn(drawn, { ...CROWDED, damage: torn, seed })).toEqual([]);
  });
});

describe('codes that are found and not read', () => {
  test.each(['datamatrix', 'code128'])('a ruined %s has a box', async (symbology) => {
    const drawn = [{ value: 'PARCEL-70314200', symbology }];
    const sheet = await renderSheet(drawn, { width: 600, height: 400, damage: jumbled });

    const { unread } = await decoder.readCodes(sheet);

    const centres = unread.map(({ x, y, width, height }) => [x + width / 2, y + height / 2]);
    expect(centres).toEqual([[expect.closeTo(0.5, 1), expect.closeTo(0.5, 1)]]);
  });

  test('there are none when every code is read', async () => {
    const sheet = await renderSheet(numbered(9, 'qr', 'code128', 'maxicode'), {
      ...SQUARE,
      tilt: 180,
    });

    expect((await decoder.readCodes(sheet)).unread).toEqual([]);
  });

  test('printed words and a fence are not taken for codes', async () => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000">
      <text x="50" y="150" font-size="70">FRAGILE: this side up</text>
      <text x="50" y="250" font-size="36">Deliver to the loading bay at 18 Mill Hill</text>
      <path d="M50 600 H950" stroke="black" stroke-width="300" stroke-dasharray="9"/>
    </svg>`;
    const picture = await paperOf(SQUARE)
      .composite([{ input: Buffer.from(svg) }])
      .jpeg()
      .toBuffer();

    expect(await decoder.readCodes(picture)).toMatchObject({ codes: [], unread: [] });
  });
});

test('a picture of one pixel holds no codes', async () => {
  const picture = await paperOf({ width: 1, height: 1 }).png().toBuffer();

  expect((await decoder.readCodes(picture)).codes).toEqual([]);
});
