import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { corners, heights } from '../constants/metrics.js';
import { Banner } from './Banner.js';
import { FittedText } from './Text.js';

const TOP_GAP = 6;

const config = {
  notice: ({ text1, props }) => (
    <View style={styles.notice}>
      <FittedText>
        <Banner tone={props.tone} message={text1} />
      </FittedText>
    </View>
  ),
};

/** A light notice that goes away by itself. */
export function showNotice(message, tone = 'good') {
  Toast.show({ type: 'notice', text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showFailure({ message }) {
  showNotice(message, 'bad');
}

/**
 * Where notices appear: over the title, between the bar's buttons and above any verdict. Taps go
 * through them. The root layout holds the only one.
 */
export function Notices() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + TOP_GAP} />;
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'stretch',
    marginHorizontal: heights.row,
    borderRadius: corners.input,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
    pointerEvents: 'none',
  },
});
