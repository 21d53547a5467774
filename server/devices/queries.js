export async function saveDevice(db, user, { deviceId, station, unsent }, now) {
  await db.query(
    `insert into devices (org_id, id, user_id, station, unsent, synced_at)
     values ($1, $2, $3, $4, $5, $6)
     on conflict (org_id, id) do update
     set user_id = $3, station = $4, unsent = $5, synced_at = $6`,
    [user.orgId, deviceId, user.id, station, unsent, now],
  );
}
