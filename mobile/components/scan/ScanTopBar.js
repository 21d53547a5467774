import { StyleSheet, View } from 'react-native';
import { heights, spacing } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import { strings } from '../../locales/index.js';
import { IconButton } from '../Button.js';
import { Icon } from '../Icon.js';
import { goBack } from '../Screen.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { smoked } from './Pill.js';

/** The service, which is also the way back, and the controls of `lens` while the camera runs. */
export function ScanTopBar({ service, kiosk, lens }) {
  return (
    <View style={styles.bar}>
      <Tappable
        aria-label={strings.common.back}
        accessibilityHint={service.name}
        onPress={goBack}
        style={[styles.service, smoked]}
      >
        <Icon name={kiosk ? 'lock-closed' : 'chevron-back'} size={18} color={overCamera.ink} />
        <Text kind="strong" numberOfLines={1} style={styles.name}>
          {service.name}
        </Text>
      </Tappable>
      {lens ? (
        <View style={styles.lens}>
          <LensButton
            icon={lens.zoom > 0 ? 'search' : 'search-outline'}
            label={strings.scan.zoom(strings.scan.zoomLevels[lens.zoomLevel])}
            isOn={lens.zoom > 0}
            onPress={lens.zoomFurther}
          />
          <LensButton
            icon={lens.torch ? 'flashlight' : 'flashlight-outline'}
            label={strings.scan.torch}
            role="switch"
            aria-checked={lens.torch}
            isOn={lens.torch}
            onPress={lens.toggleTorch}
          />
        </View>
      ) : null}
    </View>
  );
}

function LensButton({ isOn, ...button }) {
  const color = isOn ? overCamera.onInk : overCamera.ink;
  return <IconButton color={color} style={[smoked, isOn && styles.on]} {...button} />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.gap },
  service: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: heights.touch,
    paddingLeft: 12,
    paddingRight: spacing.gutter,
    borderRadius: heights.touch / 2,
  },
  name: { flexShrink: 1, color: overCamera.ink },
  lens: { flexDirection: 'row', gap: spacing.gap },
  on: { backgroundColor: overCamera.ink },
});
