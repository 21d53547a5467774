import { instantOn, sinceMidnight } from '@scanstead/core/common/days.js';
import { daySchema } from '@scanstead/core/schemas/common.js';
import {
  missedScanSchema,
  scanDetailSchema,
  scansPageSchema,
} from '@scanstead/core/schemas/review.js';
import { runsPageSchema } from '@scanstead/core/schemas/run.js';
import { scanSchema } from '@scanstead/core/schemas/scan.js';
import { findUseCase } from '@scanstead/core/useCases/index.js';
import { missedScanFields } from '@scanstead/core/useCases/setup.js';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { momentText } from '../scanFacts.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { UNCACHED, useChange, usePages, useRead, useDebouncedText } from './calls.js';
import { hasUsableDays } from './days.js';
import { optionsFrom, optionsNaming, optionsOf, shownFields } from './fields.js';
import { useReasonForm } from './useReasonForm.js';

const REFRESH_MS = 1_500;
const PAGE_SIZE = 50;

export const FLAG_OPTIONS = optionsFrom({
  conflict: 'Conflicts',
  unchecked: 'Unchecked',
  timeUncertain: 'Time uncertain',
  overLimit: 'Over limit',
  voided: 'Voided',
  unanswered: 'Unanswered',
  missed: 'Added by hand',
});

/** Keeps itself fresh, but not during a search, which reads every scan. */
export function useScans({ q, ...filters }) {
  const search = useDebouncedText(q.trim());
  const query = usePages('/scans', 'scans', {
    params: { ...filters, q: search, limit: PAGE_SIZE },
    schema: scansPageSchema,
    enabled: hasUsableDays(filters),
    // Every page on screen is read again, so more pages are read less often.
    refetchInterval: ({ state }) => !search && REFRESH_MS * (state.data?.pages.length ?? 1),
  });

  // A search's exact matches come on a short page of their own, and the others follow unasked.
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const wantsRest = hasNextPage && data.items.length < PAGE_SIZE && !isFetching && !isError;
  useEffect(() => {
    if (wantsRest) fetchNextPage();
  }, [wantsRest, fetchNextPage]);
  return query;
}

/** Keeps itself fresh, since answers and pictures follow their scan. */
export function useScan(id) {
  return useRead(`/scans/${encodeURIComponent(id)}`, {
    schema: scanDetailSchema,
    refetchInterval: ({ state }) => Boolean(state.data) && REFRESH_MS,
    ...UNCACHED,
  });
}

export function useVoidForm({ id }, onVoided) {
  const hint = 'The scan stays in the log, and no longer uses up its code. This cannot be undone.';
  return useReasonForm({ path: `/scans/${id}/void`, schema: scanSchema, hint }, onVoided);
}

/** A scan that joins a run takes the answers that the run began with. */
function inputsOf(services, { serviceId, runId }) {
  const service = services.find(({ id }) => id === serviceId);
  if (!service) return [];
  return missedScanFields(runId ? { ...service, questions: [] } : service);
}

/** The day and time are typed on the organisation's clock. */
export function typedMissedScanSchema(services, timeZone) {
  return missedScanSchema
    .pick({ id: true, value: true, note: true, runId: true })
    .extend({
      serviceId: z.string().min(1, 'Choose a service.'),
      day: daySchema,
      time: z.iso.time('Enter a time.'),
      input: z.record(z.string(), z.string().optional()),
    })
    .transform(({ day, time, input: typed, ...scan }, context) => {
      const input = {};
      for (const { name, required } of inputsOf(services, scan)) {
        if (typed[name]) input[name] = typed[name];
        else if (required) {
          context.addIssue({ code: 'custom', path: ['input', name], message: 'Fill this in.' });
        }
      }
      return { ...scan, input, scannedAt: instantOn(day, sinceMidnight(time), timeZone) };
    });
}

/** `initial` holds the scan's `id`, which makes a retry safe, and its `serviceId`, `day` and `time`. */
export function useMissedScanForm({ services, timeZone, initial }, onAdded) {
  const send = useChange(
    (api, values) => api.post('/scans/missed', values, { schema: scanSchema }),
    onAdded,
  );

  /** The server knows of one `scannedAt` where the form has a day and a time. */
  function blameDayOrTime(error) {
    if (error.field !== 'scannedAt') throw error;
    const field = form.getValues('day') > initial.day ? 'day' : 'time';
    form.setError(field, { message: error.message.replace('scannedAt: ', '') });
  }

  const form = useSubmitForm({
    schema: typedMissedScanSchema(services, timeZone),
    defaultValues: { ...initial, value: '', note: '', runId: null, input: {} },
    onSubmit: (values) => send.mutateAsync(values).catch(blameDayOrTime),
  });
  const [serviceId, runId] = useWatch({ control: form.control, name: ['serviceId', 'runId'] });
  const runs = useRunOptions(
    services.find(({ id }) => id === serviceId),
    timeZone,
  );

  const fields = shownFields(
    {
      type: 'select',
      name: 'serviceId',
      label: 'Service',
      options: optionsNaming(services),
      onChosen: () => form.setValue('runId', null),
    },
    runs.length > 0 && {
      type: 'select',
      name: 'runId',
      label: 'Part of',
      options: [{ value: null, label: 'No run' }, ...runs],
    },
    { type: 'code', name: 'value', label: 'Value' },
    { type: 'day', name: 'day', label: 'Day' },
    { type: 'time', name: 'time', label: 'Time', hint: `In ${timeZone}.` },
    inputsOf(services, { serviceId, runId }).map(inputField),
    { type: 'text', name: 'note', label: 'Why it was missed' },
  );
  return { ...form, fields };
}

function useRunOptions(service, timeZone) {
  const enabled = Boolean(service && findUseCase(service)?.run);
  const { data } = useRead('/runs', {
    params: { serviceId: service?.id },
    schema: runsPageSchema,
    enabled,
  });
  const runs = (data?.runs ?? []).filter(({ cancelled }) => !cancelled);
  return runs.map(({ id, name, startedAt }) => ({
    value: id,
    label: name,
    description: momentText(startedAt, timeZone),
  }));
}

function inputField({ name, label, type, options }) {
  const field = { type: 'text', name: `input.${name}`, label };
  if (type !== 'choice') return field;
  return { ...field, type: 'select', options: optionsOf(options) };
}
