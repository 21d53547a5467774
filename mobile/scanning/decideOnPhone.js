import { createLedger, historyWanted } from '@scanstead/core/history.js';
import { identifyValues } from '@scanstead/core/matching.js';
import { isUnanswered } from '@scanstead/core/questions.js';
import { REASONS } from '@scanstead/core/results.js';
import { findUse } from '@scanstead/core/uses/index.js';
import { decideScan } from '@scanstead/core/verdict.js';
import { findEarlierUses } from '../storage/earlierUses.js';
import { findRows } from '../storage/listRows.js';

const WITHOUT_SERVER = { result: 'invalid', reason: REASONS.needsConnection, details: {} };

export function isListComplete({ status }, { databaseId }) {
  return !databaseId || Boolean(status.getState().feeds[databaseId]?.complete);
}

/** Whether only the server may accept this scan, as when a reward is paid out. */
export function needsServer(service, scan) {
  return findUse(service)?.needsServer?.(scan) ?? false;
}

/** Each value's `{ code, row }` by the phone's copy of the service's database. */
export function identifyOnPhone({ db }, service, values) {
  return identifyValues(values, service.matchOn, (keys) => findRows(db, service.databaseId, keys));
}

/**
 * Gives scans that were read together the phone's own verdict, from what it has stored.
 *
 * @returns {Promise<Array<{ scan, row }>>}
 */
export async function decideOnPhone(phone, { service, timeZone, ignoredIds = new Set() }, scans) {
  const identities = await identifyOnPhone(
    phone,
    service,
    scans.map(({ value }) => value),
  );
  const wanted = historyWanted(service, scans[0]);
  const codes = identities.map(({ code }) => code);
  const earlierUses = wanted ? await findEarlierUses(phone.db, wanted, codes) : [];
  const ledger = createLedger(earlierUses.filter(({ id }) => !ignoredIds.has(id)));
  const listIsComplete = isListComplete(phone, service);

  return identities.map(({ code, row }, index) => {
    const read = { ...scans[index], code };
    const earlier = ledger.otherUses(read);
    const facts = {
      service,
      scan: read,
      row,
      earlier,
      timeZone,
      listIsComplete,
      checker: 'device',
    };
    const scan = {
      ...read,
      ...decideScan(facts),
      ...(needsServer(service, read) && WITHOUT_SERVER),
    };
    scan.unanswered = isUnanswered(service, scan);
    ledger.enter(scan);
    return { scan, row };
  });
}
