import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { feedQuerySchema } from '@scanstead/core/schemas/feed.js';
import {
  acceptedScansPageSchema,
  scansReplySchema,
  scansRequestSchema,
  scanUploadSchema,
} from '@scanstead/core/schemas/scan.js';
import { onlineAnswerSchema, validationRequestSchema } from '@scanstead/core/schemas/validation.js';
import { z } from 'zod';
import { MEMBERS } from '../auth/authenticate.js';
import { parseOrRefuse } from '../errors.js';
import { loadVisibleService } from '../services/access.js';
import { USE_COLUMNS } from './columns.js';
import { createReception } from './reception.js';
import { readScanFeed } from './scanFeed.js';
import { validateOnline } from './validateOnline.js';

const envelopeSchema = scansRequestSchema(z.unknown());
const ACCEPTED_SCAN_COLUMNS = `${USE_COLUMNS}, s.voided, s.counts_as_use as counts`;

export async function scanRoutes(app, parts) {
  const { pool } = parts;
  const receive = createReception(parts);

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
    handler: ({ user, organisation, body }) => receive({ user, organisation }, body.scans),
  });

  app.post('/validate', {
    config: MEMBERS,
    schema: {
      tags: ['Scans'],
      summary: "Look a value up in a service's online database, storing nothing",
      body: validationRequestSchema,
      response: { 200: onlineAnswerSchema },
    },
    async handler({ user, body }) {
      const service = await loadVisibleService(pool, user, body.serviceId);
      return validateOnline(parts, service, body.value);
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
      return readScanFeed(
        pool,
        { serviceIds: [service.id], columns: ACCEPTED_SCAN_COLUMNS },
        query,
      );
    },
  });
}
