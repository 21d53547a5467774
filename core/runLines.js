import { roundToCents, sumOf } from './money.js';
import { countsAsUse } from './results.js';
import { findUse } from './uses/index.js';

const DECIMAL = /^-?\d{1,30}(\.\d{1,30})?$/;

/**
 * A run's accepted scans, given oldest first, as one line for each code and price.
 *
 * @returns {{ lines: Array<{ code, name, units, unit, price, amount, warning }>, total }}
 *   `price`, `amount` and `total` are exact text, or null where there are no prices
 */
export function summariseRun(service, scans) {
  const scansByLine = new Map();
  for (const scan of scans.filter(countsAsUse)) {
    const key = `${scan.details.price ?? ''} ${scan.code}`;
    if (!scansByLine.has(key)) scansByLine.set(key, []);
    scansByLine.get(key).push(scan);
  }
  const lines = [...scansByLine.values()].map(lineOf);
  const total = roundToCents(sumOf(numbersAmong(lines.map(({ amount }) => amount))));
  return { lines, total: findUse(service)?.run?.hasPrices ? total : null };
}

function lineOf(scans) {
  const { code, response, warning, details } = scans[scans.length - 1];
  const amounts = numbersAmong(scans.map((scan) => scan.details.amount));
  return {
    code,
    name: response,
    units: sumOf(numbersAmong(scans.map((scan) => scan.details.units ?? 1))).toNumber(),
    unit: details.unit ?? '',
    price: details.price ?? null,
    amount: amounts.length > 0 ? roundToCents(sumOf(amounts)) : null,
    warning,
  };
}

/** An offline scan brings its own details, so a script may have put anything there. */
function numbersAmong(values) {
  return values.filter((value) => DECIMAL.test(value));
}

/** The run's start answers by question id. A verdict sees the run only through these. */
export function inputOfRun(run) {
  const typed = (run?.answers ?? []).filter(({ mediaPath }) => !mediaPath);
  return Object.fromEntries(typed.map(({ questionId, value }) => [questionId, value]));
}

/** What to ask on closing a run with these start answers, when `missing` rows were not scanned. */
export function questionsAtRunEnd(service, { input, missing }) {
  const asksAtEnd = findUse(service)?.run?.asksAtEnd;
  return service.questions
    .filter(({ askAt }) => askAt === 'runEnd')
    .filter((question) => asksAtEnd?.(question, { input, missing }) ?? true);
}
