import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../constants/metrics.js';
import { strings } from '../locales/index.js';
import { Field, useInputBox } from './Field.js';
import { Icon } from './Icon.js';
import { ListRow } from './ListRow.js';
import { ListSection } from './ListSection.js';
import { Sheet } from './Sheet.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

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
export function SelectField({ label, hint, error, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const box = useInputBox({ focused: open, error });
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? strings.common.choose;

  function show() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function choose(next) {
    setOpen(false);
    onChange(next);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Tappable aria-label={`${label}: ${shown}`} onPress={show} style={[box, styles.box]}>
        <Text muted={!chosen} style={styles.chosen}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Tappable>
      <Sheet visible={open} title={label} onClose={() => setOpen(false)}>
        <OptionList options={options} value={value} onChange={choose} />
      </Sheet>
    </Field>
  );
}

export function FormSelectField({ control, name, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.gap, paddingRight: 14, paddingVertical: spacing.gap },
  chosen: { flex: 1 },
});
