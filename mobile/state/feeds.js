/* Each of these changes the feeds in SQLite first, and then their copy in `status.feeds`. */

import { deleteFeeds, loadFeeds, writeFeed, writeFeedsOutdated } from '../storage/feeds.js';

export async function saveFeed({ db, status }, id, feed) {
  await writeFeed(db, id, feed);
  status.setState(({ feeds }) => ({ feeds: { ...feeds, [id]: feed } }));
  return feed;
}

/** Has the next sync read these feeds again, or all of them. */
export async function markOutdated({ db, status }, ids = Object.keys(status.getState().feeds)) {
  if (!ids.some((id) => status.getState().feeds[id]?.isCurrent)) return;
  await writeFeedsOutdated(db, ids);
  status.setState({ feeds: await loadFeeds(db) });
}

/** Deletes the downloaded rows and other phones' scans, but for those of the feeds in `keptIds`. */
export async function dropDownloads({ db, status }, keptIds = new Set()) {
  const { feeds } = status.getState();
  const ids = Object.keys(feeds).filter((id) => !keptIds.has(id) && !feeds[id].isPermanent);
  if (ids.length === 0) return;
  await deleteFeeds(db, ids);
  status.setState({ feeds: await loadFeeds(db) });
}
