import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

export type Activity = 'focus' | 'distraction';

const LINE_WIDTH = 4;

const DOT_PATTERN = [0.1, 6];
const KEY_HEIGHT = 17;

/** Focus is a solid line and distraction a dotted one, so colour is not the only signal. */
export function ActivityLine({
  activity,
  path,
}: {
  activity: Activity;
  path: string;
}): ReactElement {
  const { categoryColors } = useTheme();
  const isFocus = activity === 'focus';

  return (
    <Path
      d={path}
      fill="none"
      stroke={isFocus ? categoryColors.FOCUS : categoryColors.NON_FOCUS}
      strokeWidth={LINE_WIDTH}
      strokeLinecap="round"
      strokeDasharray={isFocus ? undefined : DOT_PATTERN}
    />
  );
}

/** A short sample of the line, as the legend of the strip. */
export function ActivityKey({ activity }: { activity: Activity }): ReactElement {
  const inset = LINE_WIDTH / 2;

  return (
    <Svg width={LINE_WIDTH} height={KEY_HEIGHT}>
      <ActivityLine activity={activity} path={`M${inset} ${inset}V${KEY_HEIGHT - inset}`} />
    </Svg>
  );
}
