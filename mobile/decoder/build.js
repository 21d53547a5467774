import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const OUTPUT = new URL('dist/decoder.html', import.meta.url);

/** The files that `embeddedBytes` finds in the page. */
const EMBEDDED = {
  zxing: new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
  tesseract: new URL('tesseract-core.wasm', import.meta.resolve('tesseract-wasm')),
  english: new URL(import.meta.resolve('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz')),
};

async function bundleScript() {
  const entry = fileURLToPath(new URL('page.js', import.meta.url));
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    build: { write: false, lib: { entry, formats: ['iife'], name: 'decoder' } },
    // The libraries would look for their files beside their own script. Here they are handed in.
    define: { 'import.meta.url': '"file:///"' },
  });
  return output[0].code;
}

async function dataBlock([id, file]) {
  return `<script type="text/plain" id="${id}">${await readFile(file, 'base64')}</script>`;
}

const script = await bundleScript();
const hash = createHash('sha256').update(script).digest('base64');
// Tesseract's bindings build functions from text, which takes 'unsafe-eval'.
const policy = `default-src 'none'; img-src data:; script-src 'sha256-${hash}' 'unsafe-eval'`;
const page = [
  '<!doctype html>',
  '<meta charset="utf-8">',
  `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
  ...(await Promise.all(Object.entries(EMBEDDED).map(dataBlock))),
  `<script>${script}</script>`,
];

await mkdir(new URL('.', OUTPUT), { recursive: true });
await writeFile(OUTPUT, page.join('\n'));
