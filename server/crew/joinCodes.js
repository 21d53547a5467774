import { minutesAfter } from '@scanstead/core/common/days.js';
import {
  JOIN_CODE_MINUTES,
  JOIN_CODE_PREFIX,
  mayHaveJoinCode,
} from '@scanstead/core/schemas/joinCode.js';
import { hashSecret, newSecret } from '../auth/secrets.js';
import { openSession } from '../auth/sessions.js';
import { inTransaction } from '../db/pool.js';
import { found, invalidField, Refusal } from '../errors.js';
import { findLoginById, findUser } from '../users/queries.js';
import { countJoinedPhone, findJoinCode, insertJoinCode } from './joinCodeQueries.js';

/** Only a hash is stored, so the reply's `code` cannot be shown again. */
export async function createJoinCode(pool, orgId, { userId, station }, now) {
  if (!mayHaveJoinCode(found(await findUser(pool, orgId, userId), 'user'))) {
    throw invalidField('userId', 'A join code can sign in only an active operator.');
  }
  const code = JOIN_CODE_PREFIX + newSecret();
  const expiresAt = minutesAfter(now, JOIN_CODE_MINUTES);
  const joinCode = { userId, station, codeHash: hashSecret(code), expiresAt };
  return { ...(await insertJoinCode(pool, joinCode, now)), code };
}

export function signInWithJoinCode(pool, code, now) {
  return inTransaction(pool, async (db) => {
    const joinCode = await findJoinCode(db, hashSecret(code), now);
    const login = joinCode && (await findLoginById(db, joinCode.userId));
    if (!login || !mayHaveJoinCode(login.user)) throw expired();

    const session = await openSession(db, login, now, { joinedWithCode: true });
    if (!(await countJoinedPhone(db, joinCode.id))) throw expired();
    return { ...session, station: joinCode.station };
  });
}

function expired() {
  const message =
    'This join code has expired or was withdrawn. Ask your administrator for a new one.';
  return new Refusal(400, 'join_code_expired', message);
}
