import { readCell } from '@scanstead/core/cells/readCell.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { strings } from '../../locales/index.js';
import { Button } from '../Button.js';
import { Field, useInputBox } from '../Field.js';
import { Icon } from '../Icon.js';
import { Sheet } from '../Sheet.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

const words = strings.useCases.pad;
const ERASE = 'erase';
const KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '.', '0', ERASE];
const KEY_NAMES = { '.': words.point, [ERASE]: words.erase };
const TYPEABLE = /^\d{0,7}(\.\d{0,4})?$/;
const THREE_DECIMALS = /\.\d{3}$/;

/**
 * A sheet that asks for a `number` or a `price`. It has its own keys, because a phone hides its
 * keyboard while a scanner is paired. What `onDone` throws is shown under the number.
 */
export function NumberPad({ title, label, type, placeholder, onDone, onClose }) {
  const [typed, setTyped] = useState('');
  const done = useMutation({ mutationFn: async () => onDone(readTyped(type, typed)) });
  const box = useInputBox({ focused: true, error: done.error });

  function press(key) {
    if (done.isError) done.reset();
    setTyped((before) => {
      const next = key === ERASE ? before.slice(0, -1) : before + key;
      return TYPEABLE.test(next) ? next : before;
    });
  }

  const footer = (
    <Button
      label={strings.common.done}
      disabled={!/\d/.test(typed)}
      busy={done.isPending}
      onPress={done.mutate}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Field label={label} error={done.error?.message}>
        <View style={box}>
          <Text kind="tabTitle" muted={!typed} aria-live="polite" style={styles.number}>
            {typed || placeholder}
          </Text>
        </View>
      </Field>
      <View style={styles.keys}>
        {KEYS.map((key) => (
          <Key key={key} face={key} onPress={() => press(key)} />
        ))}
      </View>
    </Sheet>
  );
}

/** On this pad a point is never a thousands mark, which a fourth decimal makes plain to core. */
function readTyped(type, typed) {
  const text = THREE_DECIMALS.test(typed) || typed.endsWith('.') ? `${typed}0` : typed;
  return readCell(type, text).value;
}

function Key({ face, onPress }) {
  const { well, text } = usePalette();
  return (
    <Tappable
      aria-label={KEY_NAMES[face] ?? face}
      onPress={onPress}
      style={[styles.key, { backgroundColor: well }]}
    >
      {face === ERASE ? (
        <Icon name="backspace-outline" size={24} color={text} />
      ) : (
        <Text kind="heading">{face}</Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  number: { flex: 1, paddingVertical: 10, paddingRight: 14, textAlign: 'right' },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: heights.mainButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.button,
  },
});
