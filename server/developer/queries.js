import { hashSecret } from '../auth/secrets.js';

/** Enough of a key for an admin to tell which one is in use. */
const SHOWN_CHARACTERS = 4;
const SIGNING_SECRET = `'whsec_' || encode(signing_key, 'base64') as "signingSecret"`;

export async function findDeveloperSettings(db, orgId) {
  const { rows } = await db.query(
    `select api_key_ending as ending, api_key_created_at as "createdAt", ${SIGNING_SECRET}
     from organisations where id = $1`,
    [orgId],
  );
  const { signingSecret, ...apiKey } = rows[0];
  return { apiKey: apiKey.ending ? apiKey : null, signingSecret };
}

export async function replaceApiKey(db, orgId, key, now) {
  await db.query(
    `update organisations set api_key_hash = $2, api_key_ending = $3, api_key_created_at = $4
     where id = $1`,
    [orgId, hashSecret(key), key.slice(-SHOWN_CHARACTERS), now],
  );
}

export async function replaceSigningSecret(db, orgId) {
  const { rows } = await db.query(
    `update organisations set signing_key = default where id = $1 returning ${SIGNING_SECRET}`,
    [orgId],
  );
  return rows[0];
}
