import { createOCREngine } from 'tesseract-wasm';
import { embeddedBytes } from './embeddedBytes.js';
import { loadPicture, pixelsOf, regionOf } from './picture.js';

let startedEngine;

async function startEngine() {
  const engine = await createOCREngine({ wasmBinary: embeddedBytes('tesseract') });
  const packed = new Blob([embeddedBytes('english')]).stream();
  const model = new Response(packed.pipeThrough(new DecompressionStream('gzip')));
  engine.loadModel(await model.arrayBuffer());
  return engine;
}

export async function readText({ base64, crop }) {
  startedEngine ??= startEngine();
  const [engine, picture] = await Promise.all([startedEngine, loadPicture(base64)]);
  engine.loadImage(pixelsOf(picture, { region: regionOf(picture, crop) }).pixels);
  const lines = engine.getTextBoxes('line');
  return {
    text: lines.map(({ text }) => text.trim()).join('\n'),
    confidence: lines[0]?.confidence ?? 0,
  };
}
