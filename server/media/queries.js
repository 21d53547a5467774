import { hash as hashOf } from 'node:crypto';

/** Whoever adds or deletes pictures holds this lock, because answers share a file. */
export function picturesLock(orgId) {
  return `pictures ${orgId}`;
}

/**
 * Stores a picture as each owner's answer, and returns the owners for which that is a change. A file
 * that it replaces is deleted, unless another answer has it too.
 */
export async function saveMedia(db, { orgId, owners, questionId }, { bytes, contentType }) {
  const hash = hashOf('sha256', bytes, 'buffer');
  const ownerIds = owners.map(({ id }) => id);
  const replaced = await db.query(
    'select hash from media where org_id = $1 and owner_id = any($2) and question_id = $3',
    [orgId, ownerIds, questionId],
  );
  await db.query(
    `insert into media_files (org_id, hash, content_type, bytes) values ($1, $2, $3, $4)
     on conflict do nothing`,
    [orgId, hash, contentType, bytes],
  );
  const { rows } = await db.query(
    `insert into media (org_id, question_id, hash, owner_id, author_id)
     select $1, $2, $3, id, author_id from unnest($4::uuid[], $5::uuid[]) as owner(id, author_id)
     order by id
     on conflict (org_id, owner_id, question_id) do update set hash = $3 where media.hash <> $3
     returning owner_id as id`,
    [orgId, questionId, hash, ownerIds, owners.map(({ userId }) => userId)],
  );
  await db.query(
    `delete from media_files f where org_id = $1 and hash = any($2)
       and not exists (select from media where org_id = f.org_id and hash = f.hash)`,
    [orgId, replaced.rows.map((file) => file.hash)],
  );
  return owners.filter((owner) => rows.some(({ id }) => id === owner.id));
}

export async function findMedia(db, orgId, { ownerId, questionId }) {
  const { rows } = await db.query(
    `select author_id as "authorId", content_type as "contentType", bytes
     from media join media_files using (org_id, hash)
     where org_id = $1 and owner_id = $2 and question_id = $3`,
    [orgId, ownerId, questionId],
  );
  return rows[0];
}

export async function listQuestionsWithMedia(db, orgId, ownerId) {
  const { rows } = await db.query({
    name: 'list-questions-with-media',
    text: 'select question_id as id from media where org_id = $1 and owner_id = $2 order by 1',
    values: [orgId, ownerId],
  });
  return rows.map(({ id }) => id);
}

export async function loadLinkKey(db) {
  const { rows } = await db.query('select key from media_link_key');
  return rows[0].key;
}
