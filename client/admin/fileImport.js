import { MAX_IMPORT_BYTES } from '@scanstead/core/common/limits.js';
import { TABLE_MEDIA_TYPES } from '@scanstead/core/schemas/export.js';
import { importPreviewSchema, importReplySchema } from '@scanstead/core/schemas/import.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useApi } from '../ApiContext.js';
import { useChange } from './calls.js';
import { SLOW_CALL, useDatabaseGuide } from './databases.js';
import { columnFields } from './importColumns.js';
import { questionFields } from './importQuestions.js';
import { confirmButton, summariseImport } from './importSummary.js';
import { importWords as words } from './words/imports.js';

/** Each preview sends the file again, so a few quick choices share one. */
const CHOOSING_PAUSE_MS = 400;

/**
 * `choose({ name, size, body })` previews a file. Its `questions` and `columns` are fields to answer
 * and change, each `{ type, label, hint, options, value, onChange }`, and `confirm` is the button that
 * then stores it. `summary` is the preview's, and once `isDone` the import's.
 */
export function useFileImport(databaseId) {
  const { send, share } = useFileSender(databaseId);
  const guide = useDatabaseGuide(databaseId);
  const [wanted, setWanted] = useState(null);
  const [previewed, setPreviewed] = useState(null);
  const [decision, setDecision] = useState(null);

  const checking = useMutation({
    mutationFn: ({ file, choices }) => send(file, choices, { preview: true }, importPreviewSchema),
  });
  const storing = useChange((api, params) =>
    send(wanted.file, previewed.reply.mapping, params, importReplySchema),
  );
  const checkSoon = useDebouncedCallback((request) => {
    checking.mutate(request, { onSuccess: (reply) => setPreviewed({ request, reply }) });
  }, CHOOSING_PAUSE_MS);

  function check(file, choices) {
    const request = { file, choices };
    checking.reset();
    storing.reset();
    setWanted(request);
    checkSoon(request);
  }

  function choose(file) {
    if (!file) return;
    setPreviewed(null);
    setDecision(null);
    check(file, {});
    checkSoon.flush();
  }

  const preview = storing.isSuccess ? undefined : previewed?.reply;
  const isCurrent = previewed?.request === wanted;
  // Other columns can leave far more rows missing than the admin had agreed to delete.
  const missing = decision && decision.count === preview?.missing ? decision.choice : null;
  const setMissing = (choice) => setDecision({ choice, count: preview.missing });
  const form = preview && {
    preview,
    mapping: isCurrent ? preview.mapping : { ...preview.mapping, ...wanted.choices },
    change: (choices) => check(wanted.file, { ...wanted.choices, ...choices }),
    startOver: (choices) => check(wanted.file, choices),
  };
  const isBusy = storing.isPending || (wanted && !isCurrent && !checking.isError);
  const work = storing.isPending ? words.saving : words.checking;

  return {
    choose,
    fileName: wanted?.file.name,
    progress: isBusy ? { share, label: share < 1 ? words.sending : work } : null,
    failure: (storing.error ?? checking.error)?.message ?? preview?.problem,
    retry: checking.error?.kind === 'unavailable' ? () => check(wanted.file, wanted.choices) : null,
    preview,
    agree: () => form.change(preview.mapping),
    questions: form ? questionFields(form, { missing, setMissing }) : [],
    columns: form ? columnFields(form, guide) : [],
    summary: previewed && summariseImport(storing.data ?? previewed.reply),
    confirm: preview && {
      ...confirmButton(preview, missing, isCurrent),
      run: () => storing.mutate({ missing }),
    },
    isStoring: storing.isPending,
    isDone: storing.isSuccess,
  };
}

/** `share` is how much of the file has gone up. */
function useFileSender(databaseId) {
  const api = useApi();
  const [share, setShare] = useState(0);

  async function send({ name, size, body }, mapping, params, schema) {
    if (size > MAX_IMPORT_BYTES) throw new Error(words.tooLarge);
    setShare(0);
    return api.post(`/databases/${databaseId}/import`, body, {
      ...SLOW_CALL,
      params: { ...params, mapping: JSON.stringify(mapping) },
      schema,
      headers: { 'content-type': TABLE_MEDIA_TYPES[/\.xlsx$/i.test(name) ? 'xlsx' : 'csv'] },
      // axios would turn a phone's `{ uri }` into JSON.
      transformRequest: [],
      onUploadProgress: ({ progress }) => setShare(progress ?? 0),
    });
  }
  return { send, share };
}
