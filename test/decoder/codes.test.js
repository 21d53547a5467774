import { SYMBOLOGY_IDS } from '@scanstead/core/barcodes/symbologies.js';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { renderSheet } from '../../dev/pictures/sheet.js';
import { openDecoder } from '../../dev/tools/openDecoder.js';
import { draw, numbered, valuesOf } from './support.js';
import { VARIANTS } from './variants.js';

const SMALL = { width: 1000, height: 750 };
const TOP_RIGHT = { x: 0.5, y: 0, width: 0.5, height: 0.5 };

let decoder;
beforeAll(async () => {
  decoder = await openDecoder();
});
afterAll(() => decoder.close());

describe('one code', () => {
  test.each(VARIANTS)('$name is read as printed', async ({ drawing, value, symbology }) => {
    const { codes } = await decoder.readCodes(await draw(drawing), { symbologies: SYMBOLOGY_IDS });

    expect(codes).toMatchObject([{ value, symbology }]);
  });

  test.each(['qrcode', 'datamatrix', 'azteccode', 'pdf417', 'code128'])(
    'a light-on-dark %s is read',
    async (bcid) => {
      const screen = await draw({
        bcid,
        text: 'T1',
        barcolor: 'F0F0F0',
        backgroundcolor: '101018',
      });

      const { codes } = await decoder.readCodes(screen);

      expect(valuesOf(codes)).toEqual(['T1']);
    },
  );

  test('GS1 fields are read from a code that does not start with a product number', async () => {
    const label = await draw({ bcid: 'gs1-128', text: '(400)PO-7(420)10115' });

    const { codes } = await decoder.readCodes(label);

    expect(codes[0].gs1).toEqual({ 400: 'PO-7', 420: '10115' });
  });

  test('a Code 39 shaped like a Code 32 stays as it is unless the service names Code 32', async () => {
    const { codes } = await decoder.readCodes(await draw({ bcid: 'code39', text: '0CSSBD' }));

    expect(codes).toMatchObject([{ value: '0CSSBD', symbology: 'code39' }]);
  });

  test('an ITF cut off by the crop is never read as a shorter number', async () => {
    const label = await draw({ bcid: 'interleaved2of5', text: '30712345000010151617' });
    const widths = Array.from({ length: 80 }, (_, step) => 0.45 + step / 200);
    const crops = widths.map((width) => ({ x: 0, y: 0, width, height: 1 }));

    const found = await Promise.all(crops.map((crop) => decoder.readCodes(label, { crop })));

    expect(found.flatMap(({ codes }) => valuesOf(codes))).toEqual([]);
  });
});

describe('many codes', () => {
  test('twelve codes come in reading order', async () => {
    const drawn = numbered(12, 'qr', 'code128', 'datamatrix');

    const { codes } = await decoder.readCodes(
      await renderSheet(drawn, { width: 1600, height: 900 }),
    );

    expect(codes).toMatchObject(drawn);
  });

  test.each(['code128', 'itf'])('%s is read at any angle, with no misread', async (symbology) => {
    const drawn = numbered(16, symbology);
    const sheet = await renderSheet(drawn, { width: 1400, height: 1400, tilt: 180 });

    const { codes } = await decoder.readCodes(sheet);

    expect(valuesOf(codes).sort()).toEqual(valuesOf(drawn));
  });

  test('later steps only add to the first results', async () => {
    const sheet = await renderSheet(numbered(16, 'qr', 'code128'), { ...SMALL, tilt: 20 });
    const reports = [];

    const { codes } = await decoder.readCodes(sheet, {
      onProgress: (found) => reports.push(found),
    });

    const [first] = reports;
    expect(first.codes.length).toBeGreaterThanOrEqual(3);
    expect(first.codes.length).toBeLessThan(codes.length);
    expect(codes.slice(0, first.codes.length)).toEqual(first.codes);
  });

  test('a stopped search leaves out its slower steps', async () => {
    const sheet = await renderSheet(numbered(4, 'qr'), SMALL);
    const reports = [];
    const options = { signal: AbortSignal.abort(), onProgress: (found) => reports.push(found) };

    await decoder.readCodes(await sharp(sheet).resize(4000).toBuffer(), options);

    expect(reports.filter(({ progress }) => progress > 0.5)).toEqual([]);
  });

  test.each([
    { count: 100, tooMany: false },
    { count: 101, tooMany: true },
  ])('$count codes give 100, and tooMany is $tooMany', async ({ count, tooMany }) => {
    const sheet = await renderSheet(numbered(count, 'qr'), { width: 1900, height: 1900 });

    const found = await decoder.readCodes(sheet);

    expect(found.codes).toHaveLength(100);
    expect(found.tooMany).toBe(tooMany);
  });
});

describe('places', () => {
  const drawn = numbered(4, 'qr');
  let sheet;
  beforeAll(async () => {
    sheet = await renderSheet(drawn, SMALL);
  });

  test('a crop leaves out the codes outside it', async () => {
    const { codes } = await decoder.readCodes(sheet, { crop: TOP_RIGHT });

    expect(codes).toMatchObject([drawn[1]]);
  });

  test('a box is in fractions of the whole picture, also under a crop', async () => {
    const { codes } = await decoder.readCodes(sheet, { crop: TOP_RIGHT });

    const { x, y, width, height } = codes[0].box;
    expect(x + width / 2).toBeCloseTo(0.75);
    expect(y + height / 2).toBeCloseTo(0.25);
  });

  test('a photo is turned upright as its EXIF data says', async () => {
    const sideways = await sharp(sheet).rotate(-90).withMetadata({ orientation: 6 }).toBuffer();

    const found = await decoder.readCodes(sideways, { crop: TOP_RIGHT });

    expect(found).toMatchObject({ codes: [drawn[1]], ...SMALL });
  });

  test('a thumbnail shows its own code', async () => {
    const { codes } = await decoder.readCodes(sheet, { thumbnails: true });

    const thumbnail = Buffer.from(codes[2].thumbnail.split(',')[1], 'base64');
    expect(await decoder.readCodes(thumbnail)).toMatchObject({ codes: [drawn[2]] });
  });
});

test('a file that is no picture is refused in plain words', async () => {
  await expect(decoder.readCodes(Buffer.from('text'))).rejects.toThrow(
    'The file is not a picture.',
  );
});
