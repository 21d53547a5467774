import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columns, corners, heights, spacing } from '../constants/metrics.js';
import { PaletteProvider, usePalette } from '../contexts/PaletteContext.js';
import { useKeyboardPutAway } from '../hooks/useKeyboardPutAway.js';
import { strings } from '../locales/index.js';
import { IconButton } from './Button.js';
import { useShieldOnClose } from './TapShield.js';
import { FittedText, Text } from './Text.js';

/** A panel from the bottom edge. Its close button, the backdrop and Android's back button close it. */
export function Sheet({ visible = true, title, onClose, footer, children }) {
  const { ground, line, scheme } = usePalette();
  const insets = useSafeAreaInsets();
  useKeyboardPutAway(visible);
  useShieldOnClose(visible);
  if (!visible) return null;

  const panel = { backgroundColor: ground, borderColor: line, paddingBottom: insets.bottom };
  return (
    <Portal>
      <PaletteProvider scheme={scheme}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <View style={styles.fill}>
            <Modal
              visible
              onDismiss={onClose}
              overlayAccessibilityLabel={strings.common.dismiss}
              style={styles.atBottom}
              contentContainerStyle={[styles.panel, panel]}
            >
              <View style={styles.heading}>
                <Text inBar kind="title" role="heading" numberOfLines={3} style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon="close" label={strings.common.close} onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              {footer ? (
                <View style={[styles.content, styles.footer]}>
                  <FittedText>{footer}</FittedText>
                </View>
              ) : null}
            </Modal>
          </View>
        </KeyboardAvoidingView>
      </PaletteProvider>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  atBottom: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: heights.touch },
  panel: {
    ...columns.overCamera,
    // On iOS, Paper keeps flex styles from the view that holds the content.
    maxHeight: '100%',
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
    borderTopWidth: 1,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.inCard,
    paddingRight: spacing.gap,
    paddingVertical: spacing.gap,
  },
  content: {
    gap: spacing.betweenSections,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  footer: { paddingTop: spacing.gap },
});
