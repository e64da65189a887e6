import { MIN_TOUCH_TARGET } from '@Constants/layout';
import { TYPE_SCALE } from '@Constants/typography';

export const LINE_HEIGHT_RATIO = 1.3;
export const CLOCK_LINE_HEIGHT_RATIO = 1.1;

const MAX_CLOCK_SCALE = 1.15;
const MAX_DETAIL_SCALE = 1.6;
/** Larger labels would be truncated in a half-width column. */
const MAX_TWO_COLUMN_SCALE = 1.15;
const MAX_SINGLE_COLUMN_LANDSCAPE_PIN_COUNT = 4;

/** Sizes in dp. Font sizes include the system's font scale. */
export interface HomeMetrics {
  topGap: number;
  clockFontSize: number;
  dateFontSize: number;
  statusGap: number;
  statusFontSize: number;
  statusRowHeight: number;
  pinGap: number;
  pinFontSize: number;
  pinRowHeight: number;
}

export interface HomeContent {
  /** The height between the banner and the links. */
  availableHeight: number;
  isLandscape: boolean;
  /** The product of Home's text size and the system's font scale. */
  textScale: number;
  statusLineCount: number;
  pinCount: number;
}

const SMALLEST_METRICS: HomeMetrics = {
  topGap: 0,
  clockFontSize: 40,
  dateFontSize: 14,
  statusGap: 0,
  statusFontSize: 13,
  statusRowHeight: 24,
  pinGap: 0,
  pinFontSize: 22,
  pinRowHeight: 30,
};

function getPreferredMetrics(textScale: number): HomeMetrics {
  const detailScale = Math.min(textScale, MAX_DETAIL_SCALE);
  return {
    topGap: 48,
    clockFontSize: TYPE_SCALE.clock.fontSize * Math.min(textScale, MAX_CLOCK_SCALE),
    dateFontSize: 19 * detailScale,
    statusGap: 24,
    statusFontSize: TYPE_SCALE.body.fontSize * detailScale,
    statusRowHeight: 32 * Math.max(1, detailScale),
    pinGap: 56,
    pinFontSize: TYPE_SCALE.pinnedApp.fontSize * textScale,
    pinRowHeight: Math.max(MIN_TOUCH_TARGET, 54 * textScale),
  };
}

/** The smallest layout in which each pin is still a full touch target. */
function getCompactMetrics(preferred: HomeMetrics): HomeMetrics {
  return {
    topGap: 4,
    clockFontSize: 52,
    dateFontSize: Math.min(preferred.dateFontSize, 19),
    statusGap: 4,
    statusFontSize: Math.min(preferred.statusFontSize, 17),
    statusRowHeight: 28,
    pinGap: 8,
    pinFontSize: Math.min(preferred.pinFontSize, MIN_TOUCH_TARGET / LINE_HEIGHT_RATIO),
    pinRowHeight: MIN_TOUCH_TARGET,
  };
}

export function getPinRowCount({
  isLandscape,
  pinCount,
}: Pick<HomeContent, 'isLandscape' | 'pinCount'>): number {
  const hasTwoColumns = isLandscape && pinCount > MAX_SINGLE_COLUMN_LANDSCAPE_PIN_COUNT;
  return hasTwoColumns ? Math.ceil(pinCount / 2) : pinCount;
}

export function getContentHeight(metrics: HomeMetrics, content: HomeContent): number {
  const headerHeight =
    metrics.clockFontSize * CLOCK_LINE_HEIGHT_RATIO +
    metrics.dateFontSize * LINE_HEIGHT_RATIO +
    (content.statusLineCount > 0 ? metrics.statusGap : 0) +
    content.statusLineCount * metrics.statusRowHeight;
  const pinsHeight = getPinRowCount(content) * metrics.pinRowHeight;
  return content.isLandscape
    ? Math.max(headerHeight, pinsHeight)
    : metrics.topGap + headerHeight + metrics.pinGap + pinsHeight;
}

/** Returns the largest metrics from `smaller` to `larger` that fit, or else `smaller`. */
function interpolateToFit(
  smaller: HomeMetrics,
  larger: HomeMetrics,
  content: HomeContent,
): HomeMetrics {
  const smallerHeight = getContentHeight(smaller, content);
  const heightRange = getContentHeight(larger, content) - smallerHeight;
  const spareHeight = Math.max(0, content.availableHeight - smallerHeight);
  const ratio = spareHeight >= heightRange ? 1 : spareHeight / heightRange;
  const metrics = { ...smaller };
  for (const key of Object.keys(metrics) as (keyof HomeMetrics)[]) {
    metrics[key] += (larger[key] - smaller[key]) * ratio;
  }
  return metrics;
}

/**
 * Home does not scroll, because vertical swipes are gestures, so its content shrinks to fit: first
 * the gaps and the text, and only then the pins' touch targets. Nothing is measured, so the first
 * frame is final.
 */
export function fitHomeMetrics(content: HomeContent): HomeMetrics {
  const hasTwoColumns = getPinRowCount(content) < content.pinCount;
  const preferred = getPreferredMetrics(
    hasTwoColumns ? Math.min(content.textScale, MAX_TWO_COLUMN_SCALE) : content.textScale,
  );
  const compact = getCompactMetrics(preferred);
  return getContentHeight(compact, content) <= content.availableHeight
    ? interpolateToFit(compact, preferred, content)
    : interpolateToFit(SMALLEST_METRICS, compact, content);
}
