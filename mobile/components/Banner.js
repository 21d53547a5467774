import { StyleSheet, View } from 'react-native';
import { corners, heights, spacing } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { useHasRoomInRow } from '../hooks/useRoom.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

const ICONS = {
  good: 'checkmark-circle',
  warning: 'warning',
  bad: 'alert-circle',
  neutral: 'information-circle',
  accent: 'information-circle',
};

/** A notice that stays, with an optional `action`: `{ label, onPress }`. Without a message, nothing. */
export function Banner({ tone = 'bad', icon, message, action }) {
  const backgroundColor = usePalette()[tone].tint;
  const hasRoom = useHasRoomInRow();
  if (!message) return null;

  return (
    <View role="alert" aria-live="polite" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <View style={[styles.words, hasRoom && styles.sideBySide]}>
        <Text kind="section" tone={tone} style={styles.message}>
          {message}
        </Text>
        {action ? (
          <Tappable onPress={() => action.onPress()} style={styles.action}>
            <Text kind="section" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Tappable>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: corners.input,
  },
  words: { flex: 1, alignItems: 'flex-start' },
  sideBySide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 10,
  },
  message: { flexShrink: 1, maxWidth: '100%', paddingVertical: spacing.betweenSections },
  action: {
    minWidth: heights.touch,
    minHeight: heights.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
