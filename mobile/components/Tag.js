import { StyleSheet, View } from 'react-native';
import { corners, spacing } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function Tag({ tone = 'neutral', icon, label }) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon ? <Icon name={icon} tone={tone} size={13} /> : null}
      <Text kind="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: spacing.gap,
    paddingVertical: 3,
    borderRadius: corners.tag,
  },
  label: { flexShrink: 1 },
});
