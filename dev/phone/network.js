/** Follows the browser, so its developer tools' Offline switch works as airplane mode. */
export const network = {
  subscribe(listener) {
    const stop = new AbortController();
    const report = () => listener(navigator.onLine);
    window.addEventListener('online', report, { signal: stop.signal });
    window.addEventListener('offline', report, { signal: stop.signal });
    report();
    return () => stop.abort();
  },
};
