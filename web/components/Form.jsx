import { Select, Stack, Switch, Text, TextInput } from '@mantine/core';
import { useController } from 'react-hook-form';

/** `form` comes from `useSubmitForm`. */
export function Form({ form, children, ...stack }) {
  // React sends a dialog's submit on to any form that the dialog was opened from.
  function submit(event) {
    event.stopPropagation();
    form.submit(event);
  }
  return (
    <form noValidate onSubmit={submit}>
      <Stack {...stack}>{children}</Stack>
    </form>
  );
}

/** Binds a Mantine input, TextInput unless `as` names another, to one field of a react-hook-form. */
export function FormField({ as: Input = TextInput, control, name, hint, code, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;
  return (
    <Input
      {...field}
      value={field.value ?? ''}
      error={error}
      errorProps={{ role: 'alert' }}
      description={error ? null : hint}
      {...(code && AS_CODE)}
      {...rest}
    />
  );
}

/** Props for values and patterns, which the keyboard must not improve. */
export const AS_CODE = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  spellCheck: false,
  styles: { input: { fontFamily: 'var(--mantine-font-family-monospace)' } },
};

/** One choice among `options`, each `{ value, label }` with an optional `description`. */
export function SelectField({ options, value, onChange, ...rest }) {
  // Mantine takes only text as a value, and ours are also numbers and null.
  const data = options.map((option) => ({ ...option, value: JSON.stringify(option.value) }));
  const chosenOption = options.find((option) => option.value === value);
  return (
    <Select
      data={data}
      title={chosenOption?.label}
      value={chosenOption ? JSON.stringify(value) : null}
      onChange={(chosen) => onChange(JSON.parse(chosen))}
      placeholder="Choose…"
      maxDropdownHeight={340}
      styles={{ dropdown: { minWidth: 240 } }}
      renderOption={({ option }) => (
        <div>
          <Text size="sm" fw={option.value === JSON.stringify(value) ? 700 : 400}>
            {option.label}
          </Text>
          {option.description ? (
            <Text size="xs" c="dimmed">
              {option.description}
            </Text>
          ) : null}
        </div>
      )}
      {...rest}
    />
  );
}

export function FormSelectField({ control, name, hint, onChosen, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  const error = fieldState.error?.message;

  function choose(value) {
    field.onChange(value);
    onChosen?.(value);
  }
  return (
    <SelectField
      {...field}
      onChange={choose}
      error={error}
      description={error ? null : hint}
      {...rest}
    />
  );
}

export function FormSwitch({ control, name, hint, ...rest }) {
  const { value, ...field } = useController({ control, name }).field;
  return <Switch {...field} checked={Boolean(value)} description={hint} {...rest} />;
}
