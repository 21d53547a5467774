import { shallow } from 'zustand/vanilla/shallow';

/**
 * Calls `start` when `select` gives a truthy value, and calls what `start` returned when that value
 * changes. Returns a function that ends the watch.
 */
export function runWhile(store, select, start) {
  let selected;
  let stop;

  function follow() {
    const latest = select(store.getState());
    if (shallow(latest, selected)) return;
    selected = latest;
    stop?.();
    stop = selected ? start() : null;
  }

  follow();
  const unsubscribe = store.subscribe(follow);
  return () => {
    unsubscribe();
    stop?.();
  };
}

/** Calls `action` once `select` has given the same truthy value for `waitMs`. */
export function runAfter(store, select, waitMs, action) {
  return runWhile(store, select, () => {
    const timer = setTimeout(action, waitMs);
    return () => clearTimeout(timer);
  });
}
