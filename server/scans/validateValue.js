import { readGs1Fields } from '@scanstead/core/barcodes/gs1.js';
import { serverFacts } from '@scanstead/core/intake/takeInScans.js';
import { createScanIndex, earlierScansWanted } from '@scanstead/core/verdict/earlierScans.js';
import { wantsOnlineAnswer } from '@scanstead/core/verdict/methods.js';
import { isAccepted } from '@scanstead/core/verdict/results.js';
import { Refusal } from '../errors.js';
import { askCustomer } from './askCustomer.js';
import { identifyUploads } from './identifyUploads.js';
import { findEarlierScans } from './queries.js';
import { decideWithoutStalling } from './slowPatterns.js';

/** Answers `POST /validate` with the verdict that a live scan would get now. Nothing is stored. */
export async function validateValue(parts, { user, organisation }, service, request) {
  const [identity] = await identifyUploads(parts.pool, service, [request]);
  const scan = {
    ...request,
    id: request.scanId,
    code: identity.code,
    username: user.username,
    scannedAt: parts.now().toISOString(),
    gs1: request.gs1 ?? readGs1Fields(request.value),
    lat: null,
    lng: null,
    answers: [],
  };
  const asksCustomer = service.onlineUrl && wantsOnlineAnswer(service, identity.row);
  const onlineAnswer = asksCustomer ? await requireAnswer(parts, service, scan) : null;

  const earlierScans = await loadEarlierScans(parts.pool, service, scan);
  const incoming = { ...identity, service, upload: { ...scan, onlineAnswer } };
  const facts = serverFacts(incoming, earlierScans, organisation.timeZone);
  const verdict = await decideWithoutStalling(facts);
  const { result, reason, warning, validatedBy } = verdict;
  const response = verdict.response || reason;
  return {
    valid: isAccepted(verdict),
    result,
    reason,
    response,
    warning,
    validatedBy,
    onlineAnswer,
  };
}

async function requireAnswer(parts, service, scan) {
  const { onlineAnswer, uncheckedReason } = await askCustomer(parts, service, scan);
  if (!onlineAnswer) throw new Refusal(502, 'online_check_failed', uncheckedReason);
  return onlineAnswer;
}

async function loadEarlierScans(db, service, scan) {
  const wanted = earlierScansWanted(service, scan);
  return wanted ? createScanIndex(await findEarlierScans(db, [wanted])).earlierScansOf(scan) : [];
}
