import { queuePostbacks } from '../postbacks/queueQueries.js';
import { findServices } from '../services/queries.js';
import { findRunsOfScans, markCompleted } from './queries.js';

/** Completes those of the runs that now have everything. The caller holds their locks. */
export async function completeRuns(db, orgId, runs, now) {
  const closedIds = runs.filter(({ closedAt }) => closedAt).map(({ id }) => id);
  if (closedIds.length === 0) return;
  const completed = await markCompleted(db, orgId, closedIds, now);
  await queueRunPostbacks(db, orgId, completed, 'run.completed');
}

/** A new or changed scan corrects a run that was complete, or may be the last that it lacked. */
export async function updateRunsOfScans(db, orgId, scans, now) {
  const runs = await findRunsOfScans(db, orgId, scans);
  const corrected = runs.filter(({ completedAt, cancelled }) => completedAt && !cancelled);
  await queueRunPostbacks(db, orgId, corrected, 'run.updated');
  await completeRuns(db, orgId, runs, now);
}

async function queueRunPostbacks(db, orgId, runs, event) {
  if (runs.length === 0) return;
  const serviceIds = runs.map(({ serviceId }) => serviceId);
  const services = await findServices(db, orgId, serviceIds);
  const postbacks = runs.map((run) => ({
    service: services.find(({ id }) => id === run.serviceId),
    runId: run.id,
    event,
  }));
  await queuePostbacks(db, postbacks);
}
