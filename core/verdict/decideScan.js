import { withCopiedCells } from '../checks/copiedCells.js';
import { withChecks } from '../checks/runChecks.js';
import { findUseCase } from '../useCases/index.js';
import { findDuplicate } from './duplicates.js';
import { checkByMethod } from './methods.js';

const BLANK_VERDICT = {
  result: null,
  validatedBy: null,
  reason: '',
  response: '',
  warning: '',
  details: {},
  lastUse: null,
  unchecked: false,
  uncheckedReason: '',
};

/**
 * Decides one scan. The phone and the server both call this, each with the facts that it holds.
 *
 * @param {object} facts
 * @param {object} facts.service
 * @param {object} facts.scan with its `value`, `scannedAt`, `input`, `runId` and `onlineAnswer`
 * @param {object | null} facts.row the database row that the value matches
 * @param {object | null} facts.rowInOtherCase the row that a typed value misses only by letter case
 * @param {object[]} facts.earlierScans the code's other accepted, unvoided scans, oldest first
 * @param {boolean} facts.databaseIsComplete false until a phone's first download has finished
 * @param {'device' | 'server'} facts.decidedBy who is deciding
 * @param {string} facts.timeZone the organisation's
 * @returns {{ result, reason, response, warning, details, lastUse, validatedBy }}
 */
export function decideScan(facts) {
  const useCase = findUseCase(facts.service);
  const checked = { ...BLANK_VERDICT, ...checkByMethod(facts) };
  const decided = useCase ? { ...checked, ...useCase.decide(facts, checked) } : checked;
  const verdict = withCopiedCells(withChecks(decided, facts), facts);

  const policy = facts.service.duplicates;
  if (policy === 'allow' || (policy === 'warn' && verdict.result === 'invalid')) return verdict;

  const duplicate = useCase?.findDuplicate ? useCase.findDuplicate(facts) : findDuplicate(facts);
  // It got in while the online check was down, and is now known to be bad: show Invalid, not Duplicate.
  if (verdict.result === 'invalid' && duplicate?.lastScan.unchecked) return verdict;
  return duplicate ? asDuplicate(verdict, duplicate) : verdict;
}

function asDuplicate(verdict, { reason, lastScan }) {
  const { scannedAt, username, station } = lastScan;
  const lastUse = { scannedAt, username, station };
  return { ...verdict, result: 'duplicate', reason, warning: '', lastUse };
}
