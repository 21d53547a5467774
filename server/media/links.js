import { createHmac, timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '@scanstead/core/common/days.js';
import { listQuestionsWithMedia } from './queries.js';

const PASS = /^([0-9a-f-]{36})\.(\d{1,15})\.([\w-]{43})$/;

/** Makes and checks the links that open one picture for an hour without a token. */
export function createMediaLinks({ key, publicUrl = '', now }) {
  const base = publicUrl.replace(/\/$/, '');
  const hmacOf = (...facts) =>
    createHmac('sha256', key).update(facts.join(' ')).digest('base64url');

  return {
    sign(orgId, ownerId, questionId) {
      const expires = now().getTime() + HOUR_MS;
      const signature = hmacOf(orgId, ownerId, questionId, expires);
      return `${base}/media-links/${ownerId}/${questionId}?pass=${orgId}.${expires}.${signature}`;
    },

    /** The organisation whose picture this pass opens, or null when it is wrong or too old. */
    organisationOf(pass, { ownerId, questionId }) {
      const [, orgId, expires, signature] = PASS.exec(pass) ?? [];
      if (!orgId || Number(expires) < now().getTime()) return null;
      const expected = hmacOf(orgId, ownerId, questionId, expires);
      return timingSafeEqual(Buffer.from(signature), Buffer.from(expected)) ? orgId : null;
    },
  };
}

/** The pictures that have arrived for a scan or a run. */
export async function listMediaLinks({ pool, mediaLinks }, orgId, ownerId) {
  const questionIds = await listQuestionsWithMedia(pool, orgId, ownerId);
  return questionIds.map((questionId) => ({
    questionId,
    url: mediaLinks.sign(orgId, ownerId, questionId),
  }));
}
