import { exportFileName, exportSchema } from '@scanstead/core/schemas/export.js';
import { useWatch } from 'react-hook-form';
import { periodsOf } from '../reports/periods.js';
import { useSubmitForm } from '../useSubmitForm.js';
import { optionsNaming, shownFields } from './fields.js';
import { useServices } from './services.js';

const OWN_DAYS = 'Choose days';

/** `download({ path, params, fileName })` fetches the file. */
export function useExportForm({ today, download }) {
  const services = useServices();
  const periods = [...periodsOf({}, today), { label: OWN_DAYS, from: today, to: today }];
  const form = useSubmitForm({
    schema: exportSchema,
    defaultValues: { serviceId: '', from: '', to: '', period: periods[0].label },
    onSubmit: (params) => download({ path: '/export', params, fileName: exportFileName(params) }),
  });
  const period = useWatch({ control: form.control, name: 'period' });

  function fillInDays(chosen) {
    const days = periods.find(({ label }) => label === chosen);
    form.setValue('from', days.from ?? '');
    form.setValue('to', days.to ?? '');
  }

  const fields = shownFields(
    {
      type: 'select',
      name: 'serviceId',
      label: 'Service',
      hint: services.error?.message,
      options: [{ value: '', label: 'All services' }, ...optionsNaming(services.data)],
    },
    {
      type: 'select',
      name: 'period',
      label: 'Days',
      hint: "In your organisation's time zone.",
      options: periods.map(({ label }) => ({ value: label, label })),
      onChosen: fillInDays,
    },
    period === OWN_DAYS && [
      { type: 'day', name: 'from', label: 'First day' },
      { type: 'day', name: 'to', label: 'Last day' },
    ],
  );
  return { ...form, fields };
}
