import { Text } from '@Components/Text';
import { RADIUS, SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { FONT_FAMILIES, TYPE_SCALE } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import { STEP_MINUTES } from '@Domain/Planner/task';
import { getOffsetAtMinute, type TimeScale } from '@Domain/Planner/timelineLayout';
import { MINUTES_PER_DAY } from '@Domain/Time/units';
import { useCurrentMinute } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';

import type { DragPreview } from '../Hooks/useTimelineDrag';
import { MAX_TIME_LABEL_SCALE, useTimelineMetrics } from '../Hooks/useTimelineMetrics';

const MARKER_HEIGHT = 22;
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** The current time and its line. Only this component renders again each minute. */
export function NowMarker({ scale }: { scale: TimeScale }): ReactElement {
  const { colors } = useTheme();
  const minute = useCurrentMinute();
  const time = useTimeFormatter().formatTime(minute);
  const fill = { backgroundColor: colors.accent };

  return (
    <View style={[styles.marker, { top: getOffsetAtMinute(scale, minute) }]}>
      <View style={[styles.pill, styles.nowPill, fill]}>
        <Text
          aria-label={`Now, ${time}`}
          variant="caption"
          weight="semibold"
          tone="onAccent"
          maxFontSizeMultiplier={MAX_TIME_LABEL_SCALE}
        >
          {time}
        </Text>
      </View>
      <View style={[styles.line, fill]} />
    </View>
  );
}

interface DragTimeMarkerProps {
  scale: TimeScale;
  preview: SharedValue<DragPreview | null>;
}

/** The time of the dragged edge. It is a TextInput, whose text the UI thread can set. */
export function DragTimeMarker({ scale, preview }: DragTimeMarkerProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useTimeFormatter();
  const { gutterWidth } = useTimelineMetrics();
  const labels = useMemo(
    () =>
      Array.from({ length: MINUTES_PER_DAY / STEP_MINUTES + 1 }, (_, step) =>
        formatter.formatTime(step * STEP_MINUTES),
      ),
    [formatter],
  );

  const positionStyle = useAnimatedStyle(() => ({
    opacity: preview.get() === null ? 0 : 1,
    transform: [{ translateY: getOffsetAtMinute(scale, preview.get()?.edgeMinute ?? 0) }],
  }));
  const textProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: labels[Math.round((preview.get()?.edgeMinute ?? 0) / STEP_MINUTES)],
  }));

  return (
    <Animated.View aria-hidden style={[styles.marker, positionStyle]}>
      <AnimatedTextInput
        readOnly
        animatedProps={textProps}
        maxFontSizeMultiplier={MAX_TIME_LABEL_SCALE}
        style={[
          styles.pill,
          styles.dragText,
          { width: gutterWidth - SPACING.xl, color: colors.background },
          { backgroundColor: colors.text },
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    top: 0,
    left: SPACING.md,
    right: SCREEN_MARGIN,
    marginTop: -MARKER_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: { height: MARKER_HEIGHT, borderRadius: RADIUS.full },
  nowPill: { justifyContent: 'center', paddingHorizontal: SPACING.sm },
  // An opaque line through a title would read as the strike of a done task.
  line: { flex: 1, height: 2, opacity: 0.55 },
  dragText: {
    padding: 0,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TYPE_SCALE.caption.fontSize,
    textAlign: 'center',
  },
});
