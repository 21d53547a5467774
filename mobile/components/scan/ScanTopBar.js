import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { heights, spacing } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import { strings } from '../../locales/index.js';
import { Icon } from '../Icon.js';
import { goBack } from '../Screen.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { smoked } from './Pill.js';

const BACK = { label: strings.common.back, icon: 'chevron-back', go: goBack };
const OUT_OF_KIOSK = {
  label: strings.common.tabs.settings,
  icon: 'lock-closed',
  go: () => router.dismissTo('/settings'),
};

/** The service, which is also the way out, and the controls of `lens` while the camera runs. */
export function ScanTopBar({ service, kiosk, lens }) {
  const wayOut = kiosk ? OUT_OF_KIOSK : BACK;
  return (
    <View style={styles.bar}>
      <Tappable
        aria-label={wayOut.label}
        accessibilityHint={service.name}
        onPress={wayOut.go}
        style={[styles.service, smoked]}
      >
        <Icon name={wayOut.icon} size={18} color={overCamera.ink} />
        <Text inBar kind="strong" numberOfLines={1} style={styles.name}>
          {service.name}
        </Text>
      </Tappable>
      {lens ? (
        <View style={styles.lens}>
          <LensButton
            aria-label={lens.isClosest ? strings.scan.zoomOut : strings.scan.zoomIn}
            icon="search-outline"
            sign={lens.isClosest ? 'remove' : 'add'}
            isOn={lens.zoom > 0}
            onPress={lens.stepZoom}
          />
          <LensButton
            role="switch"
            aria-label={strings.scan.torch}
            aria-checked={lens.torch}
            icon={lens.torch ? 'flashlight' : 'flashlight-outline'}
            isOn={lens.torch}
            onPress={lens.toggleTorch}
          />
        </View>
      ) : null}
    </View>
  );
}

/** `sign` is a small icon inside the magnifier's glass. */
function LensButton({ icon, sign, isOn, ...button }) {
  const color = isOn ? overCamera.onInk : overCamera.ink;
  return (
    <Tappable style={[styles.round, smoked, isOn && styles.on]} {...button}>
      <Icon name={icon} size={22} color={color} />
      {sign ? (
        <View style={styles.sign}>
          <Icon name={sign} size={12} color={color} />
        </View>
      ) : null}
    </Tappable>
  );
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
  round: {
    width: heights.touch,
    height: heights.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: heights.touch / 2,
  },
  on: { backgroundColor: overCamera.ink },
  sign: { position: 'absolute', paddingRight: 3, paddingBottom: 3 },
});
