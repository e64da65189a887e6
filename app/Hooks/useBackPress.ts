import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles the system Back button. The latest mounted handler runs first; true consumes the press. */
export function useBackPress(onPress: () => boolean): void {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
