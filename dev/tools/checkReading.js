import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { checkGs1Cases, checkGs1Table } from './checkGs1.js';
import { checkPictures } from './checkPictures.js';
import { openDecoder } from './openDecoder.js';

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error('Usage: npm run check-reading -- FOLDER (docs/barcodes.md says what it holds)');
  process.exit(1);
}

const pathOf = (name) => resolve(process.env.INIT_CWD ?? '', folder, name);
const readText = (name) => readFile(pathOf(name), 'utf8');
const readJson = async (name) => JSON.parse(await readText(name));

function print(title, { right, total, wrong }) {
  console.log(`${title}: ${right} of ${total} right, ${wrong.length} wrong`);
  for (const line of wrong) console.log(`  ${JSON.stringify(line)}`);
  if (wrong.length > 0) process.exitCode = 1;
}

print('GS1 cases', checkGs1Cases(await readJson('gs1-cases.json')));
print('GS1 identifiers', checkGs1Table(await readText('gs1-syntax-dictionary.txt')));

const sheets = await readJson('sheets/expected.json');
const labels = await readJson('barcode-photos/expected.json');
const photos = labels.map(({ file, text }) => ({ file, values: text === null ? [] : [text] }));
const withCode = photos.filter(({ values }) => values.length > 0);
const empty = photos.filter(({ values }) => values.length === 0);

const decoder = await openDecoder();
try {
  print('Codes on sheets', await checkPictures(decoder, pathOf('sheets'), sheets));
  print('Photos', await checkPictures(decoder, pathOf('barcode-photos'), withCode));
  const inEmpty = await checkPictures(decoder, pathOf('barcode-photos'), empty);
  print(`Codes in ${empty.length} photos that hold none`, inEmpty);
} finally {
  await decoder.close();
}
