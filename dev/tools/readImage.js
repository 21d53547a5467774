import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { SYMBOLOGY_IDS } from '@scanstead/core/barcodes/symbologies.js';
import { openDecoder } from './openDecoder.js';

const wantsText = process.argv[2] === '--text';
const files = process.argv.slice(wantsText ? 3 : 2);
if (files.length === 0) {
  console.error('Usage: npm run read-image -- [--text] FILE...');
  process.exit(1);
}

const decoder = await openDecoder();

async function codesIn(picture, file) {
  const { codes, tooMany } = await decoder.readCodes(picture, { symbologies: SYMBOLOGY_IDS });
  if (tooMany) console.error(`${file}: only the first ${codes.length} codes are listed.`);
  return { codes: codes.map(({ value, symbology }) => ({ value, symbology })) };
}

async function textIn(picture) {
  const { text } = await decoder.readText(picture);
  return { text };
}

for (const file of files) {
  try {
    // npm runs scripts in the project's root, and gives the caller's folder as INIT_CWD.
    const picture = await readFile(resolve(process.env.INIT_CWD ?? '', file));
    const read = wantsText ? await textIn(picture) : await codesIn(picture, file);
    console.log(JSON.stringify({ file, ...read }));
  } catch (error) {
    console.error(`${file}: ${error.message}`);
    process.exitCode = 1;
  }
}
await decoder.close();
