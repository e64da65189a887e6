import * as v from 'valibot';

export const MAX_DIM_PERCENT = 100;
export const MIN_FONT_SCALE = 0.8;
export const MAX_FONT_SCALE = 1.6;

export const homeLookSchema = v.object({
  textTone: v.picklist(['auto', 'light', 'dark']),
  dimPercent: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_DIM_PERCENT)),
  orientation: v.picklist(['free', 'portrait', 'landscape']),
  fontScale: v.pipe(v.number(), v.minValue(MIN_FONT_SCALE), v.maxValue(MAX_FONT_SCALE)),
});

export type HomeLook = v.InferOutput<typeof homeLookSchema>;

export const DEFAULT_HOME_LOOK: HomeLook = {
  textTone: 'auto',
  dimPercent: 10,
  orientation: 'free',
  fontScale: 1,
};
