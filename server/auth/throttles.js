import { minutesAfter } from '@scanstead/core/common/days.js';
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
  const { rowCount } = await db.query(
    `select from throttles join unnest($1::bytea[], $2::int[]) as given (key, most) using (key)
     where tries >= most and resets_at > $3`,
    [throttles.map(hashOf), throttles.map(({ limit }) => limit), now],
  );
  if (rowCount > 0) throw tooManyTries();
}

/** Counts a try against each, and refuses at the first for which it is one too many. */
export async function countTry(db, throttles, now) {
  await db.query(
    `delete from throttles
     where key in (select key from throttles where resets_at <= $1 for update skip locked)`,
    [now],
  );
  for (const throttle of throttles) {
    const { rows } = await db.query(
      `insert into throttles (key, tries, resets_at) values ($1, 1, $2)
       on conflict (key) do update set tries = throttles.tries + 1 returning tries`,
      [hashOf(throttle), minutesAfter(now, WINDOW_MINUTES)],
    );
    if (rows[0].tries > throttle.limit) throw tooManyTries();
  }
}

export async function clearThrottles(db, throttles) {
  await db.query('delete from throttles where key = any($1)', [throttles.map(hashOf)]);
}
