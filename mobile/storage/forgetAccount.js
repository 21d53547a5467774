import { deletedUserName } from '@scanstead/core/schemas/user.js';

const PLACES_OF_A_NAME = [
  ['runs', '$.username'],
  ['scans', '$.username'],
  ['scans', '$.voided.by'],
  ['scans', '$.lastUse.username'],
  ['scans', '$.conflictWith.username'],
];

/** Takes a deleted user's name off the work that administrators can still see on this phone. */
export async function renameDeletedUser(db, user) {
  for (const [table, path] of PLACES_OF_A_NAME) {
    await db.runAsync(
      `update ${table} set body = json_set(body, $path, $alias) where org_id = $orgId and body ->> $path = $name`,
      { $path: path, $alias: deletedUserName(user), $orgId: user.orgId, $name: user.username },
    );
  }
}

export async function listOrganisationsWithWork(db) {
  const rows = await db.getAllAsync(
    'select org_id as id from scan_counts where scans > 0 union select org_id from runs',
  );
  return rows.map(({ id }) => id);
}

/** The ids of the organisation's scans and runs. */
export async function listWorkOf(db, orgId) {
  const rows = await db.getAllAsync(
    'select id from scans where org_id = $orgId union all select id from runs where org_id = $orgId',
    { $orgId: orgId },
  );
  return rows.map(({ id }) => id);
}
