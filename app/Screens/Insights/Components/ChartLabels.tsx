import { Text } from '@Components/Text';
import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { clamp } from '@Domain/Common/clamp';
import { type ChartFrame, getColumnX } from '@Domain/Insights/chartGeometry';
import { formatDurationMs } from '@Utils/formatDuration';
import { type ReactElement, useState } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { type ChartValue, formatChartValue, getChartValueName } from '../chartSeries';
import { GRID_FRACTIONS } from './ChartPlot';

/** The chart has a fixed size, and its text summary scales in full. */
const MAX_LABEL_SCALE = 1.2;
const X_LABEL_WIDTH = 56;
const Y_LABEL_OFFSET = 8;

function AxisLabel({ text, style }: { text: string; style: TextStyle }): ReactElement {
  return (
    <Text
      variant="caption"
      tone="secondary"
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={[styles.label, style]}
    >
      {text}
    </Text>
  );
}

interface ChartAxesProps {
  frame: ChartFrame;
  axisMaxMs: number;
  series: readonly ChartValue[];
}

export function ChartAxes({ frame, axisMaxMs, series }: ChartAxesProps): ReactElement {
  const bottom = frame.top + frame.height;

  return (
    <>
      {GRID_FRACTIONS.map((fraction) => (
        <AxisLabel
          key={fraction}
          text={fraction === 0 ? '0' : formatDurationMs(axisMaxMs * fraction)}
          style={{ top: bottom - frame.height * fraction - Y_LABEL_OFFSET }}
        />
      ))}
      {series.map(
        ({ name, axisLabel }, index) =>
          axisLabel !== null && (
            <AxisLabel
              key={name}
              text={axisLabel}
              style={{
                top: bottom + SPACING.sm,
                left: getColumnX(frame, series.length, index) - X_LABEL_WIDTH / 2,
                width: X_LABEL_WIDTH,
                textAlign: 'center',
              }}
            />
          ),
      )}
    </>
  );
}

interface ChartTooltipProps {
  value: ChartValue;
  centerX: number;
  chartWidth: number;
}

export function ChartTooltip({ value, centerX, chartWidth }: ChartTooltipProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const translateX = clamp(centerX - width / 2, 0, chartWidth - width);

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[
        styles.tooltip,
        { backgroundColor: colors.text, opacity: width === 0 ? 0 : 1, transform: [{ translateX }] },
      ]}
    >
      <Text
        variant="caption"
        weight="semibold"
        color={colors.background}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {`${getChartValueName(value)} · ${formatChartValue(value)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  tooltip: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingVertical: 3,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
  },
});
