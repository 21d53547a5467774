import { countOf } from '@scanstead/core/text.js';
import { momentText } from '../scanFacts.js';
import { UNCACHED, useChange, usePages, useRead } from './calls.js';
import { useActiveServices } from './services.js';

const LOG_REFRESH_MS = 5_000;
/** The server answers only once the customer's server has. */
const WHILE_DELIVERING = { timeout: 20_000 };

const EVENT_LABELS = {
  'scan.created': 'Scan',
  'scan.updated': 'Scan changed',
  'scan.media': 'Picture arrived',
  'scan.voided': 'Scan voided',
  'run.completed': 'Run closed',
  'run.updated': 'Run changed',
  test: 'Test',
};
const STATES = {
  pending: { label: 'Waiting', tone: 'caution' },
  delivered: { label: 'Delivered', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

/** `newKey.data.key` is the only sight of a new key. */
export function useCredentials() {
  return {
    query: useRead('/developer', UNCACHED),
    newKey: useChange((api) => api.post('/developer/api-key')),
    newSecret: useChange((api) => api.post('/developer/signing-secret')),
  };
}

export function apiKeyText(apiKey, timeZone) {
  if (!apiKey) return 'With a key, your own programs can do what an administrator can.';
  return `The key ending in ${apiKey.ending} was made on ${momentText(apiKey.createdAt, timeZone)}.`;
}

/** `resend` takes a postback's id and `test` a service's. Both tell `notify(message, tone)` how it went. */
export function usePostbackLog(notify) {
  const tell = (postback) =>
    postback.state === 'delivered'
      ? notify('Delivered', 'good')
      : notify(`Not delivered. ${postback.problem}`, 'bad');
  const onError = ({ message }) => notify(message, 'bad');
  const resend = useChange(
    (api, id) => api.post(`/postbacks/${id}/resend`, {}, WHILE_DELIVERING),
    tell,
  );
  const test = useChange(
    (api, serviceId) => api.post('/postbacks/test', { serviceId }, WHILE_DELIVERING),
    tell,
  );

  return {
    query: usePages('/postbacks', 'postbacks', { refetchInterval: LOG_REFRESH_MS }),
    testable: (useActiveServices().data ?? []).filter(({ postbackUrl }) => postbackUrl),
    resend: (id) => resend.mutate(id, { onError }),
    test: (id) => test.mutate(id, { onError }),
    isSending: (id) =>
      [resend, test].some(({ isPending, variables }) => isPending && variables === id),
  };
}

export function describePostback(postback, timeZone) {
  const { event, serviceName, state, status, tries, lastAt, createdAt, nextAt } = postback;
  const facts = [
    status && `HTTP ${status}`,
    countOf(tries, 'try', 'tries'),
    state === 'pending' && nextAt && `next on ${momentText(nextAt, timeZone)}`,
  ];
  return {
    title: `${EVENT_LABELS[event]} · ${serviceName}`,
    when: momentText(lastAt ?? createdAt, timeZone),
    state: STATES[state],
    attempts: facts.filter(Boolean).join(' · '),
  };
}
