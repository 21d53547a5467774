import { useState } from 'react';
import { useController } from 'react-hook-form';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { SheetField } from '../SheetField.js';

/** `SeveralChoices` for one field of a react-hook-form. */
export function SeveralField({ control, name, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SeveralChoices
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** A field that opens a sheet of options to tick. `value` lists them in the order of ticking. */
export function SeveralChoices({ label, hint, error, placeholder, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const isTicked = (option) => value.includes(option.value);
  const tickedLabels = value.flatMap(
    (ticked) => options.find((option) => option.value === ticked)?.label ?? [],
  );

  function toggle(option) {
    const others = value.filter((ticked) => ticked !== option.value);
    onChange(isTicked(option) ? others : [...others, option.value]);
  }

  return (
    <SheetField
      label={label}
      hint={hint}
      error={error}
      chosen={tickedLabels.join(', ')}
      placeholder={placeholder}
      disabled={options.length === 0}
      open={open}
      onOpenChange={setOpen}
      footer={<Button label={strings.common.done} onPress={() => setOpen(false)} />}
    >
      <ListSection>
        {options.map((option) => (
          <ListRow
            key={option.value}
            label={option.label}
            description={option.description}
            role="checkbox"
            aria-checked={isTicked(option)}
            onPress={() => toggle(option)}
            trailing={
              isTicked(option) ? (
                <Icon name="checkbox" tone="accent" size={24} />
              ) : (
                <Icon name="square-outline" size={24} />
              )
            }
          />
        ))}
      </ListSection>
    </SheetField>
  );
}
