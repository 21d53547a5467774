import { isAdmin } from '@scanstead/core/common/roles.js';
import { addServerFields } from '@scanstead/core/intake/addServerFields.js';
import { SERVICE_UNAVAILABLE } from '@scanstead/core/intake/refusals.js';
import { describeIssues } from '@scanstead/core/schemas/common.js';
import { idOfItem, scanUploadSchema } from '@scanstead/core/schemas/scan.js';
import { z } from 'zod';
import { findServices } from '../services/queries.js';
import { findUsers } from '../users/queries.js';
import { hasHadService } from './formerAssignments.js';
import { identifyUploads } from './identifyUploads.js';

const UNKNOWN_SERVICE = { code: 'not_found', message: 'That service does not exist.' };
const UNKNOWN_AUTHOR = { code: 'not_found', message: 'That author is not in your organisation.' };
const compiledUploadSchema = z.compile(scanUploadSchema);

/** Adds to a posted `{ user, item }` its parsed `upload`, or the `issues` that it has. */
export function parsePost({ user, item, missed }) {
  const { data, error } = compiledUploadSchema.safeParse(item);
  return { user, item, missed, upload: data, issues: error?.issues };
}

export function serviceIdsOf(parsedPosts) {
  return [...new Set(parsedPosts.flatMap(({ upload }) => upload?.serviceId ?? []))];
}

/**
 * Loads what each parsed post refers to.
 *
 * @returns for each, in order, an IncomingScan for `takeInScans` or the refusal `{ id, error }`
 */
export async function loadIncomingScans(db, orgId, parsedPosts, now) {
  const services = await findServices(db, orgId, serviceIdsOf(parsedPosts));
  const authors = await loadAuthors(db, orgId, parsedPosts);
  const receivedAt = now.toISOString();

  async function check({ user, item, missed, upload, issues }, author) {
    const refusal = (error) => ({ id: idOfItem(item), error });
    if (issues) return refusal(describeIssues(issues));
    const service = services.find(({ id }) => id === upload.serviceId);
    if (!service) return refusal(UNKNOWN_SERVICE);
    if (!author) return refusal(UNKNOWN_AUTHOR);
    if (!(await hasHadService(db, user, service))) return refusal(SERVICE_UNAVAILABLE);
    return {
      user,
      service,
      upload: addServerFields(upload, { user, author, receivedAt, missed }),
    };
  }

  const checked = [];
  for (const [index, post] of parsedPosts.entries()) {
    checked.push(await check(post, authors[index]));
  }
  for (const service of services) {
    const ofService = checked.filter((incoming) => incoming.service === service);
    await addCodesAndRows(db, service, ofService);
  }
  return checked;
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

async function addCodesAndRows(db, service, incomingScans) {
  const uploads = incomingScans.map(({ upload }) => upload);
  const identities = await identifyUploads(db, service, uploads);
  identities.forEach(({ code, ...rowAndHistory }, index) => {
    uploads[index].code = code;
    Object.assign(incomingScans[index], rowAndHistory);
  });
}
