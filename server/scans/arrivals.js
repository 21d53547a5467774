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
 * Checks each posted scan alone and loads what it refers to.
 *
 * @returns for each item, in order, `{ upload, service, row }` or the refusal `{ id, error }`
 */
export async function readArrivals(db, user, items, now) {
  const checks = items.map((item) => compiledUploadSchema.safeParse(item));
  const uploads = checks.filter(({ success }) => success).map(({ data }) => data);
  const serviceIds = [...new Set(uploads.map(({ serviceId }) => serviceId))];
  const services = await findServices(db, user.orgId, serviceIds);
  const authorOf = await loadAuthors(db, user, uploads);

  const receivedAt = now.toISOString();
  const arrivals = checks.map(({ data, error }, index) => {
    if (error) return { id: items[index]?.id ?? null, error: describeIssues(error.issues) };
    const service = services.find(({ id }) => id === data.serviceId);
    if (!service) return { id: data.id, error: UNKNOWN_SERVICE };
    const author = authorOf(data);
    if (!author) return { id: data.id, error: UNKNOWN_AUTHOR };
    return { upload: stampUpload(data, author, receivedAt), service, row: null };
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

/** Returns a look-up for an upload's author. Only an admin's uploads may name someone else. */
export async function loadAuthors(db, user, uploads) {
  const namesAnother = ({ userId }) => isAdmin(user) && userId && userId !== user.id;
  const ids = uploads.filter(namesAnother).map(({ userId }) => userId);
  const others = ids.length > 0 ? await findUsers(db, user.orgId, ids) : [];
  return (upload) => (namesAnother(upload) ? others.find(({ id }) => id === upload.userId) : user);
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
