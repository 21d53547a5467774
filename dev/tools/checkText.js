import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inGuideBox } from '../pictures/guideBox.js';
import { renderSerialLabel } from '../pictures/label.js';
import { openDecoder } from './openDecoder.js';

const RENDERED_LABELS = 200;

const [folder] = process.argv.slice(2);
if (!folder) {
  console.error(
    'Usage: node dev/tools/checkText.js FOLDER (docs/printed-text.md says what it holds)',
  );
  process.exit(1);
}

const lines = JSON.parse(await readFile(join(folder, 'expected.json'), 'utf8'));
const seeds = Array.from({ length: RENDERED_LABELS }, (_, index) => `fresh${index}`);
const closedUp = (text) => text.replaceAll(' ', '');
const decoder = await openDecoder();

async function tightCrop({ file, text }) {
  return { text, picture: await readFile(join(folder, file)) };
}

async function guideBox(line) {
  const { text, picture } = await tightCrop(line);
  return { text, picture: await inGuideBox(picture, line.file) };
}

async function check(title, sources, pictureOf) {
  const misreads = [];
  for (const source of sources) {
    const { text, picture } = await pictureOf(source);
    const { text: read } = await decoder.readText(picture);
    if (read !== text) misreads.push({ text, read });
  }
  const exact = sources.length - misreads.length;
  const onlySpaces = misreads.filter(({ text, read }) => closedUp(text) === closedUp(read));
  console.log(
    `${title}: ${exact} of ${sources.length} exact, ${exact + onlySpaces.length} but for spaces`,
  );
  for (const { text, read } of misreads) console.log(`  "${text}" was read as "${read}"`);
}

try {
  await check('Photographed lines', lines, tightCrop);
  await check('The same in guide boxes', lines, guideBox);
  await check('Rendered labels', seeds, renderSerialLabel);
} finally {
  await decoder.close();
}
