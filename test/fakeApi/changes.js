import { hash } from 'node:crypto';
import { SECOND_MS } from '@scanstead/core/common/days.js';
import { mayActFor, mayUseService } from '@scanstead/core/common/roles.js';
import { endsWait, needsOthersScans } from '@scanstead/core/intake/changes.js';

const LOOK_EVERY_MS = 100;
const digest = (value) => hash('md5', JSON.stringify(value));

/** A digest of each thing that a phone follows. This is the fake's cursor, and a change is a difference from it. */
function followedBy({ data, user, query: { deviceId } }) {
  const { orgId } = user;
  const services = data.services.filter((one) => one.orgId === orgId && mayUseService(user, one));
  const othersScansOf = (id) =>
    data.scans.filter((scan) => scan.serviceId === id && scan.deviceId !== deviceId);
  const writesTo = (id) => data.values.filter(({ databaseId }) => databaseId === id).length;
  const serviceIds = services.filter(needsOthersScans).map(({ id }) => id);
  const databaseIds = services.map(({ databaseId }) => databaseId).filter(Boolean);
  return {
    account: digest([user, data.organisations.find(({ id }) => id === orgId), services]),
    ownScans: digest(revisedScans(data, user, deviceId)),
    services: Object.fromEntries(serviceIds.map((id) => [id, digest(othersScansOf(id))])),
    databases: Object.fromEntries(databaseIds.map((id) => [id, writesTo(id)])),
  };
}

function revisedScans(data, user, deviceId) {
  return data.scans
    .filter((scan) => scan.deviceId === deviceId && mayActFor(user, scan.userId))
    .filter(({ voided, conflictWith }) => voided || conflictWith);
}

function readChanges(call) {
  const now = followedBy(call);
  const { cursor } = call.query;
  const before = cursor ? JSON.parse(cursor) : now;
  const changedIn = (kind) =>
    Object.keys(now[kind]).filter((id) => now[kind][id] !== before[kind][id]);
  return {
    cursor: JSON.stringify(now),
    fromStart: !cursor,
    restarted: !cursor,
    account: now.account !== before.account,
    ownScans: now.ownScans !== before.ownScans,
    serviceIds: changedIn('services'),
    databaseIds: changedIn('databases'),
  };
}

export const changeCalls = {
  'GET /changes': async (call) => {
    const { data, query, signal } = call;
    const openService = data.services.find(({ id }) => id === query.serviceId);
    for (let waited = 0; waited < query.wait * SECOND_MS; waited += LOOK_EVERY_MS) {
      if (signal?.aborted || endsWait(readChanges(call), openService)) break;
      await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
    }
    return readChanges(call);
  },

  'GET /devices/revised-scans': ({ data, user, query }) => ({
    scans: revisedScans(data, user, query.deviceId),
    cursor: 'end',
    more: false,
    fromStart: !query.cursor,
  }),

  // The fake keeps no runs or pictures.
  'POST /devices/stored-work': ({ data, body }) => ({
    scans: data.scans
      .filter(({ id }) => body.ids.includes(id))
      .map((scan) => ({ ...scan, voided: Boolean(scan.voided), erased: false, pictures: [] })),
    runs: [],
  }),

  'GET /deleted-organisations/:id': ({ data, id }) => ({
    id,
    deleted: data.deletedOrganisationIds.includes(id),
  }),
};
