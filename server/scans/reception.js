import { SECOND_MS } from '@scanstead/core/days.js';
import { MAX_SCANS_PER_REQUEST } from '@scanstead/core/limits.js';
import fastq from 'fastq';
import { gatherWhileBusy } from './gatherWhileBusy.js';
import { receiveScans } from './receiveScans.js';

const SMALLEST_BACKLOG = 20;
const BACKLOGS_AT_ONCE = { whileQuiet: 3, besideScanning: 1 };
const QUIET_AFTER_MS = 5 * SECOND_MS;

/**
 * Says when posted scans get their turn, so that whoever stands at a gate waits least. Single scans of
 * one organisation that arrive together share a transaction, and backlogs make room for them.
 *
 * @returns `({ user, organisation }, items) => reply`
 */
export function createReception({ pool, now }) {
  const backlogs = fastq.promise((receive) => receive(), BACKLOGS_AT_ONCE.whileQuiet);
  const gather = gatherWhileBusy(receiveTogether, MAX_SCANS_PER_REQUEST);
  let quietFrom = 0;

  async function receiveTogether(posts) {
    const { scans, usage } = await receiveScans(pool, posts.at(-1).organisation, posts, now());
    return scans.map((scan) => ({ scans: [scan], usage }));
  }

  return ({ user, organisation }, items) => {
    const isBacklog = items.length >= SMALLEST_BACKLOG && items.every((item) => item?.offline);
    if (!isBacklog) quietFrom = performance.now() + QUIET_AFTER_MS;
    const isQuiet = performance.now() >= quietFrom;
    backlogs.concurrency = isQuiet ? BACKLOGS_AT_ONCE.whileQuiet : BACKLOGS_AT_ONCE.besideScanning;

    const posts = items.map((item) => ({ user, organisation, item }));
    if (posts.length === 1) return gather(organisation.id, posts[0]);
    const receive = () => receiveScans(pool, organisation, posts, now());
    return isBacklog ? backlogs.push(receive) : receive();
  };
}
