import { summariseRun } from '@scanstead/core/runLines.js';
import { listMediaLinks } from '../media/links.js';
import { findRuns, listScansOfRun } from '../runs/queries.js';
import { findScans } from '../scans/queries.js';
import { findService } from '../services/queries.js';

/** The scan or run as it stands now, so that a late retry never brings a customer older news. */
export async function bodyOf(parts, delivery) {
  const { event, orgId, serviceId, serviceName, scanId, runId } = delivery;
  const heading = { event, orgId, serviceId, serviceName };
  if (event === 'test') return heading;

  const { pool } = parts;
  const subject = scanId ? await loadScan(pool, delivery) : await loadRun(pool, delivery);
  return { ...heading, ...subject, media: await listMediaLinks(parts, orgId, scanId ?? runId) };
}

async function loadScan(db, { orgId, scanId }) {
  const [scan] = await findScans(db, orgId, [scanId]);
  return scan;
}

async function loadRun(db, { orgId, serviceId, runId }) {
  const [run] = await findRuns(db, orgId, [runId]);
  const service = await findService(db, orgId, serviceId);
  const { lines, total } = summariseRun(service, await listScansOfRun(db, run));
  return { ...run, lines, total };
}
