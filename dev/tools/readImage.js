import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { SYMBOLOGY_IDS } from '@scanstead/core/symbologies.js';
import { openDecoder } from './openDecoder.js';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run read-image -- FILE...');
  process.exit(1);
}

const decoder = await openDecoder();
for (const file of files) {
  try {
    // npm runs scripts in the project's root, and gives the caller's folder as INIT_CWD.
    const picture = await readFile(resolve(process.env.INIT_CWD ?? '', file));
    const found = await decoder.readCodes(picture, { symbologies: SYMBOLOGY_IDS });
    const codes = found.codes.map(({ value, symbology }) => ({ value, symbology }));
    console.log(JSON.stringify({ file, codes }));
    if (found.tooMany) console.error(`${file}: only the first ${codes.length} codes are listed.`);
  } catch (error) {
    console.error(`${file}: ${error.message}`);
    process.exitCode = 1;
  }
}
await decoder.close();
