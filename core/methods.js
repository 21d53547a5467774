import { matchesWhole } from './patterns.js';
import { REASONS } from './results.js';

const METHODS = {
  record: ({ checker }) => ({ result: 'recorded', validatedBy: checker }),
  mask: checkMask,
  database: checkDatabase,
  hybrid: checkHybrid,
  url: checkUrl,
};

/** What the service's validation method says of the scan, before duplicates are considered. */
export function checkByMethod(facts) {
  return METHODS[facts.service.validation](facts);
}

/** Whether the method wants the word of `POST /validate` or of the customer's own server. */
export function wantsOnlineAnswer(service, row) {
  return service.validation === 'url' || (service.validation === 'hybrid' && !row);
}

function checkMask({ service, scan }) {
  if (matchesWhole(service.maskPattern, scan.value)) {
    return { result: 'valid', validatedBy: 'mask' };
  }
  return { result: 'invalid', reason: REASONS.patternMismatch, validatedBy: 'mask' };
}

function checkDatabase({ row, listIsComplete, checker: validatedBy }) {
  if (row?.status === 'valid') return { result: 'valid', response: row.response, validatedBy };
  if (row) {
    const reason = row.response || REASONS.markedInvalid;
    return { result: 'invalid', reason, response: row.response, validatedBy };
  }
  if (!listIsComplete) return { result: 'recorded', reason: REASONS.listDownloading, validatedBy };
  return { result: 'invalid', reason: REASONS.notInDatabase, validatedBy };
}

function checkHybrid(facts) {
  if (facts.row) return checkDatabase(facts);
  return facts.scan.onlineAnswer ? fromOnlineAnswer(facts) : withoutOnlineAnswer(facts);
}

function checkUrl(facts) {
  if (facts.scan.onlineAnswer) return fromOnlineAnswer(facts);
  const checked = facts.service.databaseId ? withoutOnlineAnswer(facts) : METHODS.record(facts);
  return { ...checked, reason: checked.reason ?? REASONS.validatedOffline };
}

function fromOnlineAnswer({ scan }) {
  const { valid, response, validatedBy } = scan.onlineAnswer;
  if (valid) return { result: 'valid', response, validatedBy };
  return { result: 'invalid', reason: response || REASONS.refusedOnline, response, validatedBy };
}

/** A phone's miss says that it was offline, since the online list may well hold the code. */
function withoutOnlineAnswer(facts) {
  const checked = checkDatabase(facts);
  const isMissOnPhone = facts.checker === 'device' && !facts.row && facts.listIsComplete;
  return isMissOnPhone ? { ...checked, reason: REASONS.validatedOffline } : checked;
}
