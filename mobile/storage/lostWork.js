const GIVEN = 'select value from json_each(?)';

export async function queueScansAgain(db, ids) {
  await db.runAsync(
    `update scans set sync_state = 'pending' where sync_state = 'synced' and id in (${GIVEN})`,
    [JSON.stringify(ids)],
  );
}

/** Queues those of the runs with these `ids` that are not in `stored`, or not yet closed there. */
export async function queueRunsAgain(db, ids, stored) {
  const closed = stored.filter(({ closedAt }) => closedAt);
  await db.runAsync(
    `update runs set sync_state = 'pending'
     where sync_state = 'synced' and id in (${GIVEN})
       and (id not in (${GIVEN}) or (not is_open and id not in (${GIVEN})))`,
    [ids, stored.map(({ id }) => id), closed.map(({ id }) => id)].map((list) =>
      JSON.stringify(list),
    ),
  );
}

/** Queues these owners' pictures that are still on the phone, but for the `pictures` of each `stored`. */
export async function queuePicturesAgain(db, ownerIds, stored) {
  const arrived = stored.flatMap(({ id, pictures }) => pictures.map((question) => [id, question]));
  await db.runAsync(
    `update media set sync_state = 'pending', sync_error = '', kept_until = null
     where on_phone and owner_id in (${GIVEN})
       and (owner_id, question_id) not in (select value ->> 0, value ->> 1 from json_each(?))`,
    [JSON.stringify(ownerIds), JSON.stringify(arrived)],
  );
}
