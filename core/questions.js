import { countsAsUse } from './results.js';
import { findUse } from './uses/index.js';

/** What follows this scan, at once or on `request`. A refused or voided scan is asked nothing. */
export function questionsForScan(service, scan, moment = 'scan') {
  if (!countsAsUse(scan)) return [];
  const use = findUse(service);
  return service.questions
    .filter(({ askAt }) => askAt === moment)
    .filter((question) => use?.asks?.(question, scan) ?? true);
}

export function isUnanswered(service, scan) {
  return !scan.answeredAt && questionsForScan(service, scan).length > 0;
}
