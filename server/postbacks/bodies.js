import { listMediaLinks } from '../media/links.js';
import { loadRunWithLines } from '../runs/listRuns.js';
import { findScans } from '../scans/queries.js';

/** The scan or run as it stands now, so that a late retry never sends outdated data. */
export async function bodyOf(parts, delivery) {
  const { event, orgId, serviceId, serviceName, scanId, runId } = delivery;
  const heading = { event, orgId, serviceId, serviceName };
  if (event === 'test') return heading;

  const { pool } = parts;
  const subject = scanId
    ? await loadScan(pool, delivery)
    : await loadRunWithLines(pool, orgId, runId);
  return { ...heading, ...subject, media: await listMediaLinks(parts, orgId, scanId ?? runId) };
}

async function loadScan(db, { orgId, scanId }) {
  const [scan] = await findScans(db, orgId, [scanId]);
  return scan;
}
