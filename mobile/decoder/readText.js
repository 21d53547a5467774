import { createOCREngine } from 'tesseract-wasm';
import { grown, longSide } from './boxes.js';
import { embeddedBytes } from './embeddedBytes.js';
import { flattenLight } from './flattenLight.js';
import { measurePrint } from './measurePrint.js';
import { loadPicture, pixelsOf, regionOf } from './picture.js';

const WORKING_SIDE = 1200;
/** The height of capitals, in pixels, at which Tesseract reads best. */
const LINE_HEIGHT = 30;
const GREATEST_ENLARGEMENT = 2;
const ONE_BLOCK_OF_TEXT = '6';
/** Edges and dirt come out as lines of punctuation. */
const LETTER_OR_DIGIT = /[\p{L}\d]/u;
const NO_TEXT = { text: '', confidence: 0 };

let startedEngine;

async function startEngine() {
  const engine = await createOCREngine({ wasmBinary: embeddedBytes('tesseract') });
  const packed = new Blob([embeddedBytes('english')]).stream();
  const model = new Response(packed.pipeThrough(new DecompressionStream('gzip')));
  engine.loadModel(await model.arrayBuffer());
  engine.setVariable('tessedit_pageseg_mode', ONE_BLOCK_OF_TEXT);
  return engine;
}

export async function readText({ base64, crop }) {
  startedEngine ??= startEngine();
  const [engine, picture] = await Promise.all([startedEngine, loadPicture(base64)]);
  const pixels = await cleanPrint(picture, regionOf(picture, crop));
  if (!pixels) return NO_TEXT;

  engine.loadImage(pixels);
  const lines = engine.getTextBoxes('line').filter(({ text }) => LETTER_OR_DIGIT.test(text));
  if (lines.length === 0) return NO_TEXT;
  return {
    text: lines.map(({ text }) => text.trim()).join('\n'),
    confidence: Math.min(...lines.map(({ confidence }) => confidence)),
  };
}

/** Tesseract needs level, black print on white. Null when the region is blank. */
async function cleanPrint(picture, region) {
  const { pixels } = pixelsOf(picture, { region, scale: WORKING_SIDE / longSide(region) });
  const flat = flattenLight(pixels);
  const print = measurePrint(flat);
  if (!print) return null;

  const scale = Math.min(GREATEST_ENLARGEMENT, LINE_HEIGHT / print.lineHeight);
  const view = { region: grown(regionOf(flat), print.lineHeight), angle: print.angle, scale };
  return pixelsOf(await createImageBitmap(flat), view).pixels;
}
