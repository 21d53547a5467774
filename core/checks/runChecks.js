import { cellOf } from '../cells/readCell.js';
import { findUseCase } from '../useCases/index.js';
import { reads, testConditions } from './conditions.js';
import { subjectsOf } from './subjects.js';
import { joinWarnings } from './warnings.js';

/**
 * The checks that apply, in their order. Where a subject cannot be compared, `message` says so in place
 * of the admin's, and `unreadable` is set.
 *
 * @returns {Array<{ check, outcome: 'refuse' | 'warn', message: string, unreadable?: object }>}
 */
export function runChecks(checks, subjects) {
  return checks.flatMap((check) => {
    const { holds, unreadable } = testConditions(check.when, subjects);
    if (!holds) return [];
    return {
      check,
      outcome: check.outcome,
      message: unreadable?.message ?? check.message,
      unreadable,
    };
  });
}

/** Runs the checks that need no answer. Those on a column need the row, which may still be downloading. */
export function runScanChecks(facts) {
  const { service, row, databaseIsComplete } = facts;
  const isRowKnown = row || databaseIsComplete;
  const checks = service.checks.filter(
    ({ when }) => !reads(when, 'answer') && (isRowKnown || !reads(when, 'column')),
  );
  return runChecks(
    checks,
    subjectsOf(facts, (name) => cellOfRow(row, name)),
  );
}

/** A verdict after the service's checks. The first refusal is the reason, and warnings add up. */
export function withChecks(verdict, facts) {
  if (verdict.result === 'invalid' || facts.service.checks.length === 0) return verdict;
  const applied = runScanChecks(facts);
  const refusal = applied.find(({ outcome }) => outcome === 'refuse');
  // Someone who leaves, or brings a tool back, must be recorded whatever the checks say.
  if (refusal && !findUseCase(facts.service)?.alwaysAccepts?.(verdict)) {
    return { ...verdict, result: 'invalid', reason: refusal.message, warning: '' };
  }
  const messages = applied.map(({ message }) => message);
  return { ...verdict, warning: joinWarnings([verdict.warning, ...messages]) };
}

/** A code without a row has only empty cells. */
export function cellOfRow(row, name) {
  return row ? cellOf(row, name) : '';
}
