import { type ColorScheme, THEMES } from '@Constants/theme';
import { type HomeLook, MAX_DIM_PERCENT } from '@Domain/Launcher/homeLook';
import type { WallpaperColors } from '@Services/Wallpaper/WallpaperService';
import { getContrastRatio } from '@Utils/getContrastRatio';
import { mixColors } from '@Utils/mixColors';

export const DIM_COLOR = '#000000';
const MIN_CONTRAST_RATIO = 4.5;
const MUTE_RATIOS = [1, 0.8, 0.6, 0.4, 0.2];

export interface HomeAppearance {
  /** The theme whose text colours Home uses: `dark` has light text. */
  scheme: ColorScheme;
  /** Exceeds the chosen dim when no text colour is readable at that dim. */
  dimPercent: number;
  /** For blocked apps and marks: as near to the secondary text colour as stays readable. */
  mutedColor: string;
}

type ToneSettings = Pick<HomeLook, 'textTone' | 'dimPercent'>;

function isReadable(textColor: string, colors: readonly string[], dimPercent: number): boolean {
  return colors.every((color) => {
    const background = mixColors(DIM_COLOR, color, dimPercent / MAX_DIM_PERCENT);
    return getContrastRatio(textColor, background) >= MIN_CONTRAST_RATIO;
  });
}

function resolveAutoTone(
  wallpaper: WallpaperColors | null,
  chosenDimPercent: number,
): Omit<HomeAppearance, 'mutedColor'> {
  const colors = wallpaper?.colors ?? [];
  // Android's hint is false when the wallpaper has dark areas, which its main colours may omit.
  const allowsDarkText = colors.length > 0 && wallpaper?.supportsDarkText !== false;
  if (allowsDarkText && isReadable(THEMES.light.colors.text, colors, chosenDimPercent)) {
    return { scheme: 'light', dimPercent: chosenDimPercent };
  }
  let dimPercent = chosenDimPercent;
  while (dimPercent < MAX_DIM_PERCENT && !isReadable(THEMES.dark.colors.text, colors, dimPercent)) {
    dimPercent += 1;
  }
  return { scheme: 'dark', dimPercent };
}

export function resolveHomeAppearance(
  settings: ToneSettings,
  wallpaper: WallpaperColors | null,
): HomeAppearance {
  const { scheme, dimPercent }: Omit<HomeAppearance, 'mutedColor'> =
    settings.textTone === 'auto'
      ? resolveAutoTone(wallpaper, settings.dimPercent)
      : {
          scheme: settings.textTone === 'light' ? 'dark' : 'light',
          dimPercent: settings.dimPercent,
        };
  const { text, textSecondary } = THEMES[scheme].colors;
  const mutedColor = MUTE_RATIOS.map((ratio) => mixColors(textSecondary, text, ratio)).find(
    (color) => isReadable(color, wallpaper?.colors ?? [], dimPercent),
  );
  return { scheme, dimPercent, mutedColor: mutedColor ?? text };
}
