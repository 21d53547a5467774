const MOST_PHONES = 100;

/** Counts of scans by day, service and result. Each of `days` is `{ day, from, to }`. */
export async function countScans(db, serviceIds, days) {
  const { rows } = await db.query(
    `select span.day, service.id as "serviceId", counts.*
     from unnest($1::uuid[]) as service(id),
          unnest($2::text[], $3::timestamptz[], $4::timestamptz[]) as span(day, starts, ends),
          lateral (
            select result, count(*) as scans,
                   count(*) filter (where conflict) as conflicts,
                   count(*) filter (where over_limit) as "overLimit"
            from scans
            where service_id = service.id and scanned_at >= span.starts and scanned_at < span.ends
            group by result
          ) as counts`,
    [
      serviceIds,
      days.map(({ day }) => day),
      days.map(({ from }) => from),
      days.map(({ to }) => to),
    ],
  );
  return rows;
}

export async function listPhones(db, orgId) {
  const { rows } = await db.query(
    `select d.id as "deviceId", u.username, d.station, d.unsent, d.synced_at as "syncedAt"
     from devices d join users u on u.id = d.user_id
     where d.org_id = $1 order by d.synced_at desc limit ${MOST_PHONES}`,
    [orgId],
  );
  return rows;
}
