import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { voidSchema } from '@scanstead/core/schemas/review.js';
import {
  countedBinsSchema,
  runSchema,
  runsPageSchema,
  runsQuerySchema,
  runsReplySchema,
  runsRequestSchema,
  runUploadSchema,
  runWithLinesSchema,
} from '@scanstead/core/schemas/run.js';
import { z } from 'zod';
import { MEMBERS } from '../auth/authenticate.js';
import { parseOrRefuse } from '../errors.js';
import { loadVisibleService } from '../services/access.js';
import { cancelRun } from './cancelRun.js';
import { listCountedBins, listRuns, loadRunWithLines } from './listRuns.js';
import { receiveRuns } from './receiveRuns.js';

const envelopeSchema = runsRequestSchema(z.unknown());

export async function runRoutes(app, { pool, now }) {
  app.post('/runs', {
    config: MEMBERS,
    schema: {
      tags: ['Scans'],
      summary: 'Store, close or cancel open runs',
      body: runsRequestSchema(runUploadSchema),
      response: { 200: runsReplySchema },
    },
    validatorCompiler: () => (body) => ({ value: parseOrRefuse(envelopeSchema, body) }),
    handler: ({ user, body }) => receiveRuns(pool, user, body.runs, now()),
  });

  app.get('/runs', {
    schema: {
      tags: ['Scans'],
      summary: 'List runs by the day on which they started, newest first',
      querystring: runsQuerySchema,
      response: { 200: runsPageSchema },
    },
    handler: ({ organisation, query }) => listRuns(pool, organisation, query),
  });

  app.get('/runs/:id', {
    schema: {
      tags: ['Scans'],
      summary: 'Read a run with its lines and total',
      params: idParamsSchema,
      response: { 200: runWithLinesSchema },
    },
    handler: ({ user, params }) => loadRunWithLines(pool, user.orgId, params.id),
  });

  app.post('/runs/:id/cancel', {
    schema: {
      tags: ['Scans'],
      summary: 'Cancel a closed run, and void its scans',
      params: idParamsSchema,
      body: voidSchema,
      response: { 200: runSchema },
    },
    handler: ({ user, params, body }) => cancelRun(pool, user, { ...params, ...body }, now()),
  });

  app.get('/services/:id/counted-bins', {
    config: MEMBERS,
    schema: {
      tags: ['Scans'],
      summary: 'List the bins that have a count, each with its latest',
      params: idParamsSchema,
      response: { 200: countedBinsSchema },
    },
    async handler({ user, params }) {
      return { bins: await listCountedBins(pool, await loadVisibleService(pool, user, params.id)) };
    },
  });
}
