import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;
const MIN_PULSE_SCALE = 0.86;

/** The pulsing recording indicator. Reanimated stops the pulse under reduced motion. */
export function StopButton({ onPress }: { onPress(): void }): ReactElement {
  const { colors } = useTheme();
  const scale = useSharedValue(MIN_PULSE_SCALE);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const accentFill = { backgroundColor: colors.accent };

  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [scale]);

  return (
    <Touchable aria-label="Stop recording" onPress={() => onPress()} style={styles.target}>
      <Animated.View style={[styles.ring, styles.outerRing, accentFill, pulseStyle]} />
      <Animated.View style={[styles.ring, styles.innerRing, accentFill, pulseStyle]} />
      <View style={[styles.button, accentFill]}>
        <View style={[styles.square, { backgroundColor: colors.onAccent }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: 112, height: 112, alignItems: 'center' },
  ring: { position: 'absolute', borderRadius: RADIUS.full },
  outerRing: { width: 112, height: 112, opacity: 0.14 },
  innerRing: { width: 94, height: 94, opacity: 0.28 },
  button: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  square: { width: 20, height: 20, borderRadius: 4 },
});
