import { clamp } from '@Domain/Common/clamp';
import { MS_PER_MINUTE } from '@Domain/Time/units';

/** The axis has two steps, so each of these gives round labels. */
const AXIS_STEP_MINUTES = [5, 10, 15, 30, 60, 120, 180, 240, 360, 480, 720];

export interface ChartFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ChartPoint {
  index: number;
  x: number;
  y: number;
}

interface ChartGeometry {
  axisMaxMs: number;
  /** Runs of consecutive values. The line is broken between two runs. */
  runs: ChartPoint[][];
}

/** Each value is drawn at the centre of one of `valueCount` equal columns. */
export function getColumnX(frame: ChartFrame, valueCount: number, index: number): number {
  return frame.left + (frame.width * (index + 0.5)) / valueCount;
}

export function getColumnIndex(frame: ChartFrame, valueCount: number, x: number): number {
  const index = Math.floor(((x - frame.left) / frame.width) * valueCount);
  return clamp(index, 0, valueCount - 1);
}

export function layOutChart(
  valuesMs: readonly (number | null)[],
  frame: ChartFrame,
): ChartGeometry {
  const maxMs = Math.max(0, ...valuesMs.map((valueMs) => valueMs ?? 0));
  const axisMaxMs =
    AXIS_STEP_MINUTES.map((step) => 2 * step * MS_PER_MINUTE).find((axisMs) => axisMs >= maxMs) ??
    maxMs;

  const runs: ChartPoint[][] = [[]];
  valuesMs.forEach((valueMs, index) => {
    if (valueMs === null) {
      runs.push([]);
    } else {
      const x = getColumnX(frame, valuesMs.length, index);
      runs.at(-1)?.push({ index, x, y: frame.top + frame.height * (1 - valueMs / axisMaxMs) });
    }
  });
  return { axisMaxMs, runs: runs.filter((run) => run.length > 0) };
}
