import { mayActFor } from '@scanstead/core/common/roles.js';
import { inTransaction } from '../db/pool.js';
import { withoutErased } from '../erasures/lateUploads.js';
import { invalidField, notFound } from '../errors.js';
import { queuePostbacks } from '../postbacks/queueQueries.js';
import { findRuns, runLock } from '../runs/queries.js';
import { findScans, takeLocks } from '../scans/queries.js';
import { findServices } from '../services/queries.js';
import { picturesLock, saveMedia } from './queries.js';

/** Stores a picture for its scans or its run. Sending it again changes nothing and tells nobody. */
export function receiveMedia(pool, user, { scanId, runId, questionId, picture }) {
  const { orgId } = user;
  return inTransaction(pool, async (db) => {
    const owners = runId ? await loadRun(db, user, runId) : await loadScans(db, user, scanId);
    const serviceIds = owners.map(({ serviceId }) => serviceId);
    const services = await findServices(db, orgId, serviceIds);
    if (!services.every((service) => hasOrHadQuestion(service, questionId))) {
      throw invalidField('questionId', 'The service has no such question.');
    }
    await takeLocks(db, [picturesLock(orgId)]);
    const remaining = await withoutErased(db, orgId, owners);
    if (remaining.length === 0) return;
    const changed = await saveMedia(db, { orgId, owners: remaining, questionId }, picture);

    // A run that is not yet complete will carry the picture in its first postback.
    const announced = changed.filter((owner) => !runId || owner.completedAt);
    const followUps = announced.map((owner) => {
      const service = services.find(({ id }) => id === owner.serviceId);
      if (runId) return { service, runId, event: 'run.updated' };
      return { service, scanId: owner.id, event: 'scan.media' };
    });
    await queuePostbacks(db, followUps);
  });
}

function hasOrHadQuestion({ questions, archivedQuestions }, questionId) {
  return [...questions, ...archivedQuestions].some(({ id }) => id === questionId);
}

async function loadRun(db, user, id) {
  await takeLocks(db, [runLock(id)]);
  const runs = ownedBy(user, await findRuns(db, user.orgId, [id]));
  if (runs.length === 0) throw notFound('run');
  return runs;
}

async function loadScans(db, user, givenIds) {
  const ids = [...new Set(givenIds)];
  const scans = ownedBy(user, await findScans(db, user.orgId, ids));
  if (scans.length < ids.length) throw notFound('scan');
  return scans;
}

function ownedBy(user, records) {
  return records.filter(({ userId }) => mayActFor(user, userId));
}
