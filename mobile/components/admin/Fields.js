import { useController } from 'react-hook-form';
import { strings } from '../../locales/index.js';
import { SwitchRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { SelectField } from '../SelectField.js';
import { AS_TYPED, FormTextField } from '../TextField.js';
import { SeveralField } from './SeveralField.js';

/** iOS's number pads have no minus sign. Android shows its full keyboard for this. */
const WITH_PUNCTUATION = { keyboardType: 'numbers-and-punctuation', ...AS_TYPED };

const TEXT_INPUTS = {
  lines: { multiline: true },
  code: { code: true },
  email: { inputMode: 'email', ...AS_TYPED },
  url: { inputMode: 'url', placeholder: 'https://', ...AS_TYPED },
  digits: { inputMode: 'numeric' },
  number: WITH_PUNCTUATION,
  day: { ...WITH_PUNCTUATION, placeholder: strings.admin.dayFormat },
  time: { ...WITH_PUNCTUATION, placeholder: 'HH:MM' },
  password: { password: true },
  pin: { password: true, inputMode: 'numeric' },
};

const CHOICES = { select: OneField, several: SeveralField, switch: SwitchField };

/** Draws the fields that client/admin/fields.js describes. */
export function Fields({ control, fields }) {
  return fields.map(({ type, ...field }) => {
    const Input = CHOICES[type] ?? FormTextField;
    return <Input key={field.name} control={control} {...TEXT_INPUTS[type]} {...field} />;
  });
}

function OneField({ control, name, onChosen, ...rest }) {
  const { field, fieldState } = useController({ control, name });

  function choose(value) {
    if (value === field.value) return;
    field.onChange(value);
    onChosen?.(value);
  }
  return (
    <SelectField
      value={field.value}
      onChange={choose}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

function SwitchField({ control, name, label, hint }) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <ListSection>
      <SwitchRow label={label} description={hint} value={value} onChange={onChange} />
    </ListSection>
  );
}
