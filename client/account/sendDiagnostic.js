import {
  errorNameSchema,
  frameSchema,
  issueSchema,
  MAX_FRAMES,
  MAX_ISSUES,
} from '@scanstead/core/schemas/diagnostic.js';

/** Short, because a crash waits for its report. */
const REPORT_TIMEOUT_MS = 2_000;
const WITHOUT_TOKEN = { authorization: undefined };
const FIELD_NAME = /^[a-z][A-Za-z]*$/;

/** Tells our server what kind of error happened, and where in the code. `build` is `{ platform, appVersion }`. */
export async function sendDiagnostic(api, build, thrown) {
  const errorName = errorNameSchema.catch('Error').parse(thrown?.name);
  const diagnostic = {
    ...build,
    errorName,
    frames: framesOf(thrown ?? {}),
    issues: issuesOf(thrown),
  };
  // A report that cannot be sent must not become the next error.
  await Promise.allSettled([
    api.post('/diagnostics', diagnostic, { headers: WITHOUT_TOKEN, timeout: REPORT_TIMEOUT_MS }),
  ]);
}

/** What zod found wrong, if it caused the error. Keys that are not field names could be a user's text. */
function issuesOf(thrown) {
  const described = (thrown?.cause?.issues ?? []).map(({ code, path }) => {
    const keys = path.map((key) => (FIELD_NAME.test(key) ? key : '*'));
    return `${code}:${keys.join('.')}`;
  });
  return [...new Set(described)]
    .filter((issue) => issueSchema.safeParse(issue).success)
    .slice(0, MAX_ISSUES);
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
