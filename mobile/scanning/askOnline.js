import { ONLINE_URL_TIMEOUT_MS } from '@scanstead/core/limits.js';
import { addressWithValue } from '@scanstead/core/onlineUrl.js';
import { customerReplySchema, onlineAnswerSchema } from '@scanstead/core/schemas/validation.js';

/** Android opens no more connections than this to one host. */
const REQUESTS_AT_ONCE = 5;

/** The online answers for these scans, by id. A batch stops asking once nothing answers. */
export async function askOnline(phone, service, scans) {
  const answers = new Map();
  for (let start = 0; start < scans.length; start += REQUESTS_AT_ONCE) {
    const group = scans.slice(start, start + REQUESTS_AT_ONCE);
    const replies = await Promise.allSettled(group.map(({ value }) => ask(phone, service, value)));
    if (replies.every(({ status }) => status === 'rejected')) break;
    group.forEach(({ id }, index) => answers.set(id, replies[index].value));
  }
  return answers;
}

async function ask({ api }, service, value) {
  if (service.validation === 'hybrid') {
    return api.post('/validate', { serviceId: service.id, value }, { schema: onlineAnswerSchema });
  }
  const answer = await api.getElsewhere(addressWithValue(service.onlineUrl, value), {
    schema: customerReplySchema,
    timeout: ONLINE_URL_TIMEOUT_MS,
  });
  return { ...answer, validatedBy: 'third-party' };
}
