import { clamp } from '@Domain/Common/clamp';
import { getColumnIndex, getColumnX, layOutChart } from '@Domain/Insights/chartGeometry';
import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import {
  type ChartValue,
  formatChartValue,
  getChartValueName,
  summarizeSeries,
} from '../chartSeries';
import { ChartAxes, ChartTooltip } from './ChartLabels';
import { ChartPlot } from './ChartPlot';

const Y_AXIS_WIDTH = 32;
const X_AXIS_HEIGHT = 26;
const TOOLTIP_HEIGHT = 28;
const PLOT_HEIGHT = 104;
const PAN_ACTIVATION_DISTANCE = 8;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface UsageChartProps {
  label: string;
  series: readonly ChartValue[];
}

/** A line chart. A tap, a horizontal drag or a screen reader's adjust action selects a value. */
export function UsageChart({ label, series }: UsageChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const frame = {
    left: Y_AXIS_WIDTH,
    top: TOOLTIP_HEIGHT,
    width: width - Y_AXIS_WIDTH,
    height: PLOT_HEIGHT,
  };
  const valuesMs = series.map(({ valueMs }) => valueMs);
  const { axisMaxMs, runs } = layOutChart(valuesMs, frame);
  const selectedValue = selectedIndex === null ? undefined : series[selectedIndex];

  const tap = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .onStart(({ x }) => {
      const index = getColumnIndex(frame, series.length, x);
      setSelectedIndex((previousIndex) => (previousIndex === index ? null : index));
    });
  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .runOnJS(true)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .failOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => setSelectedIndex(getColumnIndex(frame, series.length, x)));

  function adjustSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const index = (selectedIndex ?? -1) + (nativeEvent.actionName === 'increment' ? 1 : -1);
    setSelectedIndex(clamp(index, 0, series.length - 1));
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={
          selectedValue
            ? `${getChartValueName(selectedValue)}: ${formatChartValue(selectedValue)}`
            : summarizeSeries(series)
        }
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustSelection}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <>
            <ChartPlot frame={frame} runs={runs} series={series} selectedIndex={selectedIndex} />
            <ChartAxes frame={frame} axisMaxMs={axisMaxMs} series={series} />
          </>
        )}
        {selectedValue && selectedIndex !== null && (
          <ChartTooltip
            value={selectedValue}
            centerX={getColumnX(frame, series.length, selectedIndex)}
            chartWidth={width}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: TOOLTIP_HEIGHT + PLOT_HEIGHT + X_AXIS_HEIGHT },
});
