import { errorNameSchema, frameSchema, MAX_FRAMES } from '@scanstead/core/schemas/diagnostic.js';

/** Short, because a crash waits for its report. */
const REPORT_TIMEOUT_MS = 2_000;
const WITHOUT_TOKEN = { authorization: undefined };

/** Tells our server what kind of error happened, and where in the code. `build` is `{ platform, appVersion }`. */
export async function sendDiagnostic(api, build, thrown) {
  const errorName = errorNameSchema.catch('Error').parse(thrown?.name);
  const diagnostic = { ...build, errorName, frames: framesOf(thrown ?? {}) };
  // A report that cannot be sent must not become the next error.
  await Promise.allSettled([
    api.post('/diagnostics', diagnostic, { headers: WITHOUT_TOKEN, timeout: REPORT_TIMEOUT_MS }),
  ]);
}

/** Only the end of each path is kept: on iOS the folders hold an id of the installation. */
function framesOf({ stack, message }) {
  return String(stack)
    .replace(message, '')
    .split('\n')
    .map((line) =>
      line
        .replace(/\)$/, '')
        .split(/[\s/(@]/)
        .pop(),
    )
    .filter((place) => frameSchema.safeParse(place).success)
    .slice(0, MAX_FRAMES);
}
