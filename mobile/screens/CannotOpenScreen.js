import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { EmptyState } from '../components/EmptyState.js';
import { PaletteProvider } from '../contexts/PaletteContext.js';
import { strings } from '../locales/index.js';

/** Shown in place of the whole app when its database will not open, as on a full phone. */
export function CannotOpenScreen({ onRetry }) {
  useEffect(() => hideSplashScreen(), []);
  const action = { label: strings.common.tryAgain, onPress: onRetry };

  return (
    <PaletteProvider>
      <EmptyState icon="alert-circle-outline" {...strings.common.cannotOpen} action={action} />
    </PaletteProvider>
  );
}
