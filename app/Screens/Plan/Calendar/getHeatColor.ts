import type { Theme } from '@Constants/theme';
import { getHeatLevel } from '@Domain/Calendar/focusHeatmap';
import { mixColors } from '@Utils/mixColors';

const MIX_RATIOS_BY_LEVEL = [0, 0.22, 0.44, 0.7, 1];

export function getHeatColor({ colors, categoryColors }: Theme, minutes: number): string {
  const ratio = MIX_RATIOS_BY_LEVEL[getHeatLevel(minutes)] ?? 1;
  return mixColors(categoryColors.FOCUS, colors.surface, ratio);
}
