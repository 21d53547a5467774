import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { feedQuerySchema } from '@scanstead/core/schemas/feed.js';
import {
  acceptedScansPageSchema,
  scansReplySchema,
  scansRequestSchema,
  scanUploadSchema,
  validationReplySchema,
  validationRequestSchema,
} from '@scanstead/core/schemas/scan.js';
import { z } from 'zod';
import { MEMBERS } from '../auth/authenticate.js';
import { checkMayReadAcceptedScans, readAcceptedScans } from '../changes/acceptedScans.js';
import { parseOrRefuse } from '../errors.js';
import { loadVisibleService } from '../services/access.js';
import { handlePostedScans } from './handlePostedScans.js';
import { createScanQueue } from './scanQueue.js';
import { validateValue } from './validateValue.js';

const envelopeSchema = scansRequestSchema(z.unknown());

export async function scanRoutes(app, parts) {
  const { pool } = parts;
  const receive = createScanQueue(parts);

  app.post('/scans', {
    config: MEMBERS,
    schema: {
      tags: ['Scans'],
      summary: 'Validate and store scans, or add answers or a void to stored ones',
      body: scansRequestSchema(scanUploadSchema),
      response: { 200: scansReplySchema },
    },
    // Only the envelope can fail the request. Each scan is checked alone and gets its own answer.
    validatorCompiler: () => (body) => ({ value: parseOrRefuse(envelopeSchema, body) }),
    async handler({ user, organisation, body }) {
      const reply = await handlePostedScans(parts, receive, { user, organisation }, body.scans);
      return { ...reply, serverTime: parts.now().toISOString() };
    },
  });

  app.post('/validate', {
    config: MEMBERS,
    schema: {
      tags: ['Scans'],
      summary: 'Give the verdict that a scan of a value would get now, storing nothing',
      body: validationRequestSchema,
      response: { 200: validationReplySchema },
    },
    async handler({ user, organisation, body }) {
      const service = await loadVisibleService(pool, user, body.serviceId);
      return validateValue(parts, { user, organisation }, service, body);
    },
  });

  app.get('/services/:id/accepted-scans', {
    config: MEMBERS,
    schema: {
      tags: ['Phones'],
      summary: "Read the changes to a service's duplicate index",
      params: idParamsSchema,
      querystring: feedQuerySchema,
      response: { 200: acceptedScansPageSchema },
    },
    async handler({ user, params, query }) {
      const service = await loadVisibleService(pool, user, params.id);
      checkMayReadAcceptedScans(user, service);
      return readAcceptedScans(pool, service, query, parts.now());
    },
  });
}
