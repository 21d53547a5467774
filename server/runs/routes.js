import {
  runsReplySchema,
  runsRequestSchema,
  runUploadSchema,
} from '@scanstead/core/schemas/run.js';
import { z } from 'zod';
import { MEMBERS } from '../auth/authenticate.js';
import { parseOrRefuse } from '../errors.js';
import { receiveRuns } from './receiveRuns.js';

const envelopeSchema = runsRequestSchema(z.unknown());

export async function runRoutes(app, { pool, now }) {
  app.post('/runs', {
    config: MEMBERS,
    schema: {
      tags: ['Scans'],
      summary: 'Store or close runs',
      body: runsRequestSchema(runUploadSchema),
      response: { 200: runsReplySchema },
    },
    validatorCompiler: () => (body) => ({ value: parseOrRefuse(envelopeSchema, body) }),
    handler: ({ user, body }) => receiveRuns(pool, user, body.runs, now()),
  });
}
