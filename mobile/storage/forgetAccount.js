import { deletedUserName } from '@scanstead/core/schemas/user.js';

const PLACES_OF_A_NAME = [
  ['runs', '$.username'],
  ['scans', '$.username'],
  ['scans', '$.voided.by'],
  ['scans', '$.lastUse.username'],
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

export async function deleteOrganisationWork(db, orgId) {
  for (const table of ['scans', 'runs', 'media']) {
    await db.runAsync(`delete from ${table} where org_id = ?`, [orgId]);
  }
}
