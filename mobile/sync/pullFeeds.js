import { MAX_FEED_PAGE } from '@scanstead/core/common/limits.js';
import { needsOthersScans } from '@scanstead/core/intake/changes.js';
import { rowsPageSchema } from '@scanstead/core/schemas/database.js';
import { revisedScansPageSchema } from '@scanstead/core/schemas/device.js';
import { acceptedScansPageSchema } from '@scanstead/core/schemas/scan.js';
import { saveFeed } from '../state/feeds.js';
import { storageChanged } from '../state/storageChanged.js';
import { applyRows, deleteRowsBefore } from '../storage/databaseRows.js';
import { applyAcceptedScans, deleteAcceptedScansBefore } from '../storage/earlierScans.js';
import { pushWork } from './push.js';
import { applyRevisedScans } from './revisedScans.js';

const ROWS = {
  path: (id) => `/databases/${id}/values`,
  schema: rowsPageSchema,
  rowsOf: (page) => page.values,
  apply: applyRows,
  deleteBefore: deleteRowsBefore,
};

const OTHERS_SCANS = {
  path: (id) => `/services/${id}/accepted-scans`,
  schema: acceptedScansPageSchema,
  rowsOf: (page) => page.scans,
  apply: applyAcceptedScans,
  deleteBefore: deleteAcceptedScansBefore,
};

const NOT_STARTED = { generation: 0, complete: false, loading: true, loaded: 0 };
/** These are whole scans, each many times the size of a row. */
const REVISED_SCANS_A_PAGE = 500;

/** What a service needs on the phone. Others' scans come first, so they are there once the database is. */
export function feedsOf(service) {
  const feeds = [];
  if (needsOthersScans(service)) feeds.push({ id: service.id, kind: OTHERS_SCANS });
  if (service.databaseId) feeds.push({ id: service.databaseId, kind: ROWS });
  return feeds;
}

/**
 * Reads the feeds that are not current. The open service goes first, also one that is opened meanwhile,
 * and scans made meanwhile go up between pages.
 */
export async function pullFeeds(phone, user, { includesClosedServices }) {
  const takenAway = new Set();

  function nextFeed() {
    const { feeds, openServiceId } = phone.status.getState();
    const services = phone.account.getState().services ?? [];
    const open = services.filter(({ id }) => id === openServiceId);
    const wanted = includesClosedServices || open.length === 0 ? [...open, ...services] : open;
    return wanted.flatMap(feedsOf).find(({ id }) => !feeds[id]?.isCurrent && !takenAway.has(id));
  }

  for (let feed = nextFeed(); feed; feed = nextFeed()) {
    try {
      await pullPage(phone, feed);
    } catch (error) {
      // The service was unassigned just now, which the server is about to report.
      if (error.code !== 'not_found') throw error;
      takenAway.add(feed.id);
    }
    await pushWork(phone, user);
  }
  await pullRevisedScans(phone, user);
}

/**
 * The cursor is saved last, so a download that is cut off repeats a page at most. A download from the
 * start writes a new generation of rows, and the old one stays in use until it has finished.
 */
async function pullPage(phone, { id, kind }) {
  const before = phone.status.getState().feeds[id] ?? (await saveFeed(phone, id, NOT_STARTED));
  const params = { cursor: before.cursor, limit: Math.ceil(MAX_FEED_PAGE * phone.pace) };
  const page = await phone.api.get(kind.path(id), { params, schema: kind.schema });
  const rows = kind.rowsOf(page);

  const fresh = { generation: before.generation + 1, loading: true, loaded: 0 };
  const { generation, loading, loaded } = page.fromStart ? fresh : before;
  if (page.fromStart) await saveFeed(phone, id, { ...before, ...fresh });
  if (rows.length > 0) await kind.apply(phone.db, id, generation, rows);
  if (loading && !page.more && generation > 1) await kind.deleteBefore(phone.db, id, generation);

  await saveFeed(phone, id, {
    ...positionAfter(before, page),
    generation,
    complete: before.complete || !page.more,
    loading: loading && page.more,
    loaded: loaded + rows.length,
    total: page.rowCount,
  });
  if (rows.length > 0 || loading) await storageChanged(phone);
}

/** This feed has the user's id. It downloads nothing that a sign-out must wipe, so it is permanent. */
async function pullRevisedScans(phone, user) {
  const { deviceId } = phone.preferences.getState();
  const limit = Math.ceil(REVISED_SCANS_A_PAGE * phone.pace);
  let feed = phone.status.getState().feeds[user.id] ?? {};

  while (!feed.isCurrent) {
    const page = await phone.api.get('/devices/revised-scans', {
      params: { deviceId, cursor: feed.cursor, limit },
      schema: revisedScansPageSchema,
    });
    if (page.scans.length > 0) {
      await applyRevisedScans(phone, page.scans);
      await storageChanged(phone);
    }
    feed = await saveFeed(phone, user.id, { ...positionAfter(feed, page), isPermanent: true });
  }
}

/** Further pages leave out what has changed since the first, so one more request follows the last. */
function positionAfter(feed, { cursor, more }) {
  return { cursor, more, isCurrent: !more && !feed.more };
}
