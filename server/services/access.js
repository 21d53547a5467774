import { isAdmin, mayUseService } from '@scanstead/core/common/roles.js';
import { notFound } from '../errors.js';
import { findService } from './queries.js';

/** Admins also see archived services. To an operator, one that is not theirs does not exist. */
export async function loadVisibleService(db, user, id) {
  const service = await findService(db, user.orgId, id);
  const isVisible = service && (isAdmin(user) || mayUseService(user, service));
  if (!isVisible) throw notFound('service');
  return service;
}

/** Operators' phones get no address that they do not call themselves, since it may hold a secret. */
export function asSeenBy(user, service) {
  if (isAdmin(user)) return service;
  const { postbackUrl, onlineUrl, archivedQuestions, ...rest } = service;
  return service.validation === 'url' ? { ...rest, onlineUrl } : rest;
}
