import { ActivityIndicator, StyleSheet } from 'react-native';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import { Icon } from '../Icon.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';

/** The one big button over the camera, wide enough to hit without looking. */
export function TriggerButton({ label, icon = 'scan', busy, onPress }) {
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      style={styles.trigger}
    >
      {busy ? (
        <ActivityIndicator color={overCamera.onInk} />
      ) : (
        <Icon name={icon} color={overCamera.onInk} />
      )}
      <Text kind="title" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    minHeight: heights.row,
    borderRadius: corners.button,
    borderWidth: 1,
    borderColor: overCamera.shade,
    backgroundColor: overCamera.ink,
  },
  label: { color: overCamera.onInk },
});
