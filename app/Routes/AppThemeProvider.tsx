import { type Theme, THEMES } from '@Constants/theme';
import { FONT_FAMILIES } from '@Constants/typography';
import { useStores } from '@Contexts/RuntimeContext';
import { ThemeScope } from '@Contexts/ThemeContext';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, type MD3Theme, PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';

// Paper's Babel plugin has no subpath for `MD3DarkTheme`, so importing it bundles all of Paper.
function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accentText,
      onPrimary: colors.background,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surface,
      onSurfaceDisabled: colors.textSecondary,
      outline: colors.border,
      error: colors.danger,
      backdrop: colors.backdrop,
    },
  };
}

/** Applies the stored theme preference to the design system and to react-native-paper. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useStore(useStores().theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const paperTheme = useMemo(() => createPaperTheme(THEMES[scheme]), [scheme]);

  return (
    <ThemeScope scheme={scheme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeScope>
  );
}
