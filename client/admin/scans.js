import { instantOn, sinceMidnight } from '@scanstead/core/days.js';
import { daySchema } from '@scanstead/core/schemas/common.js';
import { missedScanSchema, voidSchema } from '@scanstead/core/schemas/review.js';
import { missedScanFields } from '@scanstead/core/useSetup.js';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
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

function inputsOf(services, serviceId) {
  const service = services.find(({ id }) => id === serviceId);
  return service ? missedScanFields(service) : [];
}

/** The day and time are typed on the organisation's clock. */
export function typedMissedScanSchema(services, timeZone) {
  return missedScanSchema
    .pick({ id: true, value: true, note: true })
    .extend({
      serviceId: z.string().min(1, 'Choose a service.'),
      day: daySchema,
      time: z.iso.time('Enter a time.'),
      input: z.record(z.string(), z.string().optional()),
    })
    .transform(({ day, time, input: typed, ...scan }, context) => {
      const input = {};
      for (const { name, required } of inputsOf(services, scan.serviceId)) {
        if (typed[name]) input[name] = typed[name];
        else if (required)
          context.addIssue({ code: 'custom', path: ['input', name], message: 'Fill this in.' });
      }
      return { ...scan, input, scannedAt: instantOn(day, sinceMidnight(time), timeZone) };
    });
}

/** `initial` holds the scan's `id`, which makes a retry safe, and its `serviceId`, `day` and `time`. */
export function useMissedScanForm({ services, timeZone, initial }, onAdded) {
  const send = useChange((api, values) => api.post('/scans/missed', values), onAdded);
  const form = useSubmitForm({
    schema: typedMissedScanSchema(services, timeZone),
    defaultValues: { ...initial, value: '', note: '', input: {} },
    onSubmit: send.mutateAsync,
  });
  const serviceId = useWatch({ control: form.control, name: 'serviceId' });

  const fields = shownFields(
    { type: 'select', name: 'serviceId', label: 'Service', options: optionsNaming(services) },
    { type: 'code', name: 'value', label: 'Value' },
    { type: 'day', name: 'day', label: 'Day' },
    { type: 'time', name: 'time', label: 'Time', hint: `In ${timeZone}.` },
    inputsOf(services, serviceId).map(inputField),
    { type: 'text', name: 'note', label: 'Why it was missed' },
  );
  return { ...form, fields };
}

function inputField({ name, label, type, options }) {
  const field = { type: 'text', name: `input.${name}`, label };
  if (type !== 'choice') return field;
  return { ...field, type: 'select', options: options.map((value) => ({ value, label: value })) };
}
