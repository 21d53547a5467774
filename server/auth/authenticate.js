import { isAdmin } from '@scanstead/core/roles.js';
import { Refusal } from '../errors.js';
import { findCallerByToken, findOrganisationByApiKey } from './queries.js';
import { hashSecret } from './secrets.js';

export const API_KEY_PREFIX = 'scanstead_';

/** A route's `config`. A route that names none is for admins and the organisation's API key. */
export const ANYONE = { access: 'anyone' };
export const MEMBERS = { access: 'members' };

const API_KEY_USER = { id: null, username: 'API', role: 'admin', serviceIds: [] };

/** Sets `request.user` and `request.organisation` from the bearer header, or refuses the request. */
export async function authenticate(pool, request) {
  const { access } = request.routeOptions.config;
  if (access === ANYONE.access) return;

  const secret = bearerOf(request);
  const caller = secret && (await findCaller(pool, secret));
  if (!caller) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
  if (access !== MEMBERS.access && !isAdmin(caller.user)) {
    throw new Refusal(403, 'admins_only', 'Only an administrator can do this.');
  }
  request.user = caller.user;
  request.organisation = caller.organisation;
}

export function bearerOf(request) {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/** A `preHandler` for routes that make no sense for the API key. */
export async function requirePerson(request) {
  if (request.user.id) return;
  throw new Refusal(403, 'people_only', 'Sign in as a user to do this. The API key cannot.');
}

async function findCaller(pool, secret) {
  if (!secret.startsWith(API_KEY_PREFIX)) return findCallerByToken(pool, hashSecret(secret));
  const organisation = await findOrganisationByApiKey(pool, hashSecret(secret));
  return organisation && { user: { ...API_KEY_USER, orgId: organisation.id }, organisation };
}
