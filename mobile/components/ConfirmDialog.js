import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { columns, corners, spacing } from '../constants/metrics.js';
import { PaletteProvider, usePalette } from '../contexts/PaletteContext.js';
import { useKeyboardPutAway } from '../hooks/useKeyboardPutAway.js';
import { strings } from '../locales/index.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { useShieldOnClose } from './TapShield.js';
import { Text } from './Text.js';

/** Large text scrolls past this share of the window, so that the buttons stay on screen. */
const WORDS_SHARE_OF_HEIGHT = 0.5;

/** Guards something that cannot be undone. */
export function ConfirmDialog(props) {
  const { visible, title, message, confirmLabel, cancelLabel, busy, onConfirm, onCancel } = props;
  const { scheme } = usePalette();
  const maxHeight = useWindowDimensions().height * WORDS_SHARE_OF_HEIGHT;
  useKeyboardPutAway(visible);
  useShieldOnClose(visible);
  if (!visible) return null;

  return (
    <Portal>
      <PaletteProvider scheme={scheme}>
        <Modal
          visible
          onDismiss={onCancel}
          overlayAccessibilityLabel={strings.common.dismiss}
          style={styles.around}
          contentContainerStyle={styles.dialog}
        >
          <Card role="alertdialog">
            <ScrollView
              style={{ maxHeight }}
              contentContainerStyle={styles.words}
              alwaysBounceVertical={false}
            >
              <Text kind="heading" role="heading">
                {title}
              </Text>
              <Text muted>{message}</Text>
            </ScrollView>
            <Button kind="danger" label={confirmLabel} busy={busy} onPress={onConfirm} />
            <Button
              kind="secondary"
              label={cancelLabel ?? strings.common.cancel}
              onPress={onCancel}
            />
          </Card>
        </Modal>
      </PaletteProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  around: { paddingHorizontal: spacing.inCard },
  dialog: { ...columns.dialog, borderRadius: corners.card },
  words: { gap: spacing.betweenSections, paddingBottom: spacing.gap },
});
