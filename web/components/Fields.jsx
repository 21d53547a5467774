import { Checkbox, PasswordInput, SimpleGrid, Textarea } from '@mantine/core';
import { useController } from 'react-hook-form';
import { FormField, FormSelectField, FormSwitch } from './Form.jsx';

const SECRET = { as: PasswordInput, autoComplete: 'new-password' };

const TEXT_INPUTS = {
  lines: { as: Textarea, rows: 4 },
  code: { code: true },
  email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'off' },
  url: { inputMode: 'url', placeholder: 'https://', autoCapitalize: 'none' },
  digits: { inputMode: 'numeric' },
  day: { type: 'date' },
  time: { type: 'time' },
  password: SECRET,
  pin: { ...SECRET, inputMode: 'numeric' },
};

const CHOICES = { select: FormSelectField, several: SeveralField, switch: FormSwitch };

/** Draws the fields that client/admin/fields.js describes. A dialog starts at the first. */
export function Fields({ control, fields }) {
  return fields.map(({ type, ...field }, index) => {
    const Input = CHOICES[type] ?? FormField;
    return (
      <Input
        key={field.name}
        control={control}
        data-autofocus={index === 0 || undefined}
        {...TEXT_INPUTS[type]}
        {...field}
      />
    );
  });
}

function SeveralField({ control, name, label, hint, placeholder, options }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Checkbox.Group
      label={label}
      description={
        hint ?? (field.value.length === 0 && `None ticked: ${placeholder.toLowerCase()}.`)
      }
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
    >
      <SimpleGrid type="container" cols={{ base: 2, '560px': 4 }} spacing="sm" my={6}>
        {options.map((option) => (
          <Checkbox key={option.value} {...option} />
        ))}
      </SimpleGrid>
    </Checkbox.Group>
  );
}
