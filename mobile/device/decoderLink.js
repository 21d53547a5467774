import { createStore } from 'zustand/vanilla';

/** A working page speaks after every step. One that is silent for this long has hung. */
export const SILENCE_LIMIT_MS = 30_000;

export const codesLink = createLink();
export const textLink = createLink();

/** The app's end of the talk with one page of mobile/decoder. */
function createLink() {
  /** The first of `hosts` shows the page, and makes it anew whenever `restarts` changes. */
  const store = createStore(() => ({ hosts: [], restarts: 0 }));
  const requests = new Map();
  let lastId = 0;
  let sendToPage = null;
  let unsent = [];
  let silenceTimer;

  /** Runs one of the page's jobs. One asked for before the page is ready waits for it. */
  function askPage(job, input, { onUpdate, signal } = {}) {
    lastId += 1;
    const id = lastId;
    const stop = () => send({ stop: id });
    const answer = new Promise((resolve, reject) => {
      requests.set(id, { resolve, reject, onUpdate });
    });
    if (requests.size === 1) watchForSilence();

    send({ id, job, input });
    if (signal?.aborted) stop();
    signal?.addEventListener('abort', stop);
    return answer.finally(() => signal?.removeEventListener('abort', stop));
  }

  /** Takes a message from the page. `reply` sends text to that page. */
  function hearPage(text, reply) {
    const { ready, id, update, result, error, broken } = JSON.parse(text);
    const request = requests.get(id);
    if (!update) requests.delete(id);
    watchForSilence();

    if (ready) {
      sendToPage = reply;
      for (const message of unsent.splice(0)) send(message);
    }
    if (update) request?.onUpdate(update);
    if (result) request?.resolve(result);
    if (error) request?.reject(new Error(error));
    if (broken) restartPage();
  }

  function restartPage() {
    discardPage('The decoder stopped.');
  }

  /** Offers a place for the page, and returns a function that withdraws it. */
  function addHost(host) {
    store.setState(({ hosts }) => ({ hosts: [...hosts, host] }));
    return () => {
      const { hosts } = store.getState();
      if (hosts[0] === host) discardPage('The decoder was closed.');
      store.setState({ hosts: hosts.filter((other) => other !== host) });
    };
  }

  function send(message) {
    if (sendToPage) sendToPage(JSON.stringify(message));
    else unsent.push(message);
  }

  function discardPage(reason) {
    sendToPage = null;
    unsent = [];
    for (const { reject } of requests.values()) reject(new Error(reason));
    requests.clear();
    clearTimeout(silenceTimer);
    store.setState(({ restarts }) => ({ restarts: restarts + 1 }));
  }

  function watchForSilence() {
    clearTimeout(silenceTimer);
    if (requests.size > 0) silenceTimer = setTimeout(restartPage, SILENCE_LIMIT_MS);
  }

  return { store, askPage, hearPage, restartPage, addHost };
}
