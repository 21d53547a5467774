import { monthlyLimit, monthStartOf } from '@scanstead/core/intake/quota.js';
import { earlierScansWanted } from '@scanstead/core/verdict/earlierScans.js';
import { inTransaction } from '../db/pool.js';
import { findErasuresOf } from '../erasures/lateUploads.js';
import { addUsage, countUsage } from '../organisations/queries.js';
import { queueScanPostbacks } from '../postbacks/queueScanPostbacks.js';
import { findRunsOfScans } from '../runs/queries.js';
import { afterChanges, locksFor } from './afterChanges.js';
import { loadIncomingScans, parsePost, serviceIdsOf } from './incomingScans.js';
import { findEarlierScans, findScans, takeLocks } from './queries.js';
import { recodingLock } from './recodeScans.js';
import { takeInWithoutStalling } from './slowPatterns.js';
import { insertScans, updateConflicts, updateScans } from './writeQueries.js';

/**
 * Decides and stores each posted `{ user, item }` in one transaction, and replies in that order.
 * `lock` is `takeLocks` or `takeLocksIfFree`.
 */
export function receiveScans(pool, organisation, posts, now, lock = takeLocks) {
  const parsedPosts = posts.map(parsePost);
  const recodingLocks = serviceIdsOf(parsedPosts).map((id) => recodingLock(organisation.id, id));
  return inTransaction(pool, async (db) => {
    // Until the commit, no edit can give these values other codes.
    await lock(db, recodingLocks, { shared: true });
    const incomingOrRefused = await loadIncomingScans(db, organisation.id, parsedPosts, now);
    const incomingScans = incomingOrRefused.filter(({ error }) => !error);

    // Until the commit, nobody else can store or change a scan of these codes.
    await lock(db, locksNeeded(organisation, incomingScans));
    const { replies, usage } = await decideAndStore(db, organisation, incomingScans, now);
    return { scans: incomingOrRefused.map((one) => (one.error ? one : replies.shift())), usage };
  });
}

function locksNeeded({ id, plan }, incomingScans) {
  const locks = incomingScans.flatMap(({ upload }) => locksFor(upload));
  return monthlyLimit(plan) === null ? locks : [...locks, `quota ${id}`];
}

async function decideAndStore(db, organisation, incomingScans, now) {
  const monthStart = monthStartOf(now);
  const hasLimit = monthlyLimit(organisation.plan) !== null;
  const known = await loadKnownScans(db, organisation.id, incomingScans);
  const used = hasLimit ? await countUsage(db, organisation.id, monthStart) : 0;

  const { replies, changes, addedToQuota } = await takeInWithoutStalling(
    incomingScans,
    { ...known, scansThisMonth: used },
    organisation,
  );

  await storeChanges(db, organisation.id, { incomingScans, changes }, now);
  await addUsage(db, organisation.id, monthStart, addedToQuota);
  return { replies, usage: hasLimit ? { scansThisMonth: used + addedToQuota, monthStart } : null };
}

async function loadKnownScans(db, orgId, incomingScans) {
  const uploads = incomingScans.map(({ upload }) => upload);
  const ids = uploads.map(({ id }) => id);
  const wanted = incomingScans.map(({ service, upload }) => earlierScansWanted(service, upload));
  const stored = await findScans(db, orgId, ids);
  return {
    stored,
    earlierScans: await findEarlierScans(db, wanted.filter(Boolean)),
    runs: await findRunsOfScans(db, orgId, [...uploads, ...stored]),
    erasures: await findErasuresOf(db, uploads),
  };
}

async function storeChanges(db, orgId, { incomingScans, changes }, now) {
  const services = new Map(incomingScans.map(({ service }) => [service.id, service]));
  const postedIds = new Set(incomingScans.map(({ upload }) => upload.id));
  const all = changes.map(({ scan, before }) => ({
    scan,
    before,
    service: services.get(scan.serviceId),
  }));
  const posted = all.filter(({ scan }) => postedIds.has(scan.id));
  const reflagged = all.filter(({ scan }) => !postedIds.has(scan.id));
  const scansOf = (some) => some.map(({ scan }) => scan);

  await insertScans(db, scansOf(posted.filter(({ before }) => !before)));
  await updateScans(db, scansOf(posted.filter(({ before }) => before)));
  await afterChanges(db, orgId, posted, now);

  await updateConflicts(db, scansOf(reflagged));
  await queueScanPostbacks(db, orgId, reflagged);
}
