import { useIsLandscape } from '@Hooks/useIsLandscape';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface TabBarMetrics {
  isCompact: boolean;
  addButtonSize: number;
  /** How far the add button rises above the bar. */
  overhang: number;
  /** Includes the bottom inset. */
  barHeight: number;
}

export function useTabBarMetrics(): TabBarMetrics {
  const isCompact = useIsLandscape();
  const { bottom } = useSafeAreaInsets();

  return isCompact
    ? { isCompact, addButtonSize: 48, overhang: 8, barHeight: 48 + bottom }
    : { isCompact, addButtonSize: 56, overhang: 26, barHeight: 64 + bottom };
}
