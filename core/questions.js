import { countsAsUse } from './results.js';
import { findUse } from './uses/index.js';

/** The script that follows this scan. A refused or voided scan is asked nothing. */
export function questionsForScan(service, scan) {
  if (!countsAsUse(scan)) return [];
  const use = findUse(service);
  return service.questions
    .filter(({ askAt }) => askAt === 'scan')
    .filter((question) => use?.asks?.(question, scan) ?? true);
}

export function isUnanswered(service, scan) {
  return !scan.answeredAt && questionsForScan(service, scan).length > 0;
}
