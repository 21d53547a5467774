import { ScrollView, StyleSheet } from 'react-native';
import { useScanState } from '../../contexts/ScanSessionContext.js';
import { strings } from '../../locales/index.js';
import { captureTypeOf } from '../../scanning/session/selectors.js';
import { EmptyState } from '../EmptyState.js';
import { CAPTURE_ICONS } from './ScanDock.js';

const { keyboard, nfc } = strings.scan;

/** Stands where the camera's picture would, for a keyboard scanner and for tags. */
export function ReaderState() {
  const captureType = useScanState(captureTypeOf);
  const tagWords = useScanState(wordsForTags);
  const hasCard = useScanState(({ outcome }) => outcome !== null);
  if (hasCard) return null;
  const words = captureType === 'nfc' ? tagWords : keyboard;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.fill}
    >
      <EmptyState icon={CAPTURE_ICONS[captureType]} {...words} />
    </ScrollView>
  );
}

function wordsForTags({ tagReader, tagsNeedPress }) {
  if (tagReader === 'off') return nfc.off;
  return tagsNeedPress && tagReader === 'idle' ? nfc.idle : nfc.waiting;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
