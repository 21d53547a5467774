import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { corners } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';

/** Icons only decorate: the words beside them, or their button's label, speak to screen readers. */
export function Icon({ name, size = 20, tone, color }) {
  const palette = usePalette();
  const toned = tone ? palette[tone].ink : palette.textMuted;
  return <Ionicons name={name} size={size} color={color ?? toned} aria-hidden />;
}

export function IconTile({ name, tone = 'accent', size = 40 }) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: corners.tile, alignItems: 'center', justifyContent: 'center' },
});
