import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, largestScales, spacing } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { useKioskField } from '../hooks/kiosk/useKioskField.js';
import { strings } from '../locales/index.js';
import { IconButton } from './Button.js';
import { Field, useInputBox } from './Field.js';
import { Icon } from './Icon.js';

/** Props for usernames, addresses and codes, which the keyboard must not improve. */
export const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

/** A labelled TextInput. `password` adds the eye, and `code` is for values and patterns. */
export function TextField({ label, hint, error, password, code, onBlur, ...input }) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = useInputBox({ focused, error });

  function blur() {
    setFocused(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={box}>
        <BareInput
          aria-label={label}
          secureTextEntry={password && !revealed}
          onFocus={() => setFocused(true)}
          onBlur={blur}
          style={[code && styles.code, input.multiline && styles.multiline]}
          {...((password || code) && AS_TYPED)}
          {...input}
        />
        {password ? (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? strings.common.hideTyping : strings.common.showTyping}
            color={palette.textMuted}
            onPress={() => setRevealed(!revealed)}
          />
        ) : null}
      </View>
    </Field>
  );
}

/** A TextField bound to one field of a react-hook-form. */
export function FormTextField({ control, name, ...rest }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function SearchField({ label, value, onChangeText, ...input }) {
  const { textMuted } = usePalette();
  return (
    <View style={[useInputBox(), styles.search]}>
      <Icon name="search-outline" size={18} />
      <BareInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxFontSizeMultiplier={largestScales.inBar}
        enterKeyHint="search"
        {...AS_TYPED}
        {...input}
      />
      {value ? (
        <IconButton
          icon="close-circle"
          label={strings.common.clearSearch}
          color={textMuted}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

function BareInput({ style, ...input }) {
  const { text, textMuted } = usePalette();
  const ownText = useOwnText(input);
  const inKiosk = useKioskField({ ...input, ...ownText });
  return (
    <TextInput
      maxFontSizeMultiplier={largestScales.any}
      placeholderTextColor={textMuted}
      style={[styles.input, { color: text }, style]}
      {...input}
      {...ownText}
      {...inKiosk}
    />
  );
}

/**
 * Keeps the text in the field itself, and follows `value` when that changes. In a sheet, a `value` kept
 * outside arrives one render late, and React Native would put the old text back after every key.
 */
function useOwnText({ value, onChangeText }) {
  const [text, setText] = useState(value);
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    setText(value);
  }

  function change(typed) {
    setText(typed);
    onChangeText(typed);
  }
  return { value: text, onChangeText: change };
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 14,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  code: { fontFamily: fonts.code },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  search: { gap: spacing.gap },
});
