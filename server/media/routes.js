import multipart from '@fastify/multipart';
import { MAX_MEDIA_BYTES, MAX_NAME_LENGTH } from '@scanstead/core/common/limits.js';
import { mayActFor } from '@scanstead/core/common/roles.js';
import { idSchema } from '@scanstead/core/schemas/common.js';
import { mediaFieldsSchema, mediaParamsSchema } from '@scanstead/core/schemas/media.js';
import { z } from 'zod';
import { ANYONE, MEMBERS } from '../auth/authenticate.js';
import { found, notFound, Refusal } from '../errors.js';
import { picturePagePath } from './lastingLinks.js';
import { findMedia } from './queries.js';
import { readUpload } from './readUpload.js';
import { receiveMedia } from './receiveMedia.js';

const tags = ['Media'];
const picture = { params: mediaParamsSchema, produces: ['image/*'], response: { 200: z.file() } };
/** It offers no list and no null, because generated clients put those into a form as JSON. */
const uploadSchema = z.object({
  scanId: idSchema.optional().describe('Send this or runId. Repeat the field for several scans.'),
  runId: idSchema.optional(),
  questionId: mediaFieldsSchema.shape.questionId,
  file: z.file(),
});

export async function mediaRoutes(app, { pool, mediaLinks }) {
  await app.register(multipart, {
    limits: { files: 1, fileSize: MAX_MEDIA_BYTES, fieldSize: MAX_NAME_LENGTH },
  });

  app.post('/media', {
    config: MEMBERS,
    schema: {
      tags,
      summary: 'Add a photo or signature to stored scans or to a run',
      consumes: ['multipart/form-data'],
      rawBody: uploadSchema,
      response: { 200: z.object({ url: z.string().describe('Read it with a token or the key.') }) },
    },
    async handler(request) {
      const upload = await readUpload(request);
      await receiveMedia(pool, request.user, upload);
      return { url: `/media/${upload.runId ?? upload.scanId[0]}/${upload.questionId}` };
    },
  });

  app.get('/media/:ownerId/:questionId', {
    config: MEMBERS,
    schema: { tags, summary: 'Read a picture as an admin or its author', ...picture },
    errorHandler: sendBrowserToConsole,
    async handler({ user, params }, reply) {
      const media = await findMedia(pool, user.orgId, params);
      if (!media || !mayActFor(user, media.authorId)) throw notFound('picture');
      return sendPicture(reply, media);
    },
  });

  app.get('/media-links/:ownerId/:questionId', {
    config: ANYONE,
    schema: {
      tags,
      summary: 'Read a picture through a signed link',
      querystring: z.object({ pass: z.string().default('') }),
      ...picture,
    },
    async handler({ params, query }, reply) {
      const orgId = mediaLinks.organisationOf(query.pass, params);
      if (!orgId) throw new Refusal(403, 'bad_link', 'This link has expired or is incomplete.');
      return sendPicture(reply, found(await findMedia(pool, orgId, params), 'picture'));
    },
  });
}

/** A click on an export's link brings no token. The console has one, or asks for a sign-in. */
function sendBrowserToConsole(error, { headers, params }, reply) {
  const isClick = !headers.authorization && headers.accept?.includes('text/html');
  if (!isClick) throw error;
  return reply.redirect(picturePagePath(params.ownerId, params.questionId), 302);
}

function sendPicture(reply, { contentType, bytes }) {
  return reply
    .type(contentType)
    .header('cache-control', 'private, no-cache')
    .header('cross-origin-resource-policy', 'cross-origin')
    .send(bytes);
}
