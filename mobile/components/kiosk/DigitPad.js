import { StyleSheet, View } from 'react-native';
import { fonts } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { strings } from '../../locales/index.js';
import { IconButton } from '../Button.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

const KEY_WIDTH = 68;
const KEY_GAP = 24;

export function DigitPad({ disabled, maySubmit, onDigit, onErase, onSubmit }) {
  const { accent, card, line } = usePalette();
  const digitKey = (digit) => (
    <Tappable
      key={digit}
      disabled={disabled}
      onPress={() => onDigit(digit)}
      style={[styles.key, styles.outlined, { backgroundColor: card, borderColor: line }]}
    >
      <Text kind="tabTitle" style={styles.digit}>
        {digit}
      </Text>
    </Tappable>
  );

  return (
    <View style={styles.pad}>
      {[...'123456789'].map(digitKey)}
      <IconButton
        icon="backspace-outline"
        label={strings.kiosk.erase}
        disabled={disabled}
        onPress={onErase}
        style={styles.key}
      />
      {digitKey('0')}
      <IconButton
        icon="lock-open"
        label={strings.kiosk.unlock}
        color={accent.onFill}
        disabled={disabled || !maySubmit}
        onPress={onSubmit}
        style={[styles.key, { backgroundColor: accent.fill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    width: 3 * (KEY_WIDTH + KEY_GAP),
    columnGap: KEY_GAP,
    rowGap: 12,
  },
  key: {
    width: KEY_WIDTH,
    height: KEY_WIDTH,
    borderRadius: KEY_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1 },
  digit: { fontFamily: fonts.medium },
});
