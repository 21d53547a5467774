import { StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { corners, spacing } from '../constants/metrics.js';
import { PaletteProvider, usePalette } from '../contexts/PaletteContext.js';
import { useKeyboardPutAway } from '../hooks/useKeyboardPutAway.js';
import { strings } from '../locales/index.js';
import { Button } from './Button.js';
import { Card } from './Card.js';
import { Text } from './Text.js';

/** Guards something that cannot be undone. */
export function ConfirmDialog(props) {
  const { visible, title, message, confirmLabel, cancelLabel, busy, onConfirm, onCancel } = props;
  const { scheme } = usePalette();
  useKeyboardPutAway(visible);
  if (!visible) return null;

  return (
    <Portal>
      <PaletteProvider scheme={scheme}>
        <Modal
          visible
          onDismiss={onCancel}
          overlayAccessibilityLabel={strings.common.dismiss}
          contentContainerStyle={styles.dialog}
        >
          <Card role="alertdialog">
            <Text kind="heading" role="heading">
              {title}
            </Text>
            <Text muted style={styles.message}>
              {message}
            </Text>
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
  dialog: { marginHorizontal: spacing.inCard, borderRadius: corners.card },
  message: { marginBottom: spacing.gap },
});
