import { ProgressRing, RING_INSET } from '@Components/Focus/ProgressRing';
import { Text } from '@Components/Text';
import { DURATION_MS, MIN_TOUCH_TARGET, RADIUS } from '@Constants/layout';
import { TYPE_SCALE } from '@Constants/typography';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { getDialMinutes } from '@Domain/Focus/dialGeometry';
import {
  MAX_SESSION_MINUTES,
  MIN_SESSION_MINUTES,
  SESSION_STEP_MINUTES,
  snapSessionMinutes,
} from '@Domain/Focus/sessionLength';
import { type ReactElement, useEffect } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const THUMB_SIZE = 26;
const ANIMATION_CONFIG = { duration: DURATION_MS.medium };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DIGIT_TEXT_PROPS = { allowFontScaling: false };

interface DurationDialProps {
  size: number;
  minutes: number;
  onChange(minutes: number): void;
}

export function DurationDial({ size, minutes, onChange }: DurationDialProps): ReactElement {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - RING_INSET;
  const progress = useSharedValue(minutes / MAX_SESSION_MINUTES);
  /** Null between drags. */
  const draggedMinutes = useSharedValue<number | null>(null);

  useEffect(() => {
    progress.set(withTiming(minutes / MAX_SESSION_MINUTES, ANIMATION_CONFIG));
  }, [minutes, progress]);

  function selectMinutes(nextMinutes: number): void {
    haptics.play('selection');
    onChange(nextMinutes);
  }

  function dragTo({ x, y }: { x: number; y: number }): void {
    'worklet';
    const nextMinutes = getDialMinutes(x - center, y - center, draggedMinutes.get());
    if (nextMinutes !== draggedMinutes.get()) {
      draggedMinutes.set(nextMinutes);
      scheduleOnRN(selectMinutes, nextMinutes);
    }
  }

  // With `minDistance(0)` instead, Android would activate the gesture before `onTouchesDown`.
  const drag = Gesture.Pan()
    .manualActivation(true)
    .onTouchesDown(({ allTouches }, stateManager) => {
      // A touch away from the ring is left to the scroll view.
      const isOnRing = allTouches.some(
        ({ x, y }) => Math.abs(Math.hypot(x - center, y - center) - radius) < MIN_TOUCH_TARGET / 2,
      );
      if (isOnRing) {
        stateManager.activate();
      } else if (draggedMinutes.get() === null) {
        stateManager.fail();
      }
    })
    .onStart(dragTo)
    .onUpdate(dragTo)
    .onFinalize(() => draggedMinutes.set(null));

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${progress.get() * 360}deg` }, { translateY: -radius }],
  }));

  function stepMinutes({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectMinutes(snapSessionMinutes(minutes + direction * SESSION_STEP_MINUTES));
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label="Session length"
        aria-valuemin={MIN_SESSION_MINUTES}
        aria-valuemax={MAX_SESSION_MINUTES}
        aria-valuenow={minutes}
        aria-valuetext={`${minutes} minutes`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepMinutes}
        style={styles.dial}
      >
        <ProgressRing size={size} progress={progress} color={colors.accent}>
          <AnimatedRollingNumber
            aria-hidden
            value={minutes}
            formattedText={String(minutes)}
            spinningAnimationConfig={ANIMATION_CONFIG}
            numberTextProps={DIGIT_TEXT_PROPS}
            textStyle={[styles.digits, { color: colors.text }]}
          />
          <Text tone="secondary" maxFontSizeMultiplier={1.2}>
            minutes
          </Text>
          <Animated.View style={[styles.thumb, { backgroundColor: colors.text }, thumbStyle]} />
        </ProgressRing>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center' },
  // Each digit is clipped to its own box, which negative letter spacing would make too narrow.
  digits: { ...TYPE_SCALE.timer, letterSpacing: 0, includeFontPadding: false },
  thumb: { position: 'absolute', width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: RADIUS.full },
});
