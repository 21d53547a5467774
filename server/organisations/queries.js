import { monthStartOf } from '@scanstead/core/intake/quota.js';

export async function insertOrganisation(db, name, timeZone) {
  const { rows } = await db.query(
    'insert into organisations (name, time_zone) values ($1, $2) returning id',
    [name, timeZone],
  );
  return rows[0].id;
}

export async function findOrganisation(db, id, now) {
  const monthStart = monthStartOf(now);
  const { rows } = await db.query(
    'select id, name, plan, time_zone as "timeZone", brand from organisations where id = $1',
    [id],
  );
  return { ...rows[0], monthStart, scansThisMonth: await countUsage(db, id, monthStart) };
}

export async function updatePlan(db, id, plan) {
  await db.query('update organisations set plan = $2 where id = $1', [id, plan]);
}

export async function countUsage(db, orgId, monthStart) {
  const { rows } = await db.query({
    name: 'count-usage',
    text: `select coalesce(sum(scans), 0) as scans from monthly_usage
           where org_id = $1 and month_start = $2`,
    values: [orgId, monthStart],
  });
  return rows[0].scans;
}

const USAGE_SLOTS = 256;

export async function addUsage(db, orgId, monthStart, scans) {
  if (scans === 0) return;
  await db.query({
    name: 'add-usage',
    text: `insert into monthly_usage (org_id, month_start, slot, scans)
           values ($1, $2, pg_backend_pid() % ${USAGE_SLOTS}, $3)
           on conflict (org_id, month_start, slot)
           do update set scans = monthly_usage.scans + excluded.scans`,
    values: [orgId, monthStart, scans],
  });
}

/** Changes only the fields that are given. A `brand` of null removes the brand. */
export async function updateOrganisation(db, id, { name, timeZone, brand }) {
  await db.query(
    `update organisations
     set name = coalesce($2, name), time_zone = coalesce($3, time_zone),
         brand = case when $4 then $5::jsonb else brand end
     where id = $1`,
    [id, name, timeZone, brand !== undefined, brand],
  );
}

/** Everything that the organisation holds goes with it, by foreign keys and triggers. */
export async function deleteOrganisation(db, id) {
  await db.query('delete from organisations where id = $1', [id]);
}
