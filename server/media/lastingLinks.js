import { ownAddress } from '../site/ownAddress.js';

export const picturePagePath = (ownerId, questionId) =>
  `/console/pictures/${encodeURIComponent(ownerId)}/${encodeURIComponent(questionId)}`;

/**
 * Makes `linkTo(ownerId, questionId)` for the pictures in a download. Its links never expire, and
 * open only for someone who is signed in.
 *
 * CSV gets the API's address, which takes a script's key and sends a browser on to the console.
 * XLSX gets the console's at once, because Excel tries a link itself before it starts a browser.
 */
export function lastingLinks(config, request, format) {
  const base = ownAddress(config, request);
  return function linkTo(ownerId, questionId) {
    if (format === 'xlsx') return base + picturePagePath(ownerId, questionId);
    return `${base}/media/${ownerId}/${encodeURIComponent(questionId)}`;
  };
}
