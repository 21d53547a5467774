import { useState } from 'react';
import { useController } from 'react-hook-form';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { SheetField } from '../SheetField.js';

/** A form's field that opens a sheet of options to tick. */
export function SeveralField({ control, name, label, hint, placeholder, options }) {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const isTicked = ({ value }) => field.value.includes(value);
  const tickedLabels = options.filter(isTicked).map((option) => option.label);

  function toggle(option) {
    const others = field.value.filter((value) => value !== option.value);
    field.onChange(isTicked(option) ? others : [...others, option.value]);
  }

  return (
    <SheetField
      label={label}
      hint={hint}
      error={fieldState.error?.message}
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
