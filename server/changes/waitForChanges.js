import { endsWait } from '@scanstead/core/intake/changes.js';
import { z } from 'zod';
import { openFeed } from '../db/feedCursors.js';
import { snapshotSchema } from '../db/snapshots.js';
import { loadFollowed } from './followed.js';
import { findChanges } from './queries.js';

const positionSchema = z.object({ seen: snapshotSchema });

/**
 * What has changed for a phone since its cursor. If nothing has, waits until something does or `signal`
 * aborts, and holds no connection to PostgreSQL meanwhile.
 */
export async function waitForChanges({ pool, watcher }, caller, query, signal) {
  const followed = await loadFollowed(pool, caller, query);
  if (query.wait === 0) return readChanges(pool, followed, query.cursor);

  while (true) {
    // Listening starts before reading, so that no change can fall between the two.
    const mayHaveChanged = watcher.nextChange(followed.awaitedTopics, signal);
    const changes = await readChanges(pool, followed, query.cursor);
    if (endsWait(changes, followed.openService) || !(await mayHaveChanged)) return changes;
  }
}

async function readChanges(db, followed, cursor) {
  const { position, snapshot, cursorAt, restarted } = await openFeed(
    db,
    'changes',
    cursor,
    positionSchema,
  );
  const changed = await findChanges(db, followed, position?.seen ?? snapshot);
  const hasChanged = (topic) => changed.topics.includes(topic);
  const hasScans = (serviceId) => changed.serviceIds.includes(serviceId);

  return {
    cursor: cursorAt({ seen: snapshot }),
    fromStart: !position,
    restarted,
    account: followed.accountTopics.some(hasChanged) || followed.countedServiceIds.some(hasScans),
    ownScans: changed.ownScans,
    serviceIds: followed.serviceIds.filter(hasScans),
    databaseIds: followed.databases.filter(({ topic }) => hasChanged(topic)).map(({ id }) => id),
  };
}
