import { MAX_IMPORT_BYTES } from '@scanstead/core/limits.js';
import { countOf, formatCount } from '@scanstead/core/text.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../ApiContext.js';
import { useChange } from './calls.js';

/** Long enough for the largest file over a phone's network. */
const IMPORT_TIMEOUT_MS = 600_000;
const MOST_SKIPS_SHOWN = 100;
const TOO_LARGE = 'This file is larger than 50 MB. Split it and import each part.';

/**
 * `choose({ name, size, body })` previews a file, and `confirm()` then stores it. `summary` is the
 * preview's, and once `isDone` the import's. `progress` is `{ label, share }` during either.
 */
export function useCsvImport(databaseId) {
  const api = useApi();
  const [share, setShare] = useState(0);

  async function send({ size, body }, params) {
    if (size > MAX_IMPORT_BYTES) throw new Error(TOO_LARGE);
    setShare(0);
    return api.post(`/databases/${databaseId}/import`, body, {
      params,
      headers: { 'content-type': 'text/csv' },
      // axios would turn a phone's `{ uri }` into JSON.
      transformRequest: [],
      timeout: IMPORT_TIMEOUT_MS,
      onUploadProgress: ({ progress }) => setShare(progress ?? 0),
    });
  }

  const preview = useMutation({ mutationFn: (file) => send(file, { preview: true }) });
  const store = useChange(() => send(preview.variables));
  const reply = store.data ?? preview.data;
  const work = store.isPending ? 'Saving the rows…' : 'Checking the rows…';
  const isBusy = preview.isPending || store.isPending;

  return {
    choose(file) {
      if (!file) return;
      store.reset();
      preview.mutate(file);
    },
    confirm: () => store.mutate(),
    fileName: preview.variables?.name,
    progress: isBusy ? { share, label: share < 1 ? 'Sending the file…' : work } : null,
    failure: (store.error ?? preview.error)?.message,
    summary: reply ? summariseImport(reply) : null,
    isDone: store.isSuccess,
  };
}

export function summariseImport({ added, updated, skipped, sample = [], columnNames }) {
  const unlisted = skipped.length - MOST_SKIPS_SHOWN;
  const hasChanges = added + updated > 0;
  return {
    figures: [
      { label: 'New', value: formatCount(added), tone: 'good' },
      { label: 'Changed', value: formatCount(updated), tone: 'accent' },
      {
        label: 'Skipped',
        value: formatCount(skipped.length),
        tone: skipped.length > 0 ? 'caution' : 'neutral',
      },
    ],
    sample,
    columnNames,
    skipped: skipped.slice(0, MOST_SKIPS_SHOWN),
    moreSkipped: unlisted > 0 ? `And ${formatCount(unlisted)} more.` : null,
    hasChanges,
    confirmLabel: hasChanges ? `Import ${countOf(added + updated, 'row')}` : 'Nothing to import',
    outcome: `${countOf(added, 'value')} added, ${formatCount(updated)} changed, ${formatCount(skipped.length)} skipped.`,
  };
}
