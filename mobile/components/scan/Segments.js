import { StyleSheet, View } from 'react-native';
import { heights, spacing } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import { Icon } from '../Icon.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { darkBackground } from './Pill.js';

/** One choice among `options`, each `{ value, label }`. An `icon` is shown in place of the label. */
export function Segments({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, darkBackground]}>
      {options.map((option) => (
        <Segment
          key={option.label}
          option={option}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

function Segment({ option: { label, icon }, chosen, onPress }) {
  const color = chosen ? overCamera.onInk : overCamera.ink;
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.segment, chosen && styles.chosen]}
    >
      {icon ? (
        <Icon name={icon} color={color} />
      ) : (
        <Text kind="section" style={[styles.label, { color }]}>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: heights.touch },
  segment: {
    minWidth: heights.touch,
    minHeight: heights.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: heights.touch / 2,
  },
  chosen: { backgroundColor: overCamera.ink },
  label: { paddingHorizontal: spacing.gutter },
});
