import { useReturnHome } from '@Hooks/Launcher/useReturnHome';
import { getSwipeDirection } from '@Utils/getSwipeDirection';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 24;

/** Returns to Home on a swipe left. A vertical drag is left to the scroll view in `children`. */
export function SwipeToHome({ children }: { children: ReactNode }): ReactElement {
  const returnHome = useReturnHome();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('widgetPanelSwipe')
        .runOnJS(true)
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onEnd((event, isCompleted) => {
          if (isCompleted && getSwipeDirection(event) === 'left') {
            returnHome();
          }
        }),
    [returnHome],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
