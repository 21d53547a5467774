import { Keyboard, StyleSheet } from 'react-native';
import { spacing } from '../constants/metrics.js';
import { Field, useInputBox } from './Field.js';
import { Icon } from './Icon.js';
import { Sheet } from './Sheet.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

/** A field that shows what is `chosen`, or else its `placeholder`, and opens a sheet of `children`. */
export function SheetField(props) {
  const {
    label,
    hint,
    error,
    chosen,
    placeholder,
    disabled,
    open,
    onOpenChange,
    footer,
    children,
  } = props;
  const box = useInputBox({ focused: open, error });
  const shown = chosen || placeholder;

  function show() {
    Keyboard.dismiss();
    onOpenChange(true);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={show}
        style={[box, styles.box]}
      >
        <Text muted={!chosen} style={styles.shown}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Tappable>
      <Sheet visible={open} title={label} footer={footer} onClose={() => onOpenChange(false)}>
        {children}
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { gap: spacing.gap, paddingRight: 14, paddingVertical: spacing.gap },
  shown: { flex: 1 },
});
