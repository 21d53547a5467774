export const DELIVERY_TASK = 'deliverPostback';

/** Gives each row of `due` its one job. The flag lets a server pass over a busy organisation. */
const SCHEDULE_DUE = `graphile_worker.add_jobs(array(
  select json_populate_record(null::graphile_worker.job_spec, json_build_object(
    'identifier', '${DELIVERY_TASK}', 'job_key', id, 'run_at', next_at, 'flags', array[org_id],
    'payload', json_build_object('id', id, 'orgId', org_id)))
  from due))`;

/** Each is `{ service, event }` with a `scanId` or a `runId`, and perhaps a `waitMs`. */
export async function queuePostbacks(db, postbacks) {
  const rows = postbacks
    .filter(({ service }) => service.postbackUrl)
    .map(({ service, ...postback }) => ({
      orgId: service.orgId,
      serviceId: service.id,
      url: service.postbackUrl,
      waitMs: 0,
      ...postback,
    }));
  if (rows.length === 0) return;
  await db.query({
    name: 'queue-postbacks',
    text: `with due as (
             insert into postbacks (org_id, service_id, scan_id, run_id, event, url, next_at)
             select "orgId", "serviceId", "scanId", "runId", event, url,
                    now() + "waitMs" * interval '1 millisecond'
             from json_to_recordset($1) as given("orgId" uuid, "serviceId" uuid, "scanId" uuid,
                                                 "runId" uuid, event text, url text, "waitMs" int)
             returning id, org_id, next_at
           ) select count(*) from ${SCHEDULE_DUE}`,
    values: [JSON.stringify(rows)],
  });
}

/** Sends off the postbacks that are waiting for these scans' answers, and returns their scans' ids. */
export async function releasePostbacks(db, orgId, scanIds) {
  if (scanIds.length === 0) return [];
  const { rows } = await db.query(
    `update postbacks set next_at = now()
     where org_id = $1 and scan_id = any($2) and tries = 0 and next_at > clock_timestamp()
     returning id, scan_id as "scanId"`,
    [orgId, scanIds],
  );
  await schedulePostbacks(db, rows);
  return rows.map(({ scanId }) => scanId);
}

/** Sets the jobs of these postbacks to their `nextAt`. */
export async function schedulePostbacks(db, postbacks) {
  if (postbacks.length === 0) return;
  await db.query(
    `with due as (select id, org_id, next_at from postbacks where id = any($1))
     select count(*) from ${SCHEDULE_DUE}`,
    [postbacks.map(({ id }) => id)],
  );
}
