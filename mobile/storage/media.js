import { userParams, VISIBLE_TO_USER } from './authors.js';
import { PENDING } from './outbox.js';

/** Queues the files among the answers of these scans or runs, in place of any queued before. */
export async function queueMedia(db, ownerKind, owners) {
  const files = owners.flatMap(({ id, orgId, userId, answers }) =>
    answers
      .filter(({ mediaPath }) => mediaPath)
      .map(({ questionId, mediaPath }) => [id, questionId, mediaPath, orgId, userId]),
  );
  await db.runAsync(
    `delete from media where owner_id in (select value from json_each(?))
     and (owner_id, question_id, file_name) not in
       (select value ->> 0, value ->> 1, value ->> 2 from json_each(?))`,
    [JSON.stringify(owners.map(({ id }) => id)), JSON.stringify(files)],
  );
  await db.runAsync(
    `insert or ignore into media (owner_kind, owner_id, question_id, file_name, org_id, user_id)
     select ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 from json_each(?)`,
    [ownerKind, JSON.stringify(files)],
  );
}

/** The waiting files whose owners the server has. A batch's one photo has many owners. */
export async function listSendableMedia(db, user) {
  const rows = await db.getAllAsync(
    `select file_name as fileName, question_id as questionId, owner_kind as ownerKind,
            json_group_array(owner_id) as ownerIds
     from media
     where ${PENDING} and ${VISIBLE_TO_USER} and (
       exists (select 1 from scans where id = owner_id and scans.sync_state = 'synced') or
       exists (select 1 from runs where id = owner_id and runs.sync_state = 'synced'))
     group by file_name, question_id, owner_kind order by min(seq)`,
    userParams(user),
  );
  return rows.map((row) => ({ ...row, ownerIds: JSON.parse(row.ownerIds) }));
}

export async function setMediaState(db, { fileName, ownerIds }, syncState, syncError = '') {
  await db.runAsync(
    `update media set sync_state = ?, sync_error = ?
     where file_name = ? and owner_id in (select value from json_each(?))`,
    [syncState, syncError, fileName, JSON.stringify(ownerIds)],
  );
}

export function listMediaOf(db, ownerId) {
  return db.getAllAsync(
    `select question_id as questionId, sync_state as syncState, sync_error as syncError,
            on_phone as onPhone
     from media where owner_id = ?`,
    [ownerId],
  );
}

/** The files of everyone's stored answers that the phone still keeps, sent or not. */
export function listMediaNames(db) {
  return listNames(db, 'select distinct file_name from media where on_phone');
}

export function listMediaNamesOf(db, ownerIds) {
  const sql = 'select file_name from media where owner_id in (select value from json_each(?))';
  return listNames(db, sql, [JSON.stringify(ownerIds)]);
}

/** Gives the pictures that have been sent since the last call their time to go. */
export async function keepSentMediaUntil(db, until) {
  await db.runAsync(
    "update media set kept_until = ? where on_phone and kept_until is null and sync_state = 'synced'",
    [until],
  );
}

/** Marks the pictures whose time is up as no longer on the phone, and returns their files' names. */
export function markExpiredMedia(db, now) {
  const sql = 'update media set on_phone = 0 where on_phone and kept_until < ? returning file_name';
  return listNames(db, sql, [now]);
}

async function listNames(db, sql, params = []) {
  return (await db.getAllAsync(sql, params)).map((row) => row.file_name);
}
