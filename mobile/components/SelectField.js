import { useState } from 'react';
import { strings } from '../locales/index.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { ListSection } from './ListSection.js';
import { SheetField } from './SheetField.js';

/** One choice among `options`, each `{ value, label }` with an optional `description` and `icon`. */
export function OptionList({ title, options, value, onChange }) {
  return (
    <ListSection title={title}>
      {options.map(({ value: own, ...row }) => (
        <ListRow
          key={String(own)}
          {...row}
          role="radio"
          aria-checked={own === value}
          onPress={() => onChange(own)}
          trailing={
            own === value ? (
              <Icon name="checkmark-circle" tone="accent" size={24} />
            ) : (
              <Icon name="ellipse-outline" size={24} />
            )
          }
        />
      ))}
    </ListSection>
  );
}

/** A field that opens its options in a sheet. */
export function SelectField({ options, value, onChange, ...field }) {
  const [open, setOpen] = useState(false);

  function choose(next) {
    setOpen(false);
    onChange(next);
  }

  return (
    <SheetField
      {...field}
      chosen={options.find((option) => option.value === value)?.label}
      placeholder={strings.common.choose}
      open={open}
      onOpenChange={setOpen}
    >
      <OptionList options={options} value={value} onChange={choose} />
    </SheetField>
  );
}
