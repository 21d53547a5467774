import { MAX_IMPORT_BYTES } from '@scanstead/core/limits.js';
import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { importPreviewSchema, importReplySchema } from '@scanstead/core/schemas/import.js';
import { z } from 'zod';
import { Refusal } from '../errors.js';
import { importFile } from './importFile.js';

export async function importRoutes(app, { pool }) {
  // Systems disagree on a CSV file's type: Windows calls it an Excel file.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);
  app.addContentTypeParser(['multipart/form-data', 'application/json'], async () => {
    throw new Refusal(415, 'bad_request', "Send the file's own bytes, as text/csv.");
  });

  app.post('/databases/:id/import', {
    bodyLimit: MAX_IMPORT_BYTES,
    schema: {
      tags: ['Databases'],
      summary: 'Merge a CSV file into a database',
      params: idParamsSchema,
      querystring: z.object({
        preview: z.stringbool().default(false).describe('Say what would happen, storing nothing.'),
      }),
      consumes: ['text/csv'],
      rawBody: z.string().meta({ examples: ['value,response,status\nA100,Ada Lovelace,valid'] }),
      response: { 200: z.union([importReplySchema, importPreviewSchema]) },
    },
    handler({ user, params, query, body }) {
      const target = { orgId: user.orgId, databaseId: params.id, isPreview: query.preview };
      return importFile(pool, target, body);
    },
  });
}
