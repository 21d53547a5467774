import { Image, StyleSheet, View } from 'react-native';
import brand from '../../brand/brand.json';
import icon from '../../brand/icon.png';
import { corners, heights, spacing } from '../../constants/metrics.js';
import { strings } from '../../locales/index.js';
import { IconButton } from '../Button.js';
import { goBack, Screen } from '../Screen.js';
import { Text } from '../Text.js';

/** The frame of the screens before sign-in. The `first` shows the app's mark, the others a way back. */
export function GuestScreen({ first, title, lead, children }) {
  return (
    <Screen>
      {first ? (
        <View style={styles.brand}>
          <Image source={icon} style={styles.icon} aria-hidden />
          <Text kind="heading">{brand.name}</Text>
        </View>
      ) : (
        <IconButton
          icon="chevron-back"
          label={strings.common.back}
          onPress={goBack}
          style={styles.back}
        />
      )}
      <View style={styles.heading}>
        <Text kind="tabTitle" role="heading">
          {title}
        </Text>
        <Text muted>{lead}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.betweenSections,
    marginTop: spacing.inCard,
    paddingHorizontal: 4,
  },
  icon: { width: heights.touch, height: heights.touch, borderRadius: corners.tile },
  back: { marginTop: 2, marginLeft: -spacing.gap },
  heading: { gap: 6, paddingHorizontal: 4, paddingVertical: spacing.gap },
});
