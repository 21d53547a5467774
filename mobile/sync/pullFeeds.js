import { historyScope } from '@scanstead/core/history.js';
import { MAX_FEED_PAGE } from '@scanstead/core/limits.js';
import { valuesPageSchema } from '@scanstead/core/schemas/database.js';
import { acceptedScansPageSchema } from '@scanstead/core/schemas/scan.js';
import { correctedNow } from '../state/clock.js';
import { storageChanged } from '../state/storageChanged.js';
import { applyAcceptedScans, deleteAcceptedScansBefore } from '../storage/earlierUses.js';
import { keepOnlyFeeds, loadFeeds, saveFeed } from '../storage/feeds.js';
import { applyValues, deleteValuesBefore } from '../storage/listRows.js';
import { pushWork } from './push.js';

const VALUES = {
  path: (id) => `/databases/${id}/values`,
  schema: valuesPageSchema,
  rowsOf: (page) => page.values,
  apply: applyValues,
  deleteBefore: deleteValuesBefore,
};

const ACCEPTED_SCANS = {
  path: (id) => `/services/${id}/accepted-scans`,
  schema: acceptedScansPageSchema,
  rowsOf: (page) => page.scans,
  apply: applyAcceptedScans,
  deleteBefore: deleteAcceptedScansBefore,
};

const NOT_STARTED = { generation: 0, complete: false, loading: true, loaded: 0 };

/** What a service needs on the phone. Others' scans come first, so a complete list implies them. */
export function feedsOf(service) {
  const feeds = [];
  if (historyScope(service) !== 'none') feeds.push({ id: service.id, kind: ACCEPTED_SCANS });
  if (service.databaseId) feeds.push({ id: service.databaseId, kind: VALUES });
  return feeds;
}

export function openServices({ account, openServiceId }) {
  return (account.getState().services ?? []).filter(({ id }) => id === openServiceId);
}

/** A service that is opened meanwhile goes first, and scans made meanwhile go up between pages. */
export async function pullFeeds(phone, user, services) {
  const finished = new Set();
  const nextFeed = () =>
    [...openServices(phone), ...services].flatMap(feedsOf).find(({ id }) => !finished.has(id));

  for (let feed = nextFeed(); feed; feed = nextFeed()) {
    const more = await pullPage(phone, feed.id, feed.kind).catch(skipIfTakenAway);
    if (more) await pushWork(phone, user);
    else finished.add(feed.id);
  }
}

/** The next full sync drops a service that was taken away just now. */
function skipIfTakenAway(error) {
  if (error.code !== 'not_found') throw error;
  return false;
}

export async function dropUnusedFeeds({ db, status }, services) {
  const usedIds = services.flatMap(feedsOf).map(({ id }) => id);
  if (Object.keys(status.getState().feeds).every((id) => usedIds.includes(id))) return;
  await keepOnlyFeeds(db, usedIds);
  status.setState({ feeds: await loadFeeds(db) });
}

/**
 * Stores one page and says whether there are more. The cursor is saved last, so a download that is
 * cut off repeats a page at most. A download from the start writes a new generation of rows, and the
 * old one stays in use until it has finished.
 */
async function pullPage(phone, id, kind) {
  const before = phone.status.getState().feeds[id] ?? (await record(phone, id, NOT_STARTED));
  const params = { cursor: before.cursor, limit: Math.ceil(MAX_FEED_PAGE * phone.pace) };
  const page = await phone.api.get(kind.path(id), { params, schema: kind.schema });
  const rows = kind.rowsOf(page);

  const fresh = { generation: before.generation + 1, loading: true, loaded: 0 };
  const { generation, loading, loaded } = page.fromStart ? fresh : before;
  if (page.fromStart) await record(phone, id, { ...before, ...fresh });
  if (rows.length > 0) await kind.apply(phone.db, id, generation, rows);
  if (loading && !page.more && generation > 1) await kind.deleteBefore(phone.db, id, generation);

  await record(phone, id, {
    cursor: page.cursor,
    generation,
    complete: before.complete || !page.more,
    loading: loading && page.more,
    loaded: loaded + rows.length,
    total: page.rowCount,
    refreshedAt: page.more ? before.refreshedAt : correctedNow(phone),
  });
  if (rows.length > 0) await storageChanged(phone);
  return page.more;
}

async function record({ db, status }, id, feed) {
  await saveFeed(db, id, feed);
  status.setState(({ feeds }) => ({ feeds: { ...feeds, [id]: feed } }));
  return feed;
}
