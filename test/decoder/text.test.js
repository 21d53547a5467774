import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { renderLabel, renderSerialLabel } from '../../dev/pictures/label.js';
import { DECODER_PAGE, openDecoder } from '../../dev/tools/openDecoder.js';

const LABELS = 24;

let decoder;
beforeAll(async () => {
  decoder = await openDecoder();
});
afterAll(() => decoder.close());

test('at least 75% of tilted, noisy serial numbers are read exactly', async () => {
  let exact = 0;
  for (let seed = 0; seed < LABELS; seed += 1) {
    const label = await renderSerialLabel(seed);
    const { text } = await decoder.readText(label.picture);
    if (text === label.text) exact += 1;
  }

  expect(exact / LABELS).toBeGreaterThanOrEqual(0.75);
});

test('light print on a dark plate is read', async () => {
  const label = await renderLabel('SN-48213377');

  const { text } = await decoder.readText(await sharp(label).negate().toBuffer());

  expect(text).toBe('SN-48213377');
});

test('a label is read although its edges and the dark case around it show', async () => {
  const label = await renderLabel('SN-48213377');
  const onCase = sharp(label).extend({ top: 50, bottom: 30, left: 60, background: '#303030' });

  const { text } = await decoder.readText(await onCase.toBuffer());

  expect(text).toBe('SN-48213377');
});

test('print outside the crop is left out', async () => {
  const [upper, lower] = await Promise.all([renderLabel('MODEL 44'), renderLabel('SN-48213377')]);
  const { height } = await sharp(upper).metadata();
  const both = sharp(upper)
    .extend({ bottom: height })
    .composite([{ input: lower, gravity: 'south' }]);
  const crop = { x: 0, y: 0.5, width: 1, height: 0.5 };

  const { text } = await decoder.readText(await both.toBuffer(), { crop });

  expect(text).toBe('SN-48213377');
});

test('blank paper gives no text', async () => {
  expect(await decoder.readText(await renderLabel(''))).toEqual({ text: '', confidence: 0 });
});

test('reading codes and text requests nothing but the page itself', async () => {
  const label = await renderLabel('SN-48213377');

  await Promise.all([decoder.readCodes(label), decoder.readText(label)]);

  expect(decoder.requestedUrls).toEqual([DECODER_PAGE]);
});
