import { minutesAfter } from '@scanstead/core/common/days.js';
import sql from 'sql-template-tag';
import { Refusal } from '../errors.js';
import { hashSecret } from './secrets.js';

/* A throttle is `{ key, limit }`: at most `limit` tries with this key in a window, on all servers. */

const WINDOW_MINUTES = 15;

const hashOf = ({ key }) => hashSecret(JSON.stringify(key));

function tooManyTries() {
  const message = `Too many tries. Wait ${WINDOW_MINUTES} minutes and try again.`;
  return new Refusal(429, 'too_many_tries', message);
}

/** Refuses if any of them is used up. */
export async function checkThrottles(db, throttles, now) {
  const keys = throttles.map(hashOf);
  const limits = throttles.map(({ limit }) => limit);
  const { rowCount } = await db.query(sql`
    select from throttles
    join unnest(${keys}::bytea[], ${limits}::int[]) as given (key, most) using (key)
    where tries >= most and resets_at > ${now}`);
  if (rowCount > 0) throw tooManyTries();
}

/** Counts a try against each, and refuses at the first for which it is one too many. */
export async function countTry(db, throttles, now) {
  await db.query(sql`
    delete from throttles
    where key in (select key from throttles where resets_at <= ${now} for update skip locked)`);
  for (const throttle of throttles) {
    const { rows } = await db.query(sql`
      insert into throttles (key, tries, resets_at)
      values (${hashOf(throttle)}, 1, ${minutesAfter(now, WINDOW_MINUTES)})
      on conflict (key) do update set tries = throttles.tries + 1 returning tries`);
    if (rows[0].tries > throttle.limit) throw tooManyTries();
  }
}

export async function clearThrottles(db, throttles) {
  await db.query(sql`delete from throttles where key = any(${throttles.map(hashOf)})`);
}
