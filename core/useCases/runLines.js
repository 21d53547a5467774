import { roundToCents, sumOf } from '../common/money.js';
import { isStillAccepted } from '../verdict/results.js';
import { findUseCase } from './index.js';

const DECIMAL = /^-?\d{1,30}(\.\d{1,30})?$/;
/** The GS1 fields that name a lot and its expiry. */
const LOT_FIELDS = ['10', '17'];

/**
 * A run's accepted scans, given oldest first, as one line for each code and price.
 *
 * @returns {{ lines: Array<{ code, name, units, unit, price, amount, warning }>, total }}
 *   `price`, `amount` and `total` are exact text, or null where there are no prices
 */
export function summariseRun(service, scans) {
  const lines = groupAccepted(scans, codeAndPriceOf).map(lineOf);
  const total = roundToCents(sumOf(numbersAmong(lines.map(({ amount }) => amount))));
  return { lines, total: findUseCase(service)?.run?.hasPrices ? total : null };
}

/**
 * The lines that an operator corrects. Each lot has its own, so that a corrected quantity stays with
 * its lot. Beside a line's usual fields they have a `key` and the GS1 fields of their `lot`, or null.
 */
export function linesByLot(scans) {
  return groupAccepted(scans, keyOfLine).map((own) => ({
    ...lineOf(own),
    key: keyOfLine(own[0]),
    lot: lotOf(own[0]),
  }));
}

export function keyOfLine(scan) {
  return `${JSON.stringify(lotOf(scan))} ${codeAndPriceOf(scan)}`;
}

/** The line that a scan added to. A refused scan added to none, and gets its code's latest. */
export function lineOfScan(lines, scan) {
  const ofCode = lines.filter(({ code }) => code === scan.code);
  return ofCode.find(({ key }) => key === keyOfLine(scan)) ?? ofCode.pop();
}

function codeAndPriceOf({ code, details }) {
  return `${details.price ?? ''} ${code}`;
}

function lotOf({ gs1 }) {
  const fields = LOT_FIELDS.filter((id) => gs1?.[id]).map((id) => [id, gs1[id]]);
  return fields.length > 0 ? Object.fromEntries(fields) : null;
}

function groupAccepted(scans, keyOf) {
  const groups = new Map();
  for (const scan of scans.filter(isStillAccepted)) {
    const key = keyOf(scan);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(scan);
  }
  return [...groups.values()];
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
  const asksAtEnd = findUseCase(service)?.run?.asksAtEnd;
  return service.questions
    .filter(({ askAt }) => askAt === 'runEnd')
    .filter((question) => asksAtEnd?.(question, { input, missing }) ?? true);
}
