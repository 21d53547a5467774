import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import {
  newReportLinkSchema,
  reportLinkInputSchema,
  reportLinkSchema,
  reportLinksSchema,
} from '@scanstead/core/schemas/reportLink.js';
import { z } from 'zod';
import { ANYONE, requirePerson } from '../auth/authenticate.js';
import { found } from '../errors.js';
import { createLink, sendLinkedTable } from './links.js';
import { deleteLink, listLinks } from './queries.js';

const tags = ['Reports'];

export async function reportLinkRoutes(app, parts) {
  const { pool } = parts;

  app.get('/report-links', {
    schema: {
      tags,
      summary: 'List the links to report tables',
      response: { 200: reportLinksSchema },
    },
    handler: async ({ user }) => ({ links: await listLinks(pool, user.orgId) }),
  });

  // Not with the API key: a link made with a stolen key would outlive the key's replacement.
  app.post('/report-links', {
    preHandler: requirePerson,
    schema: {
      tags,
      summary: 'Make a read-only link to one report table',
      body: reportLinkInputSchema,
      response: { 200: newReportLinkSchema },
    },
    handler: (request) => createLink(parts, request),
  });

  app.delete('/report-links/:id', {
    schema: {
      tags,
      summary: 'Revoke a link',
      params: idParamsSchema,
      response: { 200: reportLinkSchema },
    },
    handler: async ({ user, params }) =>
      found(await deleteLink(pool, user.orgId, params.id), 'link'),
  });

  app.get('/linked-reports/:secret/table.csv', {
    config: ANYONE,
    schema: {
      tags,
      summary: 'Read a report table through its link',
      params: z.object({ secret: z.string() }),
      produces: ['text/csv'],
      response: { 200: z.string() },
    },
    handler: (request, reply) => sendLinkedTable(parts, request, reply),
  });
}
