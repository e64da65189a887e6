import { type ColorScheme, type Theme, THEMES } from '@Constants/theme';
import { createContext, type ReactElement, type ReactNode, use } from 'react';

const ThemeContext = createContext<Theme>(THEMES.dark);

interface ThemeScopeProps {
  scheme: ColorScheme;
  children: ReactNode;
}

/** Sets the theme of a subtree. Sheets, dialogs and toasts always use the outermost scope. */
export function ThemeScope({ scheme, children }: ThemeScopeProps): ReactElement {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
