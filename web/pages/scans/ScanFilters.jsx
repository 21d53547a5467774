import { SimpleGrid, Stack, TextInput } from '@mantine/core';
import { problemsWithDays } from '@scanstead/client/admin/days.js';
import { optionsFrom, optionsNaming } from '@scanstead/client/admin/fields.js';
import { FLAG_OPTIONS } from '@scanstead/client/admin/scans.js';
import { useServices } from '@scanstead/client/admin/services.js';
import { useUsers } from '@scanstead/client/admin/users.js';
import { RESULT_LABELS } from '@scanstead/client/labels.js';
import { IoSearchOutline } from 'react-icons/io5';
import { SelectField } from '../../components/Form.jsx';

export function ScanFilters({ filters, onChange }) {
  const services = optionsNaming(useServices().data);
  const users = (useUsers().data ?? []).map(({ id, username }) => ({ value: id, label: username }));
  const problems = problemsWithDays(filters);

  const typed = (name) => ({
    value: filters[name],
    error: problems[name],
    onChange: ({ target }) => onChange({ [name]: target.value }),
  });
  const chosen = (name, options) => ({
    value: filters[name],
    options: [{ value: '', label: 'All' }, ...options],
    onChange: (value) => onChange({ [name]: value }),
  });

  return (
    <Stack gap="xs" role="search">
      <TextInput
        type="search"
        aria-label="Search scans"
        placeholder="A whole code, or part of a value, response or username"
        leftSection={<IoSearchOutline />}
        {...typed('q')}
      />
      <SimpleGrid cols={{ base: 2, sm: 3, lg: 6 }} spacing="xs">
        <SelectField label="Service" {...chosen('serviceId', services)} />
        <SelectField label="User" {...chosen('userId', users)} />
        <SelectField label="Result" {...chosen('result', optionsFrom(RESULT_LABELS))} />
        <SelectField label="Marked" {...chosen('flag', FLAG_OPTIONS)} />
        <TextInput type="date" label="From" {...typed('from')} />
        <TextInput type="date" label="To" {...typed('to')} />
      </SimpleGrid>
    </Stack>
  );
}
