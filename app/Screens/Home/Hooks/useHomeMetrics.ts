import { useIsLandscape } from '@Hooks/useIsLandscape';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { fitHomeMetrics, getPinRowCount, type HomeMetrics } from '../homeMetrics';

interface HomeMetricsOptions {
  /** The height of the banner and the links. */
  reservedHeight: number;
  homeFontScale: number;
  statusLineCount: number;
  pinCount: number;
}

export function useHomeMetrics({ reservedHeight, homeFontScale, ...counts }: HomeMetricsOptions): {
  metrics: HomeMetrics;
  pinRowCount: number;
} {
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const content = {
    ...counts,
    isLandscape: useIsLandscape(),
    availableHeight: height - insets.top - insets.bottom - reservedHeight,
    textScale: homeFontScale * fontScale,
  };

  return { metrics: fitHomeMetrics(content), pinRowCount: getPinRowCount(content) };
}
