import { scansReplySchema } from '@scanstead/core/schemas/scan.js';
import { correctedNow } from '../state/clock.js';
import { acknowledgeScans } from '../storage/scans.js';

/**
 * Posts `{ record, revision }` items and stores the server's copy of each scan that it took.
 *
 * @returns the server's answer for each, in order: the scan, or `{ id, error }`
 */
export async function postScans(phone, items, options) {
  const body = { scans: items.map(({ record }) => record) };
  const { scans, usage } = await phone.api.post('/scans', body, {
    ...options,
    schema: scansReplySchema,
  });

  const replies = items.map(({ revision }, index) => ({ scan: scans[index], revision }));
  await acknowledgeScans(
    phone.db,
    replies.filter(({ scan }) => !scan.error),
    correctedNow(phone),
  );

  const { organisation } = phone.account.getState();
  if (usage && organisation) {
    await phone.account.setState({ organisation: { ...organisation, ...usage } });
  }
  return scans;
}
