import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { inGuideBox } from '../../dev/pictures/guideBox.js';
import { renderLabel, renderSerialLabel } from '../../dev/pictures/label.js';
import { openDecoder } from '../../dev/tools/openDecoder.js';

const LABELS = 24;

let decoder;
beforeAll(async () => {
  decoder = await openDecoder();
});
afterAll(() => decoder.close());

/** One clean line, with hardly any paper around it. */
function tightLine(text, { ink = 'black', paper = 'white' } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${text.length * 37}" height="64">
    <text x="4" y="54" font-family="DejaVu Sans Mono" font-size="60" fill="${ink}"
      xml:space="preserve">${text}</text>
  </svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: paper }).jpeg().toBuffer();
}

test('at least 85% of tilted, noisy serial numbers are read exactly', async () => {
  let exact = 0;
  for (let seed = 0; seed < LABELS; seed += 1) {
    const label = await renderSerialLabel(seed);
    const { text } = await decoder.readText(label.picture);
    if (text === label.text) exact += 1;
  }

  expect(exact / LABELS).toBeGreaterThanOrEqual(0.85);
});

test.each(['27.02.2031', 'LOT AB4477', 'Model: K224', '48'])(
  '%s is read when it fills the picture',
  async (line) => {
    const { text } = await decoder.readText(await tightLine(line));

    expect(text).toBe(line);
  },
);

test('of the lines in the guide box, the middle one is read', async () => {
  const box = await inGuideBox(await tightLine('27.02.2031'), 'three lines');

  const { text } = await decoder.readText(box);

  expect(text).toBe('27.02.2031');
});

test('words that stand far apart on one line are read together', async () => {
  const { text } = await decoder.readText(await tightLine('EXP   2031-04'));

  expect(text).toBe('EXP 2031-04');
});

test('white print on yellow is read', async () => {
  const faint = await tightLine('SN-48213377', { ink: 'white', paper: '#fff3a0' });

  const { text } = await decoder.readText(faint);

  expect(text).toBe('SN-48213377');
});

test.each([90, 180, 270])('a picture that the phone turned by %i° is read', async (angle) => {
  const label = await renderLabel('SN-48213377');

  const { text } = await decoder.readText(await sharp(label).rotate(angle).toBuffer());

  expect(text).toBe('SN-48213377');
});

test('a file that is no picture is refused', async () => {
  await expect(decoder.readText(Buffer.from('SN-48213377'))).rejects.toThrow('not a picture');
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

test('reading codes and text requests nothing', async () => {
  const label = await renderLabel('SN-48213377');

  await Promise.all([decoder.readCodes(label), decoder.readText(label)]);

  expect(await decoder.requestedUrls()).toEqual([]);
});
