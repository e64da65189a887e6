export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADIUS = { block: 12, card: 15, sheet: 28, full: 999 } as const;

export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_TARGET = 48;
export const DISABLED_OPACITY = 0.4;

export const DURATION_MS = { short: 150, medium: 200, long: 250 } as const;
