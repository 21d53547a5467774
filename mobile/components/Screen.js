import { router } from 'expo-router';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { columns, heights, spacing } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { strings } from '../locales/index.js';
import { IconButton } from './Button.js';
import { FittedText, Text } from './Text.js';

/** Goes home when a link opened this screen with nothing behind it. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/**
 * The frame of every screen but Scan: title, scrolling content and a `footer` that stays above the
 * keyboard. A `tab` has the large title and no back button, which an `onBack` of null also leaves
 * out. A screen that brings its own list sets `scrolls` to false and gives the list `contentStyle`.
 * Each new `step` starts at the top.
 */
export function Screen(props) {
  const { title, tab, action, onBack = goBack, scrolls = true, step, footer, children } = props;
  const { ground, line } = usePalette();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: ground,
    paddingTop: insets.top,
    paddingBottom: tab ? 0 : insets.bottom,
  };

  // Android draws edge to edge, so the keyboard does not shrink the window there either.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-frame.paddingBottom}
      style={[styles.fill, { backgroundColor: ground }]}
    >
      <View style={[styles.fill, columns.page, frame]}>
        {title && tab ? <TabHeading title={title} action={action} /> : null}
        {title && !tab ? <TitleBar title={title} action={action} onBack={onBack} /> : null}
        {scrolls ? (
          <ScrollView
            key={step}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { borderTopColor: line }]}>
            <FittedText>{footer}</FittedText>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

function TabHeading({ title, action }) {
  return (
    <View style={styles.tabHeading}>
      <Text kind="tabTitle" role="heading" style={styles.fill}>
        {title}
      </Text>
      {action}
    </View>
  );
}

function TitleBar({ title, action, onBack }) {
  return (
    <View style={styles.titleBar}>
      <View style={styles.action}>
        {onBack ? (
          <IconButton icon="chevron-back" label={strings.common.back} onPress={onBack} />
        ) : null}
      </View>
      <Text inBar kind="title" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

export const contentStyle = {
  flexGrow: 1,
  gap: spacing.betweenSections,
  paddingHorizontal: spacing.gutter,
  paddingTop: 4,
  paddingBottom: spacing.inCard,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tabHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: heights.twoLineRow,
    paddingLeft: spacing.inCard,
    paddingRight: spacing.betweenSections,
  },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: heights.row,
    paddingHorizontal: spacing.gap,
  },
  title: { flex: 1, textAlign: 'center' },
  action: { minWidth: heights.touch },
  footer: {
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.betweenSections,
    borderTopWidth: 1,
  },
});
