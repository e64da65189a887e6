import type { TaskCategory } from '@Domain/Planner/category';
import { mixColors } from '@Utils/mixColors';

export type ColorScheme = 'dark' | 'light';

const TINT_RATIO = 0.17;

const SHARED_COLORS = {
  accent: '#405DF0',
  onAccent: '#FFFFFF',
  tabBar: '#3B3B3B',
  onTabBar: '#FFFFFF',
  onTabBarSecondary: '#B3B7B9',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#26292A',
  surface: '#303334',
  surfaceRaised: '#3F4145',
  surfaceSelected: '#3F4145',
  border: '#474B4D',
  divider: '#3F4145',
  backdrop: '#000000A6',
  text: '#FFFFFF',
  textSecondary: '#B3B7B9',
  accentText: '#A3B2FF',
  danger: '#FF9490',
  success: '#62D693',
  warning: '#F7A271',
};

export type ThemeColors = typeof DARK_COLORS;

const LIGHT_COLORS: ThemeColors = {
  ...SHARED_COLORS,
  background: '#FFFFFF',
  surface: '#F1F1F0',
  surfaceRaised: '#E4E5E5',
  surfaceSelected: '#FFFFFF',
  border: '#DADBDC',
  divider: '#E4E5E5',
  backdrop: '#00000073',
  text: '#26292A',
  textSecondary: '#5E6365',
  accentText: '#3450DC',
  danger: '#BE2520',
  success: '#146C3A',
  warning: '#A3450F',
};

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
  /** Text on a solid category colour uses `colors.background`. */
  categoryColors: Record<TaskCategory, string>;
  categoryFills: Record<TaskCategory, string>;
  /** Returns the opaque fill for a card or block whose text has the `#RRGGBB` colour `color`. */
  getTint(color: string): string;
}

function createTheme(
  scheme: ColorScheme,
  colors: ThemeColors,
  categoryColors: Record<TaskCategory, string>,
): Theme {
  const getTint = (color: string): string => mixColors(color, colors.background, TINT_RATIO);
  const categoryFills = {
    FOCUS: getTint(categoryColors.FOCUS),
    WORK: getTint(categoryColors.WORK),
    GENERAL: getTint(categoryColors.GENERAL),
    NON_FOCUS: getTint(categoryColors.NON_FOCUS),
  };
  return { scheme, colors, categoryColors, categoryFills, getTint };
}

export const THEMES: Record<ColorScheme, Theme> = {
  dark: createTheme('dark', DARK_COLORS, {
    FOCUS: '#BFA6FF',
    WORK: '#62BBFF',
    GENERAL: '#62D693',
    NON_FOCUS: '#F7A271',
  }),
  light: createTheme('light', LIGHT_COLORS, {
    FOCUS: '#6338D6',
    WORK: '#0F5FB8',
    GENERAL: '#146C3A',
    NON_FOCUS: '#A3450F',
  }),
};

const TONE_COLOR_KEYS = {
  primary: 'text',
  secondary: 'textSecondary',
  accent: 'accentText',
  danger: 'danger',
  success: 'success',
  warning: 'warning',
  onAccent: 'onAccent',
} as const satisfies Record<string, keyof ThemeColors>;

/** The meaning of a text or icon colour. */
export type Tone = keyof typeof TONE_COLOR_KEYS;

export function getToneColor(theme: Theme, tone: Tone): string {
  return theme.colors[TONE_COLOR_KEYS[tone]];
}
