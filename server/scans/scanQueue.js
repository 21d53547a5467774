import { API_TIMEOUT_MS, MAX_SCANS_PER_REQUEST } from '@scanstead/core/common/limits.js';
import { createFairQueue } from './fairQueue.js';
import { gatherWhileBusy } from './gatherWhileBusy.js';
import { postedValue, splitByValueLength } from './postedValues.js';
import { LockIsHeld, takeLocks, takeLocksIfFree } from './queries.js';
import { receiveScans } from './receiveScans.js';

const SMALLEST_BACKLOG = 20;
const BACKLOGS_AT_ONCE = { inAll: 3, perOrganisation: 2 };

/**
 * Queues posted scans, so that whoever stands at a gate waits least.
 * - A backlog is many scans that nobody waits for. Only a few are taken in at once.
 * - An organisation's single scans that arrive together share a transaction. With one each, a busy
 *   event gets less than half as many scans through.
 * - That shared transaction never waits for a lock. If one is held, each value is taken in by itself,
 *   so only the locked one waits, and all its retries use one connection.
 *
 * @returns `({ user, organisation }, items) => { scans, usage }`
 */
export function createScanQueue({ pool, now }) {
  const backlogQueue = createFairQueue(BACKLOGS_AT_ONCE);
  const gatherByOrganisation = gatherWhileBusy(
    (posts) => receiveTogether(posts, takeLocksIfFree),
    MAX_SCANS_PER_REQUEST,
  );
  const gatherByValue = gatherWhileBusy(
    (posts) => receiveTogether(posts, takeLocks),
    MAX_SCANS_PER_REQUEST,
    API_TIMEOUT_MS,
  );

  async function receiveTogether(posts, lock) {
    const { organisation } = posts.at(-1);
    const receivedAt = now();
    const { scans, usage } = await inParts(posts, (part) =>
      receiveScans(pool, organisation, part, receivedAt, lock),
    );
    return scans.map((scan) => ({ scans: [scan], usage }));
  }

  async function receiveSingle(post) {
    const orgId = post.organisation.id;
    try {
      return await gatherByOrganisation(orgId, post);
    } catch (error) {
      if (!(error instanceof LockIsHeld)) throw error;
      return gatherByValue(`${orgId} ${postedValue(post.item)}`, post);
    }
  }

  return ({ user, organisation }, items) => {
    const posts = items.map((item) => ({ user, organisation, item }));
    if (posts.length === 1) return receiveSingle(posts[0]);
    const receivedAt = now();
    const receive = (part) => receiveScans(pool, organisation, part, receivedAt);
    const receiveInTurn = (part) => backlogQueue(organisation.id, () => receive(part));
    return inParts(posts, isBacklog(items) ? receiveInTurn : receive);
  };
}

async function inParts(posts, receive) {
  const replies = [];
  for (const part of splitByValueLength(posts)) replies.push(await receive(part));
  return { scans: replies.flatMap(({ scans }) => scans), usage: replies.at(-1).usage };
}

function isBacklog(items) {
  return items.length >= SMALLEST_BACKLOG && items.every((item) => item?.shown || item?.offline);
}
