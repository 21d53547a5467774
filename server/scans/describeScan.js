import { listMediaLinks } from '../media/links.js';
import { findRuns } from '../runs/queries.js';
import { findService } from '../services/queries.js';

/** A scan with the names, prompts and pictures that a reviewer needs beside it. */
export async function describeScan(parts, scan) {
  const { orgId } = scan;
  const service = await findService(parts.pool, orgId, scan.serviceId);
  const [run] = scan.runId ? await findRuns(parts.pool, orgId, [scan.runId]) : [];
  const questions = [...service.questions, ...service.archivedQuestions];
  return {
    ...scan,
    serviceName: service.name,
    runName: run?.name ?? null,
    questions: questions.map(({ id, prompt, type }) => ({ id, prompt, type })),
    media: await listMediaLinks(parts, orgId, scan.id),
  };
}
