import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { heights, spacing } from '../../constants/metrics.js';
import { overCamera } from '../../constants/overCamera.js';
import {
  useCameraState,
  useScanService,
  useScanSession,
  useScanState,
} from '../../contexts/ScanSessionContext.js';
import { useLens } from '../../hooks/scan/useLens.js';
import { useHasRoomInBar } from '../../hooks/useRoom.js';
import { strings } from '../../locales/index.js';
import { isRunning } from '../../scanning/camera.js';
import { usesCamera } from '../../scanning/session/selectors.js';
import { openSheet } from '../../scanning/session/sheets.js';
import { PHASE } from '../../scanning/session/state.js';
import { Icon } from '../Icon.js';
import { goBack } from '../Screen.js';
import { Tappable } from '../Tappable.js';
import { Text } from '../Text.js';
import { darkBackground } from './Pill.js';

const BACK = { label: strings.common.back, icon: 'chevron-back', go: goBack };
const OUT_OF_KIOSK = {
  label: strings.common.tabs.settings,
  icon: 'lock-closed',
  go: () => router.dismissTo('/settings'),
};

/** About how wide each character makes a name that runs over two lines. */
const POINTS_PER_CHARACTER = 6;

/**
 * The service, which is also the way out, and the camera's controls. A long name pushes these to a
 * second row, unless a card needs the room.
 */
export function ScanTopBar({ torch, onTorch }) {
  const session = useScanSession();
  const { name, kiosk } = useScanService();
  const wayOut = kiosk ? OUT_OF_KIOSK : BACK;
  const { isFront } = useLens();
  const hasTorch = useCameraState(isRunning) && !isFront;
  const hasRoom = useHasRoomInBar();
  const hasCard = useScanState(
    ({ outcome, phase }) => outcome !== null || phase === PHASE.checking,
  );

  return (
    <View style={[styles.bar, !hasCard && styles.wrapping]}>
      <View style={[styles.roomForName, { flexBasis: name.length * POINTS_PER_CHARACTER }]}>
        <Tappable
          aria-label={wayOut.label}
          accessibilityHint={name}
          onPress={wayOut.go}
          style={[styles.service, darkBackground]}
        >
          <Icon name={wayOut.icon} size={18} color={overCamera.ink} />
          <Text
            inBar
            kind={hasRoom ? 'strong' : 'section'}
            numberOfLines={hasCard ? 2 : 3}
            style={styles.name}
          >
            {name}
          </Text>
        </Tappable>
      </View>
      <View style={styles.buttons}>
        {kiosk ? (
          <RoundButton
            aria-label={strings.kiosk.setUp.title}
            icon="options-outline"
            onPress={() => openSheet(session, { kind: 'pinForSetUp' })}
          />
        ) : (
          <LensButtons />
        )}
        {hasTorch ? (
          <RoundButton
            role="switch"
            aria-label={strings.scan.torch}
            aria-checked={torch}
            icon={torch ? 'flashlight' : 'flashlight-outline'}
            isOn={torch}
            onPress={() => onTorch(!torch)}
          />
        ) : null}
      </View>
    </View>
  );
}

/** The switch stays when a camera fails to start, since the other one may work. */
function LensButtons() {
  const lens = useLens();
  const needsCamera = useScanState(usesCamera);
  const isDenied = useCameraState(({ status }) => status.problem === 'denied');
  if (!needsCamera || isDenied) return null;
  return (
    <>
      <RoundButton
        role="switch"
        aria-label={strings.scan.frontCamera}
        aria-checked={lens.isFront}
        icon="camera-reverse-outline"
        isOn={lens.isFront}
        onPress={lens.flip}
      />
      <RoundButton
        aria-label={lens.isClosest ? strings.scan.zoomOut : strings.scan.zoomIn}
        icon="search-outline"
        sign={lens.isClosest ? 'remove' : 'add'}
        isOn={lens.zoomStep > 0}
        onPress={lens.stepZoom}
      />
    </>
  );
}

/** `sign` is a small icon inside the magnifier's glass. */
function RoundButton({ icon, sign, isOn, ...button }) {
  const color = isOn ? overCamera.onInk : overCamera.ink;
  return (
    <Tappable style={[styles.round, darkBackground, isOn && styles.on]} {...button}>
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
  bar: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.gap },
  wrapping: { flexWrap: 'wrap' },
  roomForName: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  service: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 4,
    minHeight: heights.touch,
    paddingLeft: spacing.gap,
    paddingRight: spacing.betweenSections,
    borderRadius: heights.touch / 2,
  },
  name: { flexShrink: 1, color: overCamera.ink },
  buttons: { flexDirection: 'row', gap: spacing.gap },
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
