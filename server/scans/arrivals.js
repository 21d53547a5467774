import { identifyValues } from '@scanstead/core/matching.js';
import { isAdmin } from '@scanstead/core/roles.js';
import { describeIssues } from '@scanstead/core/schemas/common.js';
import { scanUploadSchema } from '@scanstead/core/schemas/scan.js';
import { stampUpload } from '@scanstead/core/settle.js';
import { z } from 'zod';
import { findRows } from '../databases/valueQueries.js';
import { findServices } from '../services/queries.js';
import { findUsers } from '../users/queries.js';

const UNKNOWN_SERVICE = { code: 'not_found', message: 'That service does not exist.' };
const UNKNOWN_AUTHOR = { code: 'not_found', message: 'That author is not in your organisation.' };
const compiledUploadSchema = z.compile(scanUploadSchema);

/**
 * Checks each posted `{ user, item }` alone and loads what it refers to.
 *
 * @returns for each, in order, `{ user, upload, service, row }` or the refusal `{ id, error }`
 */
export async function readArrivals(db, orgId, posts, now) {
  const checks = posts.map(({ user, item }) => {
    const { data, error } = compiledUploadSchema.safeParse(item);
    return { user, id: item?.id ?? null, upload: data, error };
  });
  const serviceIds = [...new Set(checks.map(({ upload }) => upload?.serviceId))];
  const services = await findServices(db, orgId, serviceIds);
  const authors = await loadAuthors(db, orgId, checks);

  const receivedAt = now.toISOString();
  const arrivals = checks.map(({ user, id, upload, error }, index) => {
    if (error) return { id, error: describeIssues(error.issues) };
    const service = services.find((known) => known.id === upload.serviceId);
    if (!service) return { id, error: UNKNOWN_SERVICE };
    if (!authors[index]) return { id, error: UNKNOWN_AUTHOR };
    return { user, upload: stampUpload(upload, authors[index], receivedAt), service, row: null };
  });

  for (const service of services) {
    await identify(
      db,
      service,
      arrivals.filter((arrival) => arrival.service === service),
    );
  }
  return arrivals;
}

/** The author of each `{ user, upload }`. Only an admin's upload may name someone else. */
export async function loadAuthors(db, orgId, sent) {
  const namesAnother = ({ user, upload }) =>
    isAdmin(user) && upload?.userId && upload.userId !== user.id;
  const ids = sent.filter(namesAnother).map(({ upload }) => upload.userId);
  const others = ids.length > 0 ? await findUsers(db, orgId, ids) : [];
  return sent.map((one) =>
    namesAnother(one) ? others.find(({ id }) => id === one.upload.userId) : one.user,
  );
}

async function identify(db, service, arrivals) {
  const values = arrivals.map(({ upload }) => upload.value);
  const loadRows = (keys) => findRows(db, service.databaseId, keys);
  const identities = await identifyValues(values, service.matchOn, loadRows);
  arrivals.forEach((arrival, index) => {
    arrival.upload.code = identities[index].code;
    arrival.row = identities[index].row;
  });
}
