import { THEMES } from '@Constants/theme';
import { WALLPAPERS } from '@dev/Fakes/FakeWallpaperService';
import { getContrastRatio } from '@Utils/getContrastRatio';
import { mixColors } from '@Utils/mixColors';
import fc from 'fast-check';

import { resolveHomeAppearance } from './homeAppearance';

const resolveAuto = (wallpaper, dimPercent) =>
  resolveHomeAppearance({ textTone: 'auto', dimPercent }, wallpaper);

const colorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0')}`);
const wallpaperArbitrary = fc.record({
  colors: fc.array(colorArbitrary, { minLength: 1, maxLength: 3 }),
  supportsDarkText: fc.constantFrom(true, false, null),
});

describe('resolveHomeAppearance', () => {
  it('uses light text on a dark wallpaper', () => {
    expect(resolveAuto(WALLPAPERS.dark, 0)).toMatchObject({ scheme: 'dark', dimPercent: 0 });
  });

  it('uses dark text on a light wallpaper', () => {
    expect(resolveAuto(WALLPAPERS.light, 0)).toMatchObject({ scheme: 'light', dimPercent: 0 });
  });

  it('uses light text once the dim layer darkens a light wallpaper', () => {
    expect(resolveAuto(WALLPAPERS.light, 60)).toMatchObject({ scheme: 'dark', dimPercent: 60 });
  });

  it('raises the dim when neither text colour is readable', () => {
    const wallpaper = { colors: ['#000000', '#FFFFFF'], supportsDarkText: null };

    expect(resolveAuto(wallpaper, 10)).toMatchObject({ scheme: 'dark', dimPercent: 54 });
  });

  it('uses light text when Android reports no colours', () => {
    expect(resolveAuto(null, 20)).toMatchObject({ scheme: 'dark', dimPercent: 20 });
  });

  it('keeps the chosen dim and tone when the tone is not auto', () => {
    const appearance = resolveHomeAppearance(
      { textTone: 'light', dimPercent: 0 },
      WALLPAPERS.light,
    );

    expect(appearance).toMatchObject({ scheme: 'dark', dimPercent: 0 });
  });

  it('gives all text a contrast of 4.5 on every wallpaper colour at every dim', () => {
    fc.assert(
      fc.property(wallpaperArbitrary, fc.nat(100), (wallpaper, chosenDimPercent) => {
        const { scheme, dimPercent, mutedColor } = resolveAuto(wallpaper, chosenDimPercent);

        const ratios = wallpaper.colors.flatMap((color) =>
          [THEMES[scheme].colors.text, mutedColor].map((textColor) =>
            getContrastRatio(textColor, mixColors('#000000', color, dimPercent / 100)),
          ),
        );

        expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('never gets brighter as the chosen dim rises', () => {
    fc.assert(
      fc.property(wallpaperArbitrary, fc.nat(99), (wallpaper, dimPercent) => {
        expect(resolveAuto(wallpaper, dimPercent + 1).dimPercent).toBeGreaterThanOrEqual(
          resolveAuto(wallpaper, dimPercent).dimPercent,
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
