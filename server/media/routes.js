import multipart from '@fastify/multipart';
import { MAX_MEDIA_BYTES, MAX_NAME_LENGTH } from '@scanstead/core/limits.js';
import { mayActFor } from '@scanstead/core/roles.js';
import { mediaFieldsSchema, mediaParamsSchema } from '@scanstead/core/schemas/media.js';
import { z } from 'zod';
import { ANYONE, MEMBERS } from '../auth/authenticate.js';
import { found, notFound, Refusal } from '../errors.js';
import { findMedia } from './queries.js';
import { readUpload } from './readUpload.js';
import { receiveMedia } from './receiveMedia.js';

const tags = ['Media'];
const picture = { params: mediaParamsSchema, produces: ['image/*'], response: { 200: z.file() } };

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
      rawBody: z
        .object({ ...mediaFieldsSchema.shape, file: z.file() })
        .partial({ scanId: true, runId: true }),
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

function sendPicture(reply, { contentType, bytes }) {
  return reply
    .type(contentType)
    .header('cache-control', 'private, no-cache')
    .header('cross-origin-resource-policy', 'cross-origin')
    .send(bytes);
}
