import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import { embeddedBytes } from '../embeddedBytes.js';
import { loadAlphabet } from './alphabet.js';

/** Where blue, green and red are in a canvas's pixel. The models take them in this order. */
const CHANNELS = [2, 1, 0];
const MID_GREY = 127.5;

/**
 * Starts PP-OCR's two models. The `finder` gives each pixel its chance of lying in the middle of a
 * line of print. The `reader` steps along one line, and gives each character its chance at each step.
 */
export async function startModels() {
  env.wasm.wasmPaths = { 'ort-wasm-simd.wasm': URL.createObjectURL(await unzipRuntime()) };
  // The runtime for several threads reserves 4 GB of shared memory, which iOS 16 and 17 can refuse.
  // Releases after 1.18 have no other.
  env.wasm.numThreads = 1;
  return {
    // The larger goes first, so that the smaller fits in the memory that its loading frees.
    reader: await InferenceSession.create(embeddedBytes('lineReader')),
    finder: await InferenceSession.create(embeddedBytes('lineFinder')),
    alphabet: loadAlphabet(),
  };
}

function unzipRuntime() {
  const zipped = new Blob([embeddedBytes('zippedRuntime')]).stream();
  const headers = { 'content-type': 'application/wasm' };
  return new Response(zipped.pipeThrough(new DecompressionStream('gzip')), { headers }).blob();
}

/** @returns {Promise<{ data: Float32Array, dims: number[] }>} the model's chances */
export async function runModel(model, pixels) {
  const outputs = await model.run({ [model.inputNames[0]]: tensorOf(pixels) });
  return outputs[model.outputNames[0]];
}

/** One colour after the other, each from -1 to 1. */
function tensorOf({ data, width, height }) {
  const count = width * height;
  const levels = new Float32Array(CHANNELS.length * count);
  CHANNELS.forEach((channel, plane) => {
    for (let pixel = 0; pixel < count; pixel += 1) {
      levels[plane * count + pixel] = data[pixel * 4 + channel] / MID_GREY - 1;
    }
  });
  return new Tensor(levels, [1, CHANNELS.length, height, width]);
}
