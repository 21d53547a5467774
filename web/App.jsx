import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { useMemo } from 'react';
import { RouterProvider } from 'react-router';
import { router } from './router.jsx';
import { useBrand } from './session/useSession.js';
import { paletteVariables, themeFor } from './theme.js';

export function App() {
  const { color } = useBrand();
  const theme = useMemo(() => themeFor(color), [color]);

  return (
    <MantineProvider
      theme={theme}
      defaultColorScheme="auto"
      cssVariablesResolver={paletteVariables}
    >
      <Notifications position="top-center" />
      <RouterProvider router={router} />
    </MantineProvider>
  );
}
