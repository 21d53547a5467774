import { JOIN_CODE_PREFIX, joinedSessionSchema } from '@scanstead/core/schemas/joinCode.js';
import { strings } from '../locales/index.js';
import { rememberOrganisation } from './known.js';
import { startSession } from './session.js';

/** Signs in with a join code, whose station, if it has one, replaces any gate chosen earlier. */
export async function joinWithCode(phone, code) {
  if (!code.startsWith(JOIN_CODE_PREFIX)) throw new Error(strings.account.join.otherCode);
  const reply = await phone.api.post('/auth/join', { code }, { schema: joinedSessionSchema });
  const { station, ...session } = reply;

  // A move to another organisation clears the station, so that comes first.
  await rememberOrganisation(phone, session.organisation);
  if (station) await phone.preferences.setState({ station, rememberedInputs: {} });
  await startSession(phone, session);
}
