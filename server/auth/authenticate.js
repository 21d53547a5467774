import { isFromConsole } from '@scanstead/core/common/consoleHeaders.js';
import { HOUR_MS } from '@scanstead/core/common/days.js';
import { isAdmin } from '@scanstead/core/common/roles.js';
import { Refusal } from '../errors.js';
import { findCallerByToken, findOrganisationByApiKey, markTokenUsed } from './queries.js';
import { hashSecret } from './secrets.js';

export const API_KEY_PREFIX = 'scanstead_';

/** A route's `config`. A route that names none is for admins and the organisation's API key. */
export const ANYONE = { access: 'anyone' };
export const MEMBERS = { access: 'members' };

const API_KEY_USER = { id: null, username: 'API', role: 'admin', serviceIds: [] };

/** A token's use is written down only this often, so that scans do not each pay for a write. */
const NOTE_USE_EVERY_MS = HOUR_MS;

/**
 * Sets `request.user`, `request.organisation` and, unless the caller is the API key, `request.token`
 * from the bearer header, or refuses the request.
 */
export async function authenticate(pool, request, now) {
  const { access } = request.routeOptions.config;
  if (access === ANYONE.access) return;

  const secret = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = secret && (await findCaller(pool, secret, now));
  if (!caller) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
  if (access !== MEMBERS.access && !isAdmin(caller.user)) {
    throw new Refusal(403, 'admins_only', 'Only an administrator can do this.');
  }
  if (caller.token) await noteUse(pool, caller.token, isFromConsole(request.headers), now);
  request.user = caller.user;
  request.organisation = caller.organisation;
  request.token = caller.token;
}

/** A `preHandler` for routes that the API key may not call. */
export async function requirePerson(request) {
  if (request.user.id) return;
  throw new Refusal(403, 'people_only', 'Sign in as a user to do this. The API key cannot.');
}

/** A key that could make or change an administrator could take the organisation over. */
export function checkMayManage(caller, user) {
  if (caller.id || !isAdmin(user)) return;
  const message = 'The API key manages operators only. Sign in to manage administrators.';
  throw new Refusal(403, 'people_only', message);
}

async function findCaller(pool, secret, now) {
  if (!secret.startsWith(API_KEY_PREFIX)) return findCallerByToken(pool, hashSecret(secret), now);
  const organisation = await findOrganisationByApiKey(pool, hashSecret(secret));
  if (!organisation) return undefined;
  return { user: { ...API_KEY_USER, orgId: organisation.id }, organisation, token: null };
}

async function noteUse(pool, token, inConsole, now) {
  const isDue = now - new Date(token.usedAt) >= NOTE_USE_EVERY_MS;
  const isNewToConsole = inConsole && !token.inConsole;
  if (isDue || isNewToConsole) await markTokenUsed(pool, token.id, inConsole, now);
}
