import { hash, verify } from '@node-rs/argon2';

export function hashPassword(password) {
  return hash(password);
}

/** Takes as long for an unknown user, who has no hash, as for a known one. */
export async function passwordMatches(password, passwordHash) {
  if (passwordHash) return verify(passwordHash, password);
  await hash(password);
  return false;
}
