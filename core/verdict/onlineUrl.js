import { customerReplySchema } from '../schemas/validation.js';

/** Android opens no more connections than this to one host. */
const REQUESTS_AT_ONCE = 5;

/**
 * The customer's address with the scan's parameters added. Its own parameters stay exactly as they
 * were typed, even one that is called `username`. Only a `value` among them is replaced.
 */
export function onlineCheckUrl(service, { id, value, username, station }) {
  const [address] = service.onlineUrl.split('#');
  const queryStart = address.includes('?') ? address.indexOf('?') : address.length;
  const own = address
    .slice(queryStart + 1)
    .split('&')
    .filter((parameter) => parameter !== '' && nameOf(parameter) !== 'value');
  const added = Object.entries({ value, scanId: id, serviceId: service.id, username, station })
    .filter(([name, text]) => text !== null && !own.map(nameOf).includes(name))
    .map(([name, text]) => `${name}=${encodeURIComponent(text)}`);
  return `${address.slice(0, queryStart)}?${[...own, ...added].join('&')}`;
}

function nameOf(parameter) {
  return parameter.split('=')[0];
}

/** What an online check adds to a scan: its answer, or why there is none. */
export function answered(onlineAnswer) {
  return { onlineAnswer, uncheckedReason: '' };
}

export function notAnswered(why) {
  return { onlineAnswer: null, uncheckedReason: `The online check gave no answer. ${why}` };
}

/** `{ valid: false }` refuses under any status. `{ valid: true }` counts only with a successful one. */
export function readCustomerReply({ status, body }) {
  const { data: reply } = customerReplySchema.safeParse(body);
  const isSuccess = status >= 200 && status < 300;
  if (reply && (isSuccess || !reply.valid)) {
    return answered({ ...reply, validatedBy: 'third-party' });
  }
  if (!isSuccess) return notAnswered(`It replied with status ${status}.`);
  return notAnswered('Its reply was not JSON of the form { "valid": true, "response": "..." }.');
}

/**
 * Asks about a few scans at a time, and resolves to what `ask` gave for each, by scan id. Once a
 * whole round goes unanswered the rest are given the same reason, so a batch waits only once.
 */
export async function askInRounds(scans, ask) {
  const checks = new Map();
  let failure = null;
  for (let start = 0; start < scans.length; start += REQUESTS_AT_ONCE) {
    const round = scans.slice(start, start + REQUESTS_AT_ONCE);
    const results = await Promise.all(round.map((scan) => failure ?? ask(scan)));
    round.forEach(({ id }, index) => checks.set(id, results[index]));
    if (results.every(({ onlineAnswer }) => !onlineAnswer)) [failure] = results;
  }
  return checks;
}
