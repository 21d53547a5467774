import { SECOND_MS } from '@scanstead/core/days.js';
import { findUse } from '@scanstead/core/uses/index.js';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { usePhone, useStatus } from '../contexts/PhoneContext.js';
import { identifyOnPhone, isListComplete } from '../scanning/decideOnPhone.js';
import { createProgressReader } from '../scanning/progress.js';
import { contentsOfRun, findOpenRun, saveInRun } from '../scanning/runs.js';
import { saveReads } from '../scanning/saveReads.js';
import { useStored } from './useStored.js';

/** A new day or round begins without anything being stored. */
const PROGRESS_REFRESH_MS = 30 * SECOND_MS;

/**
 * What the service's use adds to scanning. Every read is saved through `save(capture, reads)`, which
 * resolves as `saveReads` does, less the reads that the operator cancelled. No read may be taken
 * unless `ready`, and `covered` says that one of the use's sheets is up.
 */
export function useWorkflow(service) {
  const phone = usePhone();
  const use = findUse(service);
  const [sheet, openSheet] = useState(null);
  // Two reads can come before a render, and only the first may take a Reward or a quantity.
  const [inputStore] = useState(() => createStore(() => ({ value: use?.input?.initial })));
  const run = useOpenRun(service, Boolean(use?.run));
  const lacksRun = Boolean(use?.run) && !run;

  async function saveWith(value, capture, reads) {
    const full = { ...capture, service, input: value ? { [use.input.name]: value } : {} };
    if (!use?.run) return saveReads(phone, full, reads);
    // The run on screen may have been closed a moment ago.
    const open = await findOpenRun(phone, service);
    return open ? saveInRun(phone, open, full, reads) : [];
  }

  async function askAndSave(capture, read) {
    const [{ row }] = await identifyOnPhone(phone, service, [read.value]);
    const isRefusedAnyway = row ? row.status === 'invalid' : isListComplete(phone, service);
    if (isRefusedAnyway) return saveWith(null, capture, [read]);
    const name = row?.response || read.value;
    const typed = await new Promise((answer) =>
      openSheet({ kind: 'afterRead', value: read.value, name, answer }),
    );
    openSheet(null);
    return typed ? saveWith(typed, capture, [read]) : [];
  }

  async function save(capture, reads) {
    if (use?.input?.afterRead) {
      const outcomes = [];
      for (const read of reads) outcomes.push(...(await askAndSave(capture, read)));
      return outcomes;
    }
    const { value } = inputStore.getState();
    if (!use?.input?.keeps) inputStore.setState(inputStore.getInitialState());
    return saveWith(value, capture, reads);
  }

  return {
    ready: !lacksRun && !sheet,
    covered: Boolean(sheet),
    save,
    use,
    run,
    contents: useContents(service, run),
    progress: useProgress(service, run, Boolean(use?.progress) && !lacksRun),
    input: useStore(inputStore, ({ value }) => value),
    setInput: (value) => inputStore.setState({ value }),
    sheet,
    openSheet,
  };
}

/** Null when no run is open, and undefined until that is known. */
function useOpenRun(service, enabled) {
  const read = (phone) => findOpenRun(phone, service);
  const { data } = useStored(['openRun', service.id], read, { enabled });
  return enabled ? data : null;
}

function useContents(service, run) {
  const read = (phone) => contentsOfRun(phone, service, run);
  return useStoredOfRun(run, ['contents'], read, { enabled: Boolean(run) });
}

function useProgress(service, run, enabled) {
  const phone = usePhone();
  const [readProgress] = useState(() => createProgressReader(phone));
  const hasList = useStatus(({ feeds }) => feeds[service.databaseId]?.complete);
  const key = ['progress', service.id, service.updatedAt, hasList];
  return useStoredOfRun(run, key, () => readProgress(service, run), {
    enabled,
    refetchInterval: PROGRESS_REFRESH_MS,
  });
}

/** What `read` last gave for this run, and never what it gave for the run before. */
function useStoredOfRun(run, key, read, options) {
  const runId = run?.id;
  const readForRun = async (phone) => ({ runId, value: await read(phone) });
  const { data } = useStored([...key, runId], readForRun, options);
  return data && data.runId === runId ? data.value : null;
}
