import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { Notices } from '../components/Notices.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { useAccount } from '../contexts/PhoneContext.js';
import { useReportUncaughtErrors } from '../hooks/useDiagnostics.js';
import { useSyncTriggers } from '../hooks/useSyncTriggers.js';

export function RootLayout() {
  const { ground } = usePalette();
  const user = useAccount((account) => account.user);
  useSyncTriggers();
  useReportUncaughtErrors();

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <Portal.Host>
        <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: ground } }}>
          <Stack.Protected guard={user !== null}>
            <Stack.Screen name="(member)" />
          </Stack.Protected>
          <Stack.Protected guard={user === null}>
            <Stack.Screen name="(guest)" />
          </Stack.Protected>
        </Stack>
      </Portal.Host>
      <Notices />
    </GestureHandlerRootView>
  );
}
