import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '../components/EmptyState.js';
import { contentStyle } from '../components/Screen.js';
import { PaletteProvider, usePalette } from '../contexts/PaletteContext.js';
import { strings } from '../locales/index.js';

/** Shown in place of the whole app when its database will not open, as on a full phone. */
export function CannotOpenScreen({ onRetry }) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <PaletteProvider>
      <Explanation onRetry={onRetry} />
    </PaletteProvider>
  );
}

function Explanation({ onRetry }) {
  const backgroundColor = usePalette().ground;
  const action = { label: strings.common.tryAgain, onPress: onRetry };
  return (
    <ScrollView style={{ backgroundColor }} contentContainerStyle={contentStyle}>
      <EmptyState icon="alert-circle-outline" {...strings.common.cannotOpen} action={action} />
    </ScrollView>
  );
}
