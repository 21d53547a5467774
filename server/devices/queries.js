import { isAdmin } from '@scanstead/core/common/roles.js';
import sql, { raw } from 'sql-template-tag';
import { ONE_BY_ONE } from '../db/columns.js';
import { SCAN_COLUMNS } from '../scans/columns.js';
import { readScanPage } from '../scans/scanFeed.js';

export async function saveDevice(db, user, checkIn, now) {
  const { deviceId, station, appVersion, unsent, waiting } = checkIn;
  await db.query(sql`
    insert into devices (org_id, id, user_id, station, app_version, unsent, waiting, synced_at)
    values (${user.orgId}, ${deviceId}, ${user.id}, ${station}, ${appVersion}, ${unsent},
            ${JSON.stringify(waiting)}, ${now})
    on conflict (org_id, id) do update
    set (user_id, station, app_version, unsent, waiting, synced_at)
      = (excluded.user_id, excluded.station, excluded.app_version, excluded.unsent,
         excluded.waiting, excluded.synced_at)`);
}

/**
 * One page of the scans that a device made and that have changed since they were stored. Of colleagues'
 * scans an operator gets only the erased ones, which must leave the phone whoever is signed in.
 */
export function readRevisedScans(db, user, query) {
  const feedId = `revised ${user.id} ${user.role}`;
  return readScanPage(
    db,
    feedId,
    query,
    ({ isInPass, limit }) => sql`
      select ${raw(SCAN_COLUMNS)}, s.changed_in as "changedIn" from scans s
      where s.org_id = ${user.orgId} and s.device_id = ${query.deviceId} and s.revised
        and (${isAdmin(user)} or s.user_id = ${user.id} or s.erased) and ${isInPass}
      order by s.changed_in, s.id limit ${limit}`,
  );
}

export async function findStoredWork(db, orgId, ids) {
  const scanColumns = sql`offline, answered_at as "answeredAt", recorded_anyway as "recordedAnyway",
                          voided is not null as voided, conflict, erased`;
  return {
    scans: await findWithPictures(db, orgId, ids, sql`scans`, scanColumns),
    runs: await findWithPictures(db, orgId, ids, sql`runs`, sql`closed_at as "closedAt"`),
  };
}

async function findWithPictures(db, orgId, ids, table, columns) {
  const { rows } = await db.query(sql`
    select work.id, ${columns},
           array(select question_id from media
                 where org_id = work.org_id and owner_id = work.id) as pictures
    from unnest(${ids}::uuid[]) as asked(id),
      lateral (select * from ${table}
               where org_id = ${orgId} and id = asked.id ${raw(ONE_BY_ONE)}) as work`);
  return rows;
}

export async function isOrganisationDeleted(db, id) {
  const { rowCount } = await db.query(
    sql`select from deleted_organisations where id_hash = md5(${id})`,
  );
  return rowCount > 0;
}
