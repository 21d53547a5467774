import { StyleSheet, View } from 'react-native';
import { corners } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';

/** Keeps words and icons readable over any picture. */
export const darkBackground = {
  backgroundColor: overCamera.backdrop,
  borderColor: overCamera.edge,
  borderWidth: 1,
};

export function Pill({ icon, tone, label, inBar, style }) {
  return (
    <View style={[styles.pill, darkBackground, style]}>
      {icon ? <Icon name={icon} tone={tone} size={15} /> : null}
      <Text inBar={inBar} kind="section" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: corners.chip,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1, textAlign: 'center', color: overCamera.ink },
});
