import { DURATION_MS } from '@Constants/layout';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 20;
const SWIPE_DISTANCE = 72;
/** A swipe counts as if the finger kept its speed for this long. */
const PROJECTION_SECONDS = 0.1;
const FOLLOW_RATIO = 0.4;

interface SwipeAreaProps {
  testID: string;
  /** 1 for a swipe to the left, which shows the next page; -1 for the previous page. */
  onSwipe(direction: 1 | -1): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Content that follows a horizontal swipe, and slides in from the other side after one. */
export function SwipeArea({ testID, onSwipe, style, children }: SwipeAreaProps): ReactElement {
  const translateX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  const gesture = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => translateX.set(translationX * FOLLOW_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
        const direction = distance < 0 ? 1 : -1;
        translateX.set(direction * SWIPE_DISTANCE);
        scheduleOnRN(onSwipe, direction);
      }
      translateX.set(withTiming(0, { duration: DURATION_MS.medium }));
    });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
