import { MAX_IMPORT_BYTES } from '@scanstead/core/common/limits.js';
import { idParamsSchema } from '@scanstead/core/schemas/common.js';
import { TABLE_MEDIA_TYPES } from '@scanstead/core/schemas/export.js';
import {
  importPreviewSchema,
  importQuerySchema,
  importReplySchema,
} from '@scanstead/core/schemas/import.js';
import { z } from 'zod';
import { Refusal } from '../errors.js';
import { importFile } from './importFile.js';
import { openFile } from './openFile.js';
import { previewFile } from './previewFile.js';

export async function importRoutes(app, { pool }) {
  // Systems disagree on a file's type: Windows calls a CSV file an Excel file.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);
  app.addContentTypeParser(['multipart/form-data', 'application/json'], async () => {
    throw new Refusal(415, 'bad_request', "Send the file's own bytes, as text/csv or as XLSX.");
  });

  app.post('/databases/:id/import', {
    bodyLimit: MAX_IMPORT_BYTES,
    schema: {
      tags: ['Databases'],
      summary: 'Merge a CSV or XLSX file into a database',
      params: idParamsSchema,
      querystring: importQuerySchema,
      consumes: Object.values(TABLE_MEDIA_TYPES),
      rawBody: z.string().meta({ examples: ['value,response,status\nA100,Ada Lovelace,valid'] }),
      response: { 200: z.union([importPreviewSchema, importReplySchema]) },
    },
    async handler({ organisation, params, query, body = Buffer.alloc(0) }) {
      const wanted = { organisation, databaseId: params.id, given: givenMapping(query) };
      const file = await openFile(pool, wanted, body);
      return query.preview ? previewFile(pool, file) : importFile(pool, file, query.missing);
    },
  });
}

function givenMapping({ mapping, valueColumn, statusColumn }) {
  const given = { ...mapping };
  if (valueColumn) given.valueColumn = valueColumn;
  if (statusColumn !== undefined) given.statusColumn = statusColumn || null;
  if (statusColumn === '') given.ignoresStatuses = true;
  return given;
}
