import { lockDatabase } from '../databases/queries.js';
import { inTransaction } from '../db/pool.js';
import { picturesLock } from '../media/queries.js';
import { queuePostbacks } from '../postbacks/queueQueries.js';
import { updateRunsOfScans } from '../runs/completeRuns.js';
import { locksFor } from '../scans/afterChanges.js';
import { takeLocks } from '../scans/queries.js';
import { deletePictures, eraseEmptiedRuns, eraseRows, eraseScans } from './eraseQueries.js';
import { findPerson, listGroups } from './findPerson.js';
import { countPictures } from './findQueries.js';
import { rememberErasedCodes } from './lateUploads.js';

/** What `erasePerson` would erase. */
export async function previewErasure(db, orgId, wanted) {
  return describe(db, orgId, await findEverywhere(db, orgId, wanted));
}

/** Erases a code's rows, scans, answers and pictures, all or nothing, and says what those were. */
export function erasePerson(pool, user, wanted, now) {
  const { orgId } = user;
  return inTransaction(pool, async (db) => {
    await lockAll(db, orgId, await findEverywhere(db, orgId, wanted));
    // Looked for again, since a scan may have been stored before the locks were ours.
    const matches = await findEverywhere(db, orgId, wanted);
    const erased = await describe(db, orgId, matches);
    for (const match of matches) await eraseMatch(db, user, match, now);
    return erased;
  });
}

async function findEverywhere(db, orgId, { value, except }) {
  const matches = [];
  for (const group of await listGroups(db, orgId)) {
    if (!except.includes(group.id)) {
      matches.push({ ...group, ...(await findPerson(db, group, value)) });
    }
  }
  return matches;
}

function codesInServices({ services, codes }) {
  return services.flatMap(({ id }) => codes.map((code) => ({ serviceId: id, code })));
}

async function lockAll(db, orgId, matches) {
  const withRows = matches.filter(({ rows }) => rows.length > 0);
  for (const { databaseId } of withRows) await lockDatabase(db, orgId, databaseId);
  await takeLocks(db, matches.flatMap(codesInServices).flatMap(locksFor));
  await takeLocks(db, [picturesLock(orgId)]);
}

async function eraseMatch(db, user, match, now) {
  const { orgId } = user;
  const { databaseId, services, rows, scans } = match;
  const at = now.toISOString();
  await rememberErasedCodes(db, codesInServices(match), { at, userId: user.id });
  await eraseRows(
    db,
    databaseId,
    rows.map(({ key }) => key),
  );
  if (scans.length === 0) return;

  const scanIds = scans.map(({ id }) => id);
  const runIds = scans.map(({ runId }) => runId).filter(Boolean);
  await eraseScans(db, orgId, scanIds, { at, by: user.username });
  const emptiedRunIds = await eraseEmptiedRuns(db, orgId, runIds);
  await deletePictures(db, orgId, [...scanIds, ...emptiedRunIds]);

  const postbacks = scans.map((scan) => ({
    service: services.find(({ id }) => id === scan.serviceId),
    scanId: scan.id,
    event: 'scan.voided',
  }));
  await queuePostbacks(db, postbacks);
  await updateRunsOfScans(db, orgId, scans, now);
}

async function describe(db, orgId, found) {
  const matches = [];
  for (const { id, names, rows, scans } of found) {
    if (rows.length === 0 && scans.length === 0) continue;
    matches.push({
      id,
      names,
      rows: rows.map(({ value, response }) => ({ value, response })),
      scans: scans.length,
      pictures: await countPictures(db, orgId, scans),
    });
  }
  return { matches };
}
