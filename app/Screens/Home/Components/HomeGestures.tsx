import { getSwipeDirection } from '@Utils/getSwipeDirection';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { HomeActions } from '../Hooks/useHomeActions';

const PAN_ACTIVATION_DISTANCE = 16;
const LONG_PRESS_DURATION_MS = 450;

interface HomeGesturesProps {
  actions: HomeActions;
  children: ReactNode;
}

/**
 * Fills the window and keeps `children` inside the insets. An active gesture cancels the press of
 * the control beneath it, so a gesture can start on a pin.
 */
export function HomeGestures({ actions, children }: HomeGesturesProps): ReactElement {
  const insets = useSafeAreaInsets();
  const gesture = useMemo(() => {
    const swipeActions = {
      up: actions.openAppList,
      right: actions.openWidgetPanel,
      down: actions.openNotificationShade,
      left: undefined,
    };
    const swipe = Gesture.Pan()
      .withTestId('homeSwipe')
      .runOnJS(true)
      .minDistance(PAN_ACTIVATION_DISTANCE)
      .onEnd((event, isCompleted) => {
        // Android cancels the touch when its own edge gesture takes over.
        const direction = isCompleted ? getSwipeDirection(event) : null;
        if (direction !== null) {
          swipeActions[direction]?.();
        }
      });
    const longPress = Gesture.LongPress()
      .withTestId('homeLongPress')
      .runOnJS(true)
      .minDuration(LONG_PRESS_DURATION_MS)
      .onStart(() => actions.openHomeSettings());
    return Gesture.Race(swipe, longPress);
  }, [actions]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
