import { SECOND_MS } from '@scanstead/core/common/days.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { useEffect, useState } from 'react';
import { usePhone, useStatus } from '../../contexts/PhoneContext.js';
import { useScanService, useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { createProgressReader } from '../../scanning/progress.js';
import { contentsOfRun } from '../../scanning/runs.js';
import { setProgressInputs } from '../../scanning/session/inputs.js';
import { lacksRun } from '../../scanning/session/selectors.js';
import { openSheet } from '../../scanning/session/sheets.js';
import { useStored } from '../useStored.js';

/** A new day or round begins without anything being stored. */
const PROGRESS_REFRESH_MS = 30 * SECOND_MS;

/** What the use case's tile and sheets show: the open `run`, its `contents` and the `progress`. */
export function useUseCaseControls() {
  const session = useScanSession();
  const progress = useProgress();
  useEffect(() => setProgressInputs(session, progress?.input), [session, progress]);

  return {
    useCase: findUseCase(useScanService()),
    run: useOpenRun(),
    contents: useRunContents(),
    progress,
    openSheet: (sheet) => openSheet(session, sheet),
  };
}

export function useOpenRun() {
  return useScanState(({ run }) => run);
}

/** The lines and total of the open run, or null. */
export function useRunContents() {
  const service = useScanService();
  const run = useOpenRun();
  const read = (phone) => contentsOfRun(phone, service, run);
  return useStoredOfRun(run, ['contents'], read, { enabled: Boolean(run) });
}

function useProgress() {
  const phone = usePhone();
  const service = useScanService();
  const run = useOpenRun();
  const needsRun = useScanState(lacksRun);
  const [readProgress] = useState(() => createProgressReader(phone));
  const hasDatabase = useStatus(({ feeds }) => feeds[service.databaseId]?.complete);
  const key = ['progress', service.id, service.updatedAt, hasDatabase];
  return useStoredOfRun(run, key, () => readProgress(service, run), {
    enabled: Boolean(findUseCase(service).progress) && !needsRun,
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
