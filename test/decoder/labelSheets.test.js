import { SYMBOLOGY_IDS } from '@scanstead/core/barcodes/symbologies.js';
import { LABEL_SHEETS, labelsOn } from '@scanstead/core/labels/sheets.js';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { photograph } from '../../dev/pictures/photograph.js';
import { seededRandom } from '../../dev/seededRandom.js';
import { launchChromium } from '../../dev/tools/chromium.js';
import { openDecoder } from '../../dev/tools/openDecoder.js';
import { readManyCodes } from '../../mobile/scanning/readManyCodes.js';
import { listMaker } from '../support/databaseRows.js';
import { serverForTests } from '../support/server.js';

/** About 3,400 pixels along the sheet, as in a 12-megapixel photograph. */
const PIXELS_PER_CSS_PIXEL = 3;
const TILT_DEGREES = 3;
const ANY_CODE = { symbologies: SYMBOLOGY_IDS, rules: [] };

const server = serverForTests();
const newDatabase = listMaker(server);

let browser, page, decoder;
beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ deviceScaleFactor: PIXELS_PER_CSS_PIXEL });
  decoder = await openDecoder();
});
afterAll(() => Promise.all([browser.close(), decoder.close()]));

const numbered = (count) => Array.from({ length: count }, (_, index) => `TOOL-${1_001 + index}`);

async function showLabels(values, params) {
  const { admin, id, save } = await newDatabase();
  await save(
    values.map((value) => ({ value, response: 'Zoë’s cordless hammer drill '.repeat(9) })),
  );
  const { html } = await admin.get(`/databases/${id}/labels`, { params, timeout: 0 });
  await page.setContent(html);
}

async function readFirstSheetByBatch() {
  const printed = await page.locator('section').first().screenshot();
  const tilted = await sharp(printed).rotate(TILT_DEGREES, { background: 'grey' }).toBuffer();
  const camera = {
    takeStill: () =>
      photograph(tilted, { blur: 0.8, noise: 6, shade: 0.2, random: seededRandom(1) }),
    readCodes: (picture, { symbologies }) => decoder.readCodes(picture, { symbologies }),
  };
  const { signal } = new AbortController();
  const { reads } = await readManyCodes({ camera, service: ANY_CODE, signal, onFound() {} });
  return reads.map(({ value }) => value).sort();
}

async function countPrintedPages() {
  const pdf = await page.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

describe('Batch', () => {
  test.each([
    ['L7651', 'qr', 65],
    ['L7651', 'code128', 65],
    ['5160', 'qr', 30],
    ['5160', 'code128', 30],
  ])('reads a photograph of sheet %s in %s whole', async (sheet, symbology, count) => {
    await showLabels(numbered(count), { sheet, symbology });

    expect(await readFirstSheetByBatch()).toEqual(numbered(count));
  });

  test.each([
    ['qr', ['00123', 'Zoë', '^065', 'https://example.com/?a=1&b=2', 'two\nlines', '李']],
    ['code128', ['00123', '<a & b>', '^065', '^FNC1', 'a\\(b']],
  ])('reads awkward values in %s exactly', async (symbology, values) => {
    await showLabels(values, { sheet: 'L7160', symbology });

    expect(await readFirstSheetByBatch()).toEqual(values);
  });
});

test.each(LABEL_SHEETS)('two full sheets of $id print on two pages', async (sheet) => {
  await showLabels(numbered(2 * labelsOn(sheet)), { sheet: sheet.id, symbology: 'code128' });

  expect(await countPrintedPages()).toBe(2);
});

test('a part-used sheet takes only as many labels as it has left', async () => {
  await showLabels(numbered(5), { sheet: 'L7160', startAt: 20 });

  expect(await readFirstSheetByBatch()).toEqual(numbered(2));
});
