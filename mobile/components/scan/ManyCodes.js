import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columns, heights, spacing } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { useCameraState, useScanSession, useScanState } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { closeBatch } from '../../scanning/session/batch.js';
import { PHASE } from '../../scanning/session/state.js';
import { IconButton } from '../Button.js';
import { Text } from '../Text.js';
import { BatchResults } from './BatchResults.js';
import { CodeChooser } from './CodeChooser.js';

const PHOTO_SHARE_OF_HEIGHT = 0.36;

/** Covers the camera with what one still held. Android's back button closes it. */
export function ManyCodes() {
  const session = useScanSession();
  const batch = useScanState((state) => state.batch);
  const isChoosing = useScanState(({ phase }) => phase === PHASE.choosing);
  const width = useCameraState(({ view }) => Math.min(view.width, columns.page.maxWidth));
  const { ground } = usePalette();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (!batch) return null;

  const close = () => closeBatch(session);
  const photoSize = { width: width - 2 * spacing.gutter, height: height * PHOTO_SHARE_OF_HEIGHT };
  const page = { backgroundColor: ground, paddingTop: insets.top, paddingBottom: insets.bottom };
  const Content = isChoosing ? CodeChooser : BatchResults;

  return (
    <Modal
      visible
      onDismiss={close}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.fullHeight}
    >
      <View style={[styles.fill, page]}>
        <View style={[styles.fill, columns.page]}>
          <View style={styles.heading}>
            <Text inBar kind="title" role="heading" style={styles.fill}>
              {strings.scan.batch.title(batch.reads.length)}
            </Text>
            <IconButton icon="close" label={strings.common.close} onPress={close} />
          </View>
          <Content batch={batch} photoSize={photoSize} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS, Paper keeps flex styles from the view that holds the content.
  fullHeight: { height: '100%' },
  edgeToEdge: { marginTop: 0, marginBottom: 0 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: heights.row,
    paddingLeft: spacing.inCard,
    paddingRight: spacing.gap,
  },
});
