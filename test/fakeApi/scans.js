import { randomUUID } from 'node:crypto';
import { addServerFields } from '@scanstead/core/intake/addServerFields.js';
import { monthlyLimit } from '@scanstead/core/intake/quota.js';
import { takeInScans } from '@scanstead/core/intake/takeInScans.js';
import { describeIssues } from '@scanstead/core/schemas/common.js';
import { runUploadSchema } from '@scanstead/core/schemas/run.js';
import { scanUploadSchema } from '@scanstead/core/schemas/scan.js';
import { identifyScans } from '@scanstead/core/verdict/matching.js';
import { isStillAccepted } from '@scanstead/core/verdict/results.js';
import { organisationOf } from './accounts.js';
import { rowsOf } from './lists.js';
import { own } from './refuse.js';

async function incomingScan(data, user, parsed) {
  const service = own(data.services, user, parsed.serviceId);
  const author = own(data.users, user, parsed.userId ?? user.id);
  const loadRows = () => rowsOf(data, service.databaseId);
  const [{ code, ...rows }] = await identifyScans([parsed], service, loadRows);
  const receivedAt = new Date().toISOString();
  const upload = { ...addServerFields(parsed, { user, author, receivedAt }), code };
  return { user, upload, service, formerServices: [], ...rows };
}

function decide(data, incoming) {
  const organisation = organisationOf(data, incoming.user);
  const known = {
    stored: data.scans,
    earlierScans: data.scans.filter(isStillAccepted),
    runs: [],
    erasures: new Map(),
    scansThisMonth: organisation.scansThisMonth,
  };
  return takeInScans([incoming], known, organisation);
}

async function takeIn(data, user, item) {
  const parsed = scanUploadSchema.safeParse(item);
  if (!parsed.success) return { id: item.id, error: describeIssues(parsed.error.issues) };

  const { replies, changes } = decide(data, await incomingScan(data, user, parsed.data));
  for (const { scan } of changes) {
    data.scans = [...data.scans.filter(({ id }) => id !== scan.id), scan];
  }
  return replies[0];
}

export const scanCalls = {
  'POST /scans': async ({ data, user, body }) => {
    const scans = [];
    for (const item of body.scans) scans.push(await takeIn(data, user, item));
    const { plan, scansThisMonth, monthStart } = organisationOf(data, user);
    const usage = monthlyLimit(plan) && { scansThisMonth, monthStart };
    return { scans, usage, serverTime: new Date().toISOString() };
  },

  'POST /validate': async ({ data, user, body }) => {
    const item = { ...body, id: body.scanId ?? randomUUID(), scannedAt: new Date().toISOString() };
    const parsed = scanUploadSchema.parse({ captureType: 'camera', ...item });
    const [scan] = decide(data, await incomingScan(data, user, parsed)).replies;
    const response = scan.response || scan.reason;
    return { ...scan, valid: isStillAccepted(scan), response, onlineAnswer: null };
  },

  // Every page repeats all of the service's scans, which a phone must bear from any server.
  'GET /services/:id/accepted-scans': ({ data, id, query }) => ({
    scans: data.scans
      .filter(({ serviceId }) => serviceId === id)
      .map((scan) => ({ ...scan, counts: isStillAccepted(scan) })),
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
