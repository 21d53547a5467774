import { warningWithAnswers } from '@scanstead/core/checks/warnings.js';
import { isUnanswered } from '@scanstead/core/questions/questionsForScan.js';
import { decideScan } from '@scanstead/core/verdict/decideScan.js';
import { createScanIndex, earlierScansWanted } from '@scanstead/core/verdict/earlierScans.js';
import { identifyScans } from '@scanstead/core/verdict/matching.js';
import { REASONS } from '@scanstead/core/verdict/results.js';
import { findRows } from '../storage/databaseRows.js';
import { findEarlierScans } from '../storage/earlierScans.js';
import { needsServer, networkWaits } from './networkWaits.js';

const WITHOUT_SERVER = { result: 'invalid', reason: REASONS.needsConnection, details: {} };
const WORKING_NETWORK = { connected: true, reachable: true, mayExceedQuota: false };

export function isDatabaseComplete({ status }, { databaseId }) {
  return !databaseId || Boolean(status.getState().feeds[databaseId]?.complete);
}

/** As `identifyScans`, by the phone's copy of the service's database. */
export function identifyOnPhone({ db }, service, reads) {
  return identifyScans(reads, service, (codes) => findRows(db, service.databaseId, codes));
}

/** The `networkWaits` of an entry as things stand on this phone. */
export function waitsNow({ status }, { service, mayExceedQuota }, entry) {
  const { connected, reachable } = status.getState();
  return networkWaits(service, entry, { connected, reachable, mayExceedQuota });
}

/**
 * Gives scans that were read together the phone's own verdict, from what it has stored.
 *
 * @param {{ service: object, timeZone: string, mayExceedQuota: boolean }} context
 * @param {(id: string) => boolean} [isIgnored] which stored scans not to count as earlier ones
 * @returns {Promise<Array<{ scan, row, asksNetwork }>>} an entry for each: the decided scan, its
 *   database row, and whether its card waits for the network
 */
export async function decideOnPhone(phone, context, scans, isIgnored = () => false) {
  const { service, timeZone } = context;
  const identities = await identifyOnPhone(phone, service, scans);
  const wanted = earlierScansWanted(service, scans[0]);
  const codes = identities.map(({ code }) => code);
  const storedScans = wanted ? await findEarlierScans(phone.db, wanted, codes) : [];
  const scanIndex = createScanIndex(storedScans.filter(({ id }) => !isIgnored(id)));

  return identities.map(({ code, row, rowInOtherCase }, index) => {
    const undecided = { ...scans[index], code };
    const verdict = decideScan({
      service,
      scan: undecided,
      row,
      rowInOtherCase,
      earlierScans: scanIndex.earlierScansOf(undecided),
      timeZone,
      databaseIsComplete: isDatabaseComplete(phone, service),
      decidedBy: 'device',
    });
    const scan = {
      ...undecided,
      ...verdict,
      warning: warningWithAnswers(verdict.warning, [], undecided.answers),
      ...(needsServer(service, undecided) && WITHOUT_SERVER),
    };
    scan.unanswered = isUnanswered(service, scan, timeZone);
    scanIndex.update(scan);
    return withOfflineMarks(phone, context, { scan, row });
  });
}

/** A scan that asks the network is saved as `offline`, which stays true only if no reply comes. */
function withOfflineMarks(phone, context, { scan, row }) {
  const asksAnyone = ({ onlineCheckMs, serverMs }) => onlineCheckMs > 0 || serverMs > 0;
  const asksNetwork = asksAnyone(waitsNow(phone, context, { scan, row }));
  const networkMayKnowBetter = asksAnyone(
    networkWaits(context.service, { scan, row }, WORKING_NETWORK),
  );
  const { connected, reachable } = phone.status.getState();

  const offline = asksNetwork || !connected || !reachable;
  const reason = scan.reason || (networkMayKnowBetter ? REASONS.validatedOffline : '');
  return { scan: { ...scan, offline, reason }, row, asksNetwork };
}
