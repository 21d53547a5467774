import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { heights, spacing } from '../../constants/metrics.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { strings } from '../../locales/index.js';
import { IconButton } from '../Button.js';
import { Text } from '../Text.js';
import { BatchResults } from './BatchResults.js';
import { CodeChooser } from './CodeChooser.js';

const PHOTO_SHARE_OF_HEIGHT = 0.36;

/** Covers the camera with what one still held. Android's back button closes it. */
export function ManyCodes({ scanner }) {
  const { many } = scanner;
  const { ground } = usePalette();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const photoSize = {
    width: scanner.camera.view.width - 2 * spacing.gutter,
    height: height * PHOTO_SHARE_OF_HEIGHT,
  };
  const page = { backgroundColor: ground, paddingTop: insets.top, paddingBottom: insets.bottom };
  const Content = many.found.choosing ? CodeChooser : BatchResults;

  return (
    <Modal
      visible
      onDismiss={many.close}
      style={styles.edgeToEdge}
      contentContainerStyle={styles.fullHeight}
    >
      <View style={[styles.fill, page]}>
        <View style={styles.heading}>
          <Text kind="title" role="heading" style={styles.fill}>
            {strings.scan.batch.title(many.found.reads.length)}
          </Text>
          <IconButton icon="close" label={strings.common.close} onPress={many.close} />
        </View>
        <Content scanner={scanner} photoSize={photoSize} />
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
