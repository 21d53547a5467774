import sql from 'sql-template-tag';

const MOST_PHONES = 100;

/** Counts of scans by day, service and result. Each of `days` is `{ day, from, to }`. */
export async function countScans(db, serviceIds, days) {
  const { rows } = await db.query(sql`
    select span.day, service.id as "serviceId", counts.*
    from unnest(${serviceIds}::uuid[]) as service(id),
         unnest(${days.map(({ day }) => day)}::text[],
                ${days.map(({ from }) => from)}::timestamptz[],
                ${days.map(({ to }) => to)}::timestamptz[]) as span(day, starts, ends),
         lateral (
           select result, count(*) as scans,
                  count(*) filter (where conflict) as conflicts,
                  count(*) filter (where unchecked) as unchecked,
                  count(*) filter (where over_limit) as "overLimit"
           from scans
           where service_id = service.id and scanned_at >= span.starts and scanned_at < span.ends
           group by result
         ) as counts`);
  return rows;
}

/** The phones that still have scans to send come first, so that the limit never hides one. */
export async function listPhones(db, orgId) {
  const { rows } = await db.query(sql`
    select d.id as "deviceId", u.username, d.station, d.app_version as "appVersion",
           d.unsent + others.unsent as unsent, others.waiting, d.synced_at as "syncedAt"
    from devices d join users u on u.id = d.user_id,
      lateral (
        select coalesce(sum(given.unsent), 0) as unsent,
               coalesce(jsonb_agg(jsonb_build_object('username', username, 'unsent', given.unsent)),
                        '[]') as waiting
        from jsonb_to_recordset(d.waiting) as given("userId" uuid, unsent integer)
        join users author on author.id = given."userId" and author.org_id = d.org_id
      ) as others
    where d.org_id = ${orgId}
    order by d.unsent + others.unsent > 0 desc, d.synced_at desc limit ${MOST_PHONES}`);
  return rows;
}
