import { MAX_SCANS_PER_REQUEST } from '@scanstead/core/limits.js';
import { mayActFor } from '@scanstead/core/roles.js';
import { listPendingOfCodes } from '../storage/outbox.js';
import { postScans } from '../sync/postScans.js';

const FIRST_REVISION = 1;

/**
 * Posts saved scans for the server to decide.
 *
 * @returns {Promise<Map<string, object>>} its answers by scan id, none if its word was not to be had
 */
export async function askServer(phone, service, scans, timeout) {
  // The server must first hear what this phone already knows of these codes, such as an Undo.
  const pending = await listPendingOfCodes(
    phone.db,
    service.id,
    scans.map(({ code }) => code),
  );
  const ahead = pending.filter(({ record }) => !phone.unconfirmed.has(record.id));
  const live = scans.map((scan) => ({
    record: { ...scan, offline: false },
    revision: FIRST_REVISION,
  }));
  const items = [...ahead, ...live];

  const { user } = phone.account.getState();
  const maySendAll = user && items.every(({ record }) => mayActFor(user, record.userId));
  if (!maySendAll || items.length > MAX_SCANS_PER_REQUEST) return new Map();

  try {
    const answers = await postScans(phone, items, { timeout });
    phone.status.setState({ reachable: true });
    return new Map(answers.map((answer) => [answer.id, answer]));
  } catch (error) {
    if (!error.kind) throw error;
    if (error.kind === 'unavailable') phone.status.setState({ reachable: false });
    return new Map();
  }
}
