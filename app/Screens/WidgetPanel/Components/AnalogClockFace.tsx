import { useTheme } from '@Contexts/ThemeContext';
import { MINUTES_PER_HOUR } from '@Domain/Time/units';
import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

const SIZE = 104;
const CENTER = SIZE / 2;
const HANDS = [
  { periodMinutes: 12 * MINUTES_PER_HOUR, length: 26, width: 4 },
  { periodMinutes: MINUTES_PER_HOUR, length: 38, width: 2.5 },
];

export function AnalogClockFace({ minute }: { minute: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg width={SIZE} height={SIZE}>
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={CENTER - 1}
        fill="none"
        stroke={colors.border}
        strokeWidth={2}
      />
      {HANDS.map(({ periodMinutes, length, width }) => {
        const angle = (2 * Math.PI * minute) / periodMinutes;
        return (
          <Line
            key={periodMinutes}
            x1={CENTER}
            y1={CENTER}
            x2={CENTER + length * Math.sin(angle)}
            y2={CENTER - length * Math.cos(angle)}
            stroke={colors.text}
            strokeWidth={width}
            strokeLinecap="round"
          />
        );
      })}
    </Svg>
  );
}
