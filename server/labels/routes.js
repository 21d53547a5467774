import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import {
  addedCodesSchema,
  labelQuerySchema,
  labelsReplySchema,
  nextNumberSchema,
  numberedCodesSchema,
} from '@scanstead/core/schemas/label.js';
import { findDatabase } from '../databases/queries.js';
import { found } from '../errors.js';
import { makeLabels } from './makeLabels.js';
import { addNumberedCodes, findNextNumber } from './numberedCodes.js';

const tags = ['Databases'];
const params = idParamsSchema;

export async function labelRoutes(app, { pool }) {
  app.get('/databases/:id/next-number', {
    schema: {
      tags,
      summary: 'Find where numbered codes go on',
      params,
      querystring: numberedCodesSchema.pick({ prefix: true }),
      response: { 200: nextNumberSchema },
    },
    async handler({ user, params: { id }, query }) {
      found(await findDatabase(pool, user.orgId, id), 'database');
      return findNextNumber(pool, id, query.prefix);
    },
  });

  app.post('/databases/:id/numbered-codes', {
    schema: {
      tags,
      summary: 'Add numbered codes',
      params,
      body: numberedCodesSchema,
      response: { 200: addedCodesSchema },
    },
    handler: ({ user, params: { id }, body }) => addNumberedCodes(pool, user.orgId, id, body),
  });

  app.get('/databases/:id/labels', {
    schema: {
      tags,
      summary: "Draw labels for a database's values",
      params,
      querystring: labelQuerySchema,
      response: { 200: labelsReplySchema },
    },
    async handler({ user, params: { id }, query }) {
      const database = found(await findDatabase(pool, user.orgId, id), 'database');
      return makeLabels(pool, database, query);
    },
  });
}
