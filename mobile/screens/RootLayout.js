import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Dimensions, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import { StillThereFrame } from '../components/kiosk/StillThere.js';
import { Notices } from '../components/Notices.js';
import { TapShield } from '../components/TapShield.js';
import { TABLET_SIDE } from '../constants/metrics.js';
import { usePalette } from '../contexts/PaletteContext.js';
import { useAccount } from '../contexts/PhoneContext.js';
import { ScanSessionProvider } from '../contexts/ScanSessionContext.js';
import { useReportUncaughtErrors } from '../hooks/useDiagnostics.js';
import { useSyncTriggers } from '../hooks/useSyncTriggers.js';

export function RootLayout() {
  const { ground } = usePalette();
  const user = useAccount((account) => account.user);
  const isTablet = useIsTablet();
  useSyncTriggers();
  useReportUncaughtErrors();
  const screenOptions = {
    headerShown: false,
    contentStyle: { backgroundColor: ground },
    // A phone stays upright, and a tablet turns to however it is mounted.
    orientation: isTablet ? 'all' : undefined,
  };

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <ScanSessionProvider>
        <StillThereFrame>
          <Portal.Host>
            <Stack screenOptions={screenOptions}>
              <Stack.Protected guard={user !== null}>
                <Stack.Screen name="(member)" />
              </Stack.Protected>
              <Stack.Protected guard={user === null}>
                <Stack.Screen name="(guest)" />
              </Stack.Protected>
            </Stack>
          </Portal.Host>
        </StillThereFrame>
      </ScanSessionProvider>
      <TapShield />
      <Notices />
    </GestureHandlerRootView>
  );
}

function useIsTablet() {
  // Renders again when a foldable phone is opened or closed.
  useWindowDimensions();
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= TABLET_SIDE;
}
