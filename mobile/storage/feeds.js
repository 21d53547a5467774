/** Where each download stands, by the id of its database or service. */
export async function loadFeeds(db) {
  const rows = await db.getAllAsync('select id, body from feeds');
  return Object.fromEntries(rows.map(({ id, body }) => [id, JSON.parse(body)]));
}

export async function writeFeed(db, id, feed) {
  await db.runAsync(
    'insert into feeds (id, body) values (?, ?) on conflict (id) do update set body = excluded.body',
    [id, JSON.stringify(feed)],
  );
}

export async function writeFeedsOutdated(db, ids) {
  await db.runAsync(
    `update feeds set body = json_remove(body, '$.isCurrent')
     where id in (select value from json_each(?))`,
    [JSON.stringify(ids)],
  );
}

/** Deletes the feeds together with all that they downloaded. */
export async function deleteFeeds(db, ids) {
  await db.runAsync('delete from feeds where id in (select value from json_each(?))', [
    JSON.stringify(ids),
  ]);
}
