import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { Field, useInputBox } from '../Field.js';
import { Icon } from '../Icon.js';
import { ListRow } from '../ListRow.js';
import { ListSection } from '../ListSection.js';
import { Sheet } from '../Sheet.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

/** A form's field that opens a sheet of options to tick. */
export function SeveralField({ control, name, label, hint, placeholder, options }) {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const error = fieldState.error?.message;
  const box = useInputBox({ focused: open, error });
  const isTicked = ({ value }) => field.value.includes(value);
  const shown =
    options
      .filter(isTicked)
      .map((option) => option.label)
      .join(', ') || placeholder;
  const close = () => setOpen(false);

  function show() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function toggle(option) {
    const others = field.value.filter((value) => value !== option.value);
    field.onChange(isTicked(option) ? others : [...others, option.value]);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        disabled={options.length === 0}
        onPress={show}
        style={[box, styles.box]}
      >
        <Text style={styles.shown}>{shown}</Text>
        <Icon name="chevron-down" size={18} />
      </Tappable>
      <Sheet
        visible={open}
        title={label}
        onClose={close}
        footer={<Button label={strings.common.done} onPress={close} />}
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
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: 14, paddingVertical: 8 },
  shown: { flex: 1 },
});
