import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import {
  missedScanSchema,
  scanChangesQuerySchema,
  scanChangesSchema,
  scanDetailSchema,
  scanQuerySchema,
  scansPageSchema,
  voidSchema,
} from '@scanstead/core/schemas/review.js';
import { scanSchema } from '@scanstead/core/schemas/scan.js';
import { SCAN_COLUMNS } from './columns.js';
import { addMissedScan, loadScan, voidScan } from './corrections.js';
import { describeScan } from './describeScan.js';
import { listScans } from './listScans.js';
import { readScanFeed } from './scanFeed.js';
import { loadScope } from './scope.js';

const tags = ['Scans'];
const params = idParamsSchema;
const response = { 200: scanSchema };

export async function scanReviewRoutes(app, parts) {
  const { pool, now } = parts;

  app.get('/scans', {
    schema: {
      tags,
      summary: 'List and search scans, newest first',
      querystring: scanQuerySchema,
      response: { 200: scansPageSchema },
    },
    handler: async ({ organisation, query }) =>
      listScans(pool, await loadScope(pool, organisation, query), query),
  });

  app.get('/scans/changes', {
    schema: {
      tags,
      summary: 'Read every scan, and later every new or changed one',
      querystring: scanChangesQuerySchema,
      response: { 200: scanChangesSchema },
    },
    async handler({ organisation, query }) {
      const { serviceIds } = await loadScope(pool, organisation, query);
      const id = query.serviceId ?? organisation.id;
      return readScanFeed(pool, { id, serviceIds, columns: SCAN_COLUMNS }, query);
    },
  });

  app.get('/scans/:id', {
    schema: { tags, summary: 'Read a scan', params, response: { 200: scanDetailSchema } },
    handler: async ({ user, params: { id } }) =>
      describeScan(parts, await loadScan(pool, user.orgId, id)),
  });

  app.post('/scans/:id/void', {
    schema: { tags, summary: 'Void a scan', params, body: voidSchema, response },
    handler: ({ user, params: { id }, body }) => voidScan(pool, user, { id, ...body }, now()),
  });

  app.post('/scans/missed', {
    schema: { tags, summary: 'Add a scan that was missed', body: missedScanSchema, response },
    handler: ({ user, organisation, body }) =>
      addMissedScan(pool, { user, organisation }, body, now()),
  });
}
