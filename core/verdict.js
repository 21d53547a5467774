import { checkByMethod } from './methods.js';
import { findRepeat } from './repeats.js';
import { findUse } from './uses/index.js';

const BLANK_VERDICT = {
  result: null,
  validatedBy: null,
  reason: '',
  response: '',
  warning: '',
  details: {},
  lastUse: null,
};

/**
 * Decides one scan. The phone and the server both call this, each with the facts that it holds.
 *
 * @param {object} facts
 * @param {object} facts.service
 * @param {object} facts.scan with its `value`, `scannedAt`, `input`, `runId` and `onlineAnswer`
 * @param {object | null} facts.row the database row that the value matches
 * @param {object[]} facts.earlier the code's other accepted, unvoided scans, oldest first
 * @param {boolean} facts.listIsComplete false until a phone's first download has finished
 * @param {'device' | 'server'} facts.checker who is deciding
 * @param {string} facts.timeZone the organisation's
 * @returns {{ result, reason, response, warning, details, lastUse, validatedBy }}
 */
export function decideScan(facts) {
  const use = findUse(facts.service);
  const checked = { ...BLANK_VERDICT, ...checkByMethod(facts) };
  const verdict = use ? { ...checked, ...use.decide(facts, checked) } : checked;

  const policy = facts.service.duplicates;
  if (policy === 'allow' || (policy === 'warn' && verdict.result === 'invalid')) return verdict;

  const repeat = use?.findRepeat ? use.findRepeat(facts) : findRepeat(facts);
  return repeat ? asDuplicate(verdict, repeat) : verdict;
}

function asDuplicate(verdict, { reason, lastScan }) {
  const { scannedAt, username, station } = lastScan;
  const lastUse = { scannedAt, username, station };
  return { ...verdict, result: 'duplicate', reason, warning: '', lastUse };
}
