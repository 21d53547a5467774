/** Where each download stands, by the id of its database or service. */
export async function loadFeeds(db) {
  const rows = await db.getAllAsync('select id, body from feeds');
  return Object.fromEntries(rows.map(({ id, body }) => [id, JSON.parse(body)]));
}

export async function saveFeed(db, id, feed) {
  await db.runAsync(
    'insert into feeds (id, body) values (?, ?) on conflict (id) do update set body = excluded.body',
    [id, JSON.stringify(feed)],
  );
}

/** Deletes the other feeds together with all that they downloaded. */
export async function keepOnlyFeeds(db, ids) {
  await db.runAsync('delete from feeds where id not in (select value from json_each(?))', [
    JSON.stringify(ids),
  ]);
}
