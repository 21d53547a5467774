import { ApiContext, createQueryClient } from '@scanstead/client/ApiContext.js';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { PaletteProvider } from './PaletteContext.js';
import { PhoneContext } from './PhoneContext.js';

export function PhoneProviders({ phone, children }) {
  const [queryClient] = useState(createQueryClient);
  const token = useStore(phone.account, (account) => account.token);
  const accent = useStore(phone.account, ({ organisation }) => organisation?.brand?.color);

  // What one user loaded is never shown to the next.
  useEffect(() => {
    if (!token) queryClient.clear();
  }, [queryClient, token]);

  // By itself, TanStack Query notices only a return to a browser's tab.
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => changes.remove();
  }, []);

  return (
    <PhoneContext value={phone}>
      <ApiContext value={phone.api}>
        <QueryClientProvider client={queryClient}>
          <PaletteProvider accent={accent}>{children}</PaletteProvider>
        </QueryClientProvider>
      </ApiContext>
    </PhoneContext>
  );
}
