import { useTheme } from '@Contexts/ThemeContext';
import type { ChartFrame, ChartPoint } from '@Domain/Insights/chartGeometry';
import { DAYS_PER_WEEK } from '@Domain/Time/units';
import type { ReactElement } from 'react';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChartValue } from '../chartSeries';

export const GRID_FRACTIONS = [0, 0.5, 1];

const POINT_RADIUS = 3.5;
const SELECTED_POINT_RADIUS = 5.5;

function buildLinePath(run: ChartPoint[]): string {
  return `M${run.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

interface ChartPlotProps {
  frame: ChartFrame;
  runs: ChartPoint[][];
  series: readonly ChartValue[];
  selectedIndex: number | null;
}

/** The grid, the line and its points. A partial value has a hollow point. */
export function ChartPlot({ frame, runs, series, selectedIndex }: ChartPlotProps): ReactElement {
  const { colors } = useTheme();
  const right = frame.left + frame.width;
  const bottom = frame.top + frame.height;
  const selectedPoint = runs.flat().find(({ index }) => index === selectedIndex);
  // A dense line has only the points that carry information.
  const markedPoints = runs.flatMap((run) =>
    run.filter(
      ({ index }) =>
        series.length <= DAYS_PER_WEEK ||
        run.length === 1 ||
        index === selectedIndex ||
        series[index]?.isPartial,
    ),
  );

  return (
    <Svg width={right} height={bottom + 2 * SELECTED_POINT_RADIUS}>
      <Defs>
        <LinearGradient
          id="area"
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={frame.top}
          y2={bottom}
        >
          <Stop offset={0} stopColor={colors.accentText} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors.accentText} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {GRID_FRACTIONS.map((fraction) => {
        const y = bottom - frame.height * fraction;
        return (
          <Line key={fraction} x1={frame.left} x2={right} y1={y} y2={y} stroke={colors.border} />
        );
      })}
      {selectedPoint && (
        <Path
          d={`M${selectedPoint.x} 0V${bottom}`}
          stroke={colors.textSecondary}
          strokeDasharray={[2, 3]}
        />
      )}
      {runs.map((run) => (
        <G key={run[0]?.index}>
          <Path d={`${buildLinePath(run)}V${bottom}H${run[0]?.x}Z`} fill="url(#area)" />
          <Path
            d={buildLinePath(run)}
            fill="none"
            stroke={colors.accentText}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
        </G>
      ))}
      {markedPoints.map(({ index, x, y }) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index === selectedIndex ? SELECTED_POINT_RADIUS : POINT_RADIUS}
          fill={series[index]?.isPartial ? colors.surface : colors.accentText}
          stroke={colors.accentText}
          strokeWidth={1.5}
        />
      ))}
    </Svg>
  );
}
