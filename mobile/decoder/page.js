import { readCodes, startCodeReader } from './readCodes.js';
import { readText } from './readText.js';

const JOBS = { readCodes, readText };
const running = new Set();

function send(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/**
 * Takes `{ id, job, input }` or `{ stop: id }`. A job sends any number of `{ id, update }`, and
 * then one `{ id, result }` or `{ id, error }`.
 */
async function receive({ data }) {
  const { id, job, input, stop } = JSON.parse(data);
  if (stop) {
    running.delete(stop);
    return;
  }

  running.add(id);
  const report = (update) => send({ id, update });
  const isStopped = () => !running.has(id);
  try {
    send({ id, result: await JOBS[job](input, { report, isStopped }) });
  } catch (error) {
    send({
      id,
      error: error.message ?? String(error),
      broken: error instanceof WebAssembly.RuntimeError,
    });
  }
  running.delete(id);
}

// Messages arrive on the window on iOS, and on the document on Android.
window.addEventListener('message', receive);
document.addEventListener('message', receive);

startCodeReader().then(() => send({ ready: true }));
