import { askForCleanUp } from './askForCleanUp.js';

const running = new Set();

/**
 * Tells the app that this page is ready, and runs its `jobs` by name. The app sends
 * `{ id, job, input }` or `{ stop: id }`. A job sends any number of `{ id, update }`, and then one
 * `{ id, result }` or `{ id, error }`.
 */
export function serveJobs(jobs) {
  function receive({ data }) {
    const { id, job, input, stop } = JSON.parse(data);
    if (stop) running.delete(stop);
    else run(id, jobs[job], input);
  }

  // Messages arrive on the window on iOS, and on the document on Android.
  window.addEventListener('message', receive);
  document.addEventListener('message', receive);
  send({ ready: true });
}

async function run(id, job, input) {
  running.add(id);
  const report = (update) => send({ id, update });
  const isStopped = () => !running.has(id);
  try {
    send({ id, result: await job(input, { report, isStopped }) });
  } catch (error) {
    send({
      id,
      error: error.message ?? String(error),
      broken: error instanceof WebAssembly.RuntimeError,
    });
  }
  running.delete(id);
  // After the answer, because a phone that is short of memory may refuse it.
  askForCleanUp();
}

function send(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}
