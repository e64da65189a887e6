import { SPACING } from '@Constants/layout';
import { TabBarHeightContext } from '@Contexts/TabBarHeightContext';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the bottom padding that keeps content clear of the tab bar or the navigation bar. */
export function useBottomClearance(): number {
  const tabBarHeight = use(TabBarHeightContext);
  const insets = useSafeAreaInsets();
  return (tabBarHeight ?? insets.bottom) + SPACING.lg;
}
