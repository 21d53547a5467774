import {
  Box,
  Card,
  Group,
  MultiSelect,
  Radio,
  SimpleGrid,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { importWords as words } from '@scanstead/client/admin/words/imports.js';
import { SelectField } from '../../components/Form.jsx';

export function ImportQuestions({ fields }) {
  if (fields.length === 0) return null;
  return (
    <Card py="md">
      <Stack>
        {fields.map((field) => (
          <Question key={field.label} {...field} />
        ))}
      </Stack>
    </Card>
  );
}

function Question({ label, hint, options, value, onChange }) {
  return (
    <Group role="radiogroup" aria-label={label} gap="lg" style={{ rowGap: 4 }}>
      <Box flex="1 1 240px" miw={0}>
        <Text size="sm" fw={600} c={value ? undefined : 'warning'}>
          {label}
        </Text>
        <Text size="xs" c="dimmed" lineClamp={2}>
          {hint}
        </Text>
      </Box>
      {options.map((option) => (
        <Radio
          key={option.value}
          name={label}
          styles={{ radio: { borderColor: 'var(--mantine-color-dimmed)' } }}
          label={option.label}
          checked={option.value === value}
          onChange={() => onChange(option.value)}
        />
      ))}
    </Group>
  );
}

export function ImportColumns({ fields }) {
  return (
    <>
      <Title order={3}>{words.columns}</Title>
      <SimpleGrid cols={{ base: 1, xs: 2, md: 3 }}>
        {fields.map(({ type, hint, placeholder, ...field }) =>
          type === 'several' ? (
            <SeveralColumns
              key={field.label}
              description={hint}
              placeholder={placeholder}
              {...field}
            />
          ) : (
            <SelectField key={field.label} description={hint} {...field} />
          ),
        )}
      </SimpleGrid>
    </>
  );
}

function SeveralColumns({ options, placeholder, ...field }) {
  return (
    <MultiSelect
      data={options}
      placeholder={field.value.length === 0 ? placeholder : undefined}
      {...field}
    />
  );
}
