import { createOCREngine } from 'tesseract-wasm';
import { grown, longSide } from './boxes.js';
import { embeddedBytes } from './embeddedBytes.js';
import { flattenLight } from './flattenLight.js';
import { measurePrint } from './measurePrint.js';
import { loadPicture, pixelsOf, regionOf } from './picture.js';

const WORKING_SIDE = 1200;
/** Heights of capitals, in pixels. Tesseract errs differently at each, and its surest read wins. */
const LINE_HEIGHTS = [20, 28, 40];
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
  const region = regionOf(picture, crop);
  const { pixels } = pixelsOf(picture, { region, scale: WORKING_SIDE / longSide(region) });

  // Tesseract needs level, black print on white.
  const flat = flattenLight(pixels);
  const print = measurePrint(flat);
  if (!print) return NO_TEXT;
  const paper = await createImageBitmap(flat);
  const level = { region: grown(regionOf(paper), print.lineHeight), angle: print.angle };

  const reads = LINE_HEIGHTS.map((height) => {
    const scale = Math.min(GREATEST_ENLARGEMENT, height / print.lineHeight);
    return recognise(engine, pixelsOf(paper, { ...level, scale }).pixels);
  });
  return reads.filter(({ text }) => text).sort((a, b) => b.confidence - a.confidence)[0] ?? NO_TEXT;
}

function recognise(engine, pixels) {
  engine.loadImage(pixels);
  const lines = engine.getTextBoxes('line').filter(({ text }) => LETTER_OR_DIGIT.test(text));
  return {
    text: lines.map(({ text }) => text.trim()).join('\n'),
    confidence: Math.min(...lines.map(({ confidence }) => confidence)),
  };
}
