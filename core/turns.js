/** Returns a function that runs the work given to it one at a time, in the order given. */
export function createTurns() {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = Promise.allSettled([result]);
    return result;
  };
}
