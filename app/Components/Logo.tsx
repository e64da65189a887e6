import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

/** The mark of assets/logo.svg: a clock face with a level hand, which reads as an "e". */
export function Logo({ size = 48 }: { size?: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 48 48"
      fill="none"
      strokeWidth={5}
      strokeLinecap="round"
    >
      <Path d="M42 24a18 18 0 1 0-4.6 12" stroke={colors.accent} />
      <Path d="M24 24h18" stroke={colors.text} />
      <Circle cx={24} cy={24} r={5} fill={colors.text} />
    </Svg>
  );
}
