import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gtinsOf } from '@scanstead/core/barcodes/gtin.js';
import { SYMBOLOGY_IDS } from '@scanstead/core/barcodes/symbologies.js';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** What each shift character of full-ASCII Code 39 makes of the letters A to Z. */
const SHIFTED = {
  $: String.fromCharCode(...[...LETTERS].map((_, index) => index + 1)),
  '+': LETTERS.toLowerCase(),
  '/': '!"#$%&\'()*+,-./0123456789:',
  '%': '\x1B\x1C\x1D\x1E\x1F;<=>?[\\]^_{|}~\x7F\0@`\x7F\x7F\x7F',
};

/** Reads each `{ file, values }` of a folder, and compares what it finds with the values. */
export async function checkPictures(decoder, folder, pictures) {
  const tally = { total: 0, right: 0, wrong: [] };
  for (const { file, values } of pictures) {
    const picture = await readFile(join(folder, file));
    const { codes } = await decoder.readCodes(picture, { symbologies: SYMBOLOGY_IDS });
    const read = codes.flatMap(spellingsOf);
    const wrong = codes.filter((code) => !spellingsOf(code).some((text) => values.includes(text)));
    tally.total += values.length;
    tally.right += values.filter((value) => read.includes(value)).length;
    tally.wrong.push(...wrong.map(({ value, symbology }) => `${file}: ${symbology} ${value}`));
  }
  return tally;
}

/** zxing-cpp's labels give UPC as 13 digits, and Code 39 with its full-ASCII pairs decoded. */
function spellingsOf({ value, symbology }) {
  if (symbology === 'upc_a') return [value, `0${value}`];
  if (symbology === 'upc_e') return [value, gtinsOf(value)[0].slice(1)];
  if (symbology !== 'code39') return [value];
  const decodePair = ([shift, letter]) => SHIFTED[shift][LETTERS.indexOf(letter)];
  return [value, value.replace(/[$+/%][A-Z]/g, decodePair)];
}
