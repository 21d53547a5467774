import { takeInScans } from '@scanstead/core/intake.js';
import { identifyValues } from '@scanstead/core/matching.js';
import { monthlyLimit } from '@scanstead/core/quota.js';
import { countsAsUse, REASONS } from '@scanstead/core/results.js';
import { describeIssues } from '@scanstead/core/schemas/common.js';
import { runUploadSchema } from '@scanstead/core/schemas/run.js';
import { scanUploadSchema } from '@scanstead/core/schemas/scan.js';
import { stampUpload } from '@scanstead/core/settle.js';
import { organisationOf } from './accounts.js';
import { rowsOf } from './lists.js';
import { own } from './refuse.js';

async function identify(data, service, value) {
  const [identity] = await identifyValues([value], service.matchOn, () =>
    rowsOf(data, service.databaseId),
  );
  return identity;
}

async function takeIn(data, user, item) {
  const parsed = scanUploadSchema.safeParse(item);
  if (!parsed.success) return { id: item.id, error: describeIssues(parsed.error.issues) };

  const service = own(data.services, user, item.serviceId);
  const author = own(data.users, user, item.userId ?? user.id);
  const { code, row } = await identify(data, service, parsed.data.value);
  const upload = { ...stampUpload(parsed.data, author, new Date().toISOString()), code };

  const organisation = organisationOf(data, user);
  const { scansThisMonth } = organisation;
  const known = { stored: data.scans, earlier: data.scans.filter(countsAsUse), scansThisMonth };
  const [{ scan, error }] = takeInScans([{ user, upload, service, row }], known, organisation);
  if (error) return { id: item.id, error };
  data.scans = [...data.scans.filter(({ id }) => id !== scan.id), scan];
  return scan;
}

export const scanCalls = {
  'POST /scans': async ({ data, user, body }) => {
    const scans = [];
    for (const item of body.scans) scans.push(await takeIn(data, user, item));
    const { plan, scansThisMonth, monthStart } = organisationOf(data, user);
    return { scans, usage: monthlyLimit(plan) && { scansThisMonth, monthStart } };
  },

  'POST /validate': async ({ data, user, body }) => {
    const { row } = await identify(data, own(data.services, user, body.serviceId), body.value);
    return {
      valid: row?.status === 'valid',
      response: row?.response ?? REASONS.notInDatabase,
      validatedBy: 'server',
    };
  },

  // Every page repeats all of the service's scans, which a phone must bear from any server.
  'GET /services/:id/accepted-scans': ({ data, id, query }) => ({
    scans: data.scans
      .filter(({ serviceId }) => serviceId === id)
      .map((scan) => ({ ...scan, counts: countsAsUse(scan) })),
    cursor: 'end',
    more: false,
    fromStart: !query.cursor,
  }),

  'POST /runs': ({ user: { orgId, username }, body }) => ({
    runs: body.runs.map((run) => ({
      ...runUploadSchema.parse(run),
      orgId,
      username,
      completedAt: run.closedAt,
    })),
  }),

  'POST /media': () => ({ url: '/media/stored' }),
};
