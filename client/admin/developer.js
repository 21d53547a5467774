import { countOf } from '@scanstead/core/common/text.js';
import {
  apiKeySchema,
  developerSchema,
  postbackSchema,
  postbacksPageSchema,
  resendAllReplySchema,
  signingSecretSchema,
} from '@scanstead/core/schemas/developer.js';
import { momentText } from '../scanFacts.js';
import { shortened } from '../shortened.js';
import { valueText } from '../valueText.js';
import { UNCACHED, useChange, usePages, useRead } from './calls.js';
import { useActiveServices } from './services.js';
import { developerWords } from './words/developer.js';

const LOG_REFRESH_MS = 5_000;
/** The server answers only once the customer's server has. */
const WHILE_DELIVERING = { timeout: 20_000, schema: postbackSchema };

const EVENT_LABELS = {
  'scan.created': 'Scan',
  'scan.updated': 'Scan changed',
  'scan.media': 'Picture arrived',
  'scan.voided': 'Scan voided',
  'run.completed': 'Run closed',
  'run.updated': 'Run changed',
  'run.cancelled': 'Run cancelled',
  test: 'Test',
};
const STATES = {
  pending: { label: 'Waiting', tone: 'warning' },
  delivered: { label: 'Delivered', tone: 'good' },
  failed: { label: 'Failed', tone: 'bad' },
};

export const STATE_OPTIONS = [
  { value: '', label: 'All' },
  ...Object.entries(STATES).map(([value, { label }]) => ({ value, label })),
];

/** A new key is shown once, from `newKey.data.key`. */
export function useCredentials() {
  return {
    query: useRead('/developer', { schema: developerSchema, ...UNCACHED }),
    newKey: useChange((api) => api.post('/developer/api-key', {}, { schema: apiKeySchema })),
    newSecret: useChange((api) =>
      api.post('/developer/signing-secret', {}, { schema: signingSecretSchema }),
    ),
  };
}

export function apiKeyText(apiKey, timeZone) {
  if (!apiKey) {
    return 'With a key, your own programs can manage services, databases, operators and scans.';
  }
  return `The key ending in ${apiKey.ending} was made on ${momentText(apiKey.createdAt, timeZone)}.`;
}

/**
 * The log under the `filters` `{ state, from }`, which it changes through `onFilter`. `resend` takes a
 * postback's id and `test` a service's. Each action tells `notify(message, tone)` how it went.
 */
export function usePostbackLog({ filters, onFilter, notify }) {
  const showState = (state) => onFilter({ state, from: '' });
  const onError = ({ message }) => notify(message, 'bad');
  function tellOutcome({ problem }) {
    if (problem) notify(`Not delivered. ${problem}`, 'bad');
    else notify('Delivered', 'good');
  }
  function tellQueued({ queued }) {
    notify(`Sending ${countOf(queued, 'postback')} again`, 'neutral');
    showState('');
  }

  const resend = useChange(
    (api, id) => api.post(`/postbacks/${id}/resend`, {}, WHILE_DELIVERING),
    tellOutcome,
  );
  const test = useChange(
    (api, serviceId) => api.post('/postbacks/test', { serviceId }, WHILE_DELIVERING),
    tellOutcome,
  );
  const resendAll = useChange(
    (api) =>
      api.post('/postbacks/resend', { from: filters.from }, { schema: resendAllReplySchema }),
    tellQueued,
  );
  // A failed test is no lost data, so it is not among the failed ones that Overview counts.
  const onlyFailed = filters.state === 'failed';
  const query = usePages('/postbacks', 'postbacks', {
    params: { ...filters, tests: !onlyFailed },
    schema: postbacksPageSchema,
    refetchInterval: LOG_REFRESH_MS,
    placeholderData: undefined,
  });

  return {
    query,
    showState,
    emptyWords: filters.state ? developerWords.log.noneInState : developerWords.log.empty,
    testable: (useActiveServices().data ?? []).filter(({ postbackUrl }) => postbackUrl),
    resend: (id) => resend.mutate(id, { onError }),
    test: (id) => test.mutate(id, { onError }),
    isSending: (id) =>
      [resend, test].some(({ isPending, variables }) => isPending && variables === id),
    canResendAll: onlyFailed && query.data?.items.length > 0,
    resendAll: () => resendAll.mutate(null, { onError }),
    isResendingAll: resendAll.isPending,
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
    value: shortened(valueText(postback.value ?? '')),
    when: momentText(lastAt ?? createdAt, timeZone),
    state: STATES[state],
    attempts: facts.filter(Boolean).join(' · '),
  };
}
