import { hash, randomBytes } from 'node:crypto';

const SECRET_BYTES = 32;

export function newSecret() {
  return randomBytes(SECRET_BYTES).toString('hex');
}

/** Secrets are long and random, so a fast hash is enough to keep them out of the database. */
export function hashSecret(secret) {
  return hash('sha256', secret, 'buffer');
}
