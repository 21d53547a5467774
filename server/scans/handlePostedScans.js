import { ONLINE_ANSWER_NEEDED } from '@scanstead/core/intake/refusals.js';
import { askInRounds } from '@scanstead/core/verdict/onlineUrl.js';
import { askCustomer } from './askCustomer.js';
import { loadIncomingScans, parsePost } from './incomingScans.js';

/**
 * Answers `POST /scans`. `items` are the scans as posted, not yet parsed, and `receive` is from
 * `createScanQueue`.
 *
 * A phone makes the online check before it posts, but a script does not. Its scan is then checked here,
 * outside the queue and the transaction so that it holds up nobody else, and received again.
 */
export async function handlePostedScans(parts, receive, sender, items) {
  const reply = await receive(sender, items);
  const needsAnswer = ({ error }) => error === ONLINE_ANSWER_NEEDED;
  const waiting = items.filter((item, index) => needsAnswer(reply.scans[index]));
  if (waiting.length === 0) return reply;

  const { scans, usage } = await receive(sender, await withOnlineChecks(parts, sender, waiting));
  return { scans: reply.scans.map((first) => (needsAnswer(first) ? scans.shift() : first)), usage };
}

async function withOnlineChecks(parts, { user }, items) {
  const posts = items.map((item) => parsePost({ user, item }));
  const incomingScans = await loadIncomingScans(parts.pool, user.orgId, posts, parts.now());
  const services = new Map(incomingScans.map(({ service }) => [service.id, service]));
  const uploads = incomingScans.map(({ upload }) => upload);
  const checks = await askInRounds(uploads, (upload) =>
    askCustomer(parts, services.get(upload.serviceId), upload),
  );
  return items.map((item, index) => ({ ...item, ...checks.get(uploads[index].id) }));
}
