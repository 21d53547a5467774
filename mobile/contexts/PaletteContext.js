import { paletteFor } from '@scanstead/client/palette.js';
import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, ThemeProvider } from 'react-native-paper';

const PaletteContext = createContext(null);

/** The colours of client/palette.js, and the `scheme` that they are for. */
export function usePalette() {
  return useContext(PaletteContext);
}

/** Follows the system unless `scheme` is given, as Scan does to stay dark. Nested, it keeps the accent. */
export function PaletteProvider({ scheme: fixedScheme, accent: ownAccent, children }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const outer = usePalette();
  const scheme = fixedScheme ?? systemScheme;
  const accent = ownAccent ?? outer?.accent.fill;
  const palette = useMemo(() => ({ ...paletteFor(scheme, accent), scheme }), [scheme, accent]);
  const theme = useMemo(() => paperThemeOf(palette), [palette]);

  return (
    <PaletteContext value={palette}>
      <ThemeProvider theme={theme}>{children}</ThemeProvider>
    </PaletteContext>
  );
}

function paperThemeOf({ scheme, accent, card, well, text }) {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = {
    ...base.colors,
    primary: accent.fill,
    onPrimary: accent.onFill,
    surface: card,
    surfaceVariant: well,
    onSurface: text,
    backdrop: 'rgba(0, 0, 0, 0.55)',
  };
  return { ...base, colors };
}
