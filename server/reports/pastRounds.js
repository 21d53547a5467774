import sql from 'sql-template-tag';

const SCHEDULE = ['firstRoundAt', 'roundMinutes', 'rounds', 'days'];

/** Keeps a patrol's schedule when it is changed, so that the rounds walked under it stay as they were. */
export async function keepPastRounds(db, before, after, now) {
  const hasChanged = SCHEDULE.some((name) => before.settings[name] !== after.settings[name]);
  if (before.use !== 'patrols' || !hasChanged) return;
  await db.query(sql`
    insert into past_schedules (service_id, replaced_at, settings)
    values (${before.id}, ${now}, ${before.settings})`);
}

/** Each `{ settings, replacedAt }` that the service has had, oldest first. */
export async function listPastSchedules(db, service) {
  const { rows } = await db.query(sql`
    select settings, replaced_at as "replacedAt" from past_schedules
    where service_id = ${service.id} order by replaced_at`);
  return rows;
}
