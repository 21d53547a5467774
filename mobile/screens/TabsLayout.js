import { isAdmin } from '@scanstead/core/common/roles.js';
import { Tabs } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.js';
import { heights, textStyles } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { useAccount } from '../contexts/PhoneContext.js';
import { strings } from '../locales/index.js';

const { tabs } = strings.common;

export function TabsLayout() {
  const palette = usePalette();
  const height = heights.twoLineRow + useSafeAreaInsets().bottom;
  const user = useAccount((account) => account.user);

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: palette.accent.ink,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarLabelStyle: styles.label,
        tabBarStyle: {
          height,
          paddingTop: 4,
          backgroundColor: palette.card,
          borderColor: palette.line,
        },
      }}
    >
      <Tabs.Screen name="index" options={tab(tabs.services, 'scan')} />
      <Tabs.Screen name="history" options={tab(tabs.history, 'time')} />
      <Tabs.Protected guard={isAdmin(user)}>
        <Tabs.Screen name="admin" options={tab(tabs.admin, 'briefcase')} />
      </Tabs.Protected>
      <Tabs.Screen name="settings" options={tab(tabs.settings, 'settings')} />
    </Tabs>
  );
}

function tab(title, icon) {
  const tabBarIcon = ({ focused }) => <TabIcon name={icon} focused={focused} />;
  return { title, tabBarAccessibilityLabel: title, tabBarIcon };
}

function TabIcon({ name, focused }) {
  const { accent } = usePalette();
  if (!focused) return <Icon name={`${name}-outline`} size={22} />;
  return (
    <View style={[styles.pill, { backgroundColor: accent.tint }]}>
      <Icon name={name} size={22} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { ...textStyles.caption, marginTop: 2 },
  pill: { width: 56, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
});
