import { instantOn, sinceMidnight } from '@scanstead/core/days.js';
import { daySchema } from '@scanstead/core/schemas/common.js';
import { missedScanSchema, voidSchema } from '@scanstead/core/schemas/review.js';
import { findUse } from '@scanstead/core/uses/index.js';
import { missedScanFields } from '@scanstead/core/useSetup.js';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { momentText } from '../scanFacts.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { useChange, usePages, useRead, useSettledText } from './calls.js';
import { optionsFrom, optionsNaming, shownFields } from './fields.js';

const REFRESH_MS = 1_500;
/** Each reading signs the links to its pictures anew, and the browser then loads them again. */
const DETAIL_STALE_MS = 60_000;

export const FLAG_OPTIONS = optionsFrom({
  conflict: 'Conflicts',
  overLimit: 'Over limit',
  voided: 'Voided',
  unanswered: 'Unanswered',
});

/** Keeps itself fresh, but not during a search, which reads every scan. */
export function useScans({ q, ...filters }) {
  const search = useSettledText(q.trim());
  return usePages('/scans', 'scans', {
    params: { ...filters, q: search },
    // Every page on screen is read again, so more pages are read less often.
    refetchInterval: ({ state }) => !search && REFRESH_MS * (state.data?.pages.length ?? 1),
  });
}

export function useScan(id) {
  return useRead(`/scans/${encodeURIComponent(id)}`, { staleTime: DETAIL_STALE_MS, gcTime: 0 });
}

export function useVoidForm({ id }, onVoided) {
  const send = useChange((api, values) => api.post(`/scans/${id}/void`, values), onVoided);
  const form = useSubmitForm({
    schema: voidSchema,
    defaultValues: { reason: '' },
    onSubmit: send.mutateAsync,
  });
  const hint = 'The scan stays in the log, and no longer uses up its code. This cannot be undone.';
  return { ...form, fields: [{ type: 'text', name: 'reason', label: 'Reason', hint }] };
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
  const send = useChange((api, values) => api.post('/scans/missed', values), onAdded);
  const form = useSubmitForm({
    schema: typedMissedScanSchema(services, timeZone),
    defaultValues: { ...initial, value: '', note: '', runId: null, input: {} },
    onSubmit: send.mutateAsync,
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
  const enabled = Boolean(service && findUse(service)?.run);
  const runs = useRead(`/services/${service?.id}/report`, { enabled }).data?.runs ?? [];
  return runs.map(({ id, name, startedAt }) => ({
    value: id,
    label: name,
    description: momentText(startedAt, timeZone),
  }));
}

function inputField({ name, label, type, options }) {
  const field = { type: 'text', name: `input.${name}`, label };
  if (type !== 'choice') return field;
  return { ...field, type: 'select', options: options.map((value) => ({ value, label: value })) };
}
