/** Runs `work` now, and again after each pause. A run that fails does not end the repeats. */
export function repeat(work, pauseMs, onError) {
  let lastRunFailed = false;
  let timer;
  let running = run();

  async function run() {
    try {
      await work();
      lastRunFailed = false;
    } catch (error) {
      // One line for an outage is enough, however many runs it spoils.
      if (!lastRunFailed) onError(error);
      lastRunFailed = true;
    }
    timer = setTimeout(() => (running = run()), pauseMs);
  }

  return {
    lastRunFailed: () => lastRunFailed,
    async stop() {
      await running;
      clearTimeout(timer);
    },
  };
}
