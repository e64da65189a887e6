import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

/** Path data in a 120 × 96 box: `context` is drawn in grey, and `subject` in the accent. */
const DRAWINGS = {
  timeline: {
    context: 'M14 24h8M30 24h76M14 48h8M30 48h4M102 48h4M14 72h8M30 72h76',
    subject:
      'M48 33h40a8 8 0 0 1 8 8v14a8 8 0 0 1-8 8H48a8 8 0 0 1-8-8V41a8 8 0 0 1 8-8ZM68 42v12M62 48h12',
  },
  shield: {
    context: 'M12 36h14M6 48h20M14 60h14M94 36h14M94 48h20M92 60h14',
    subject:
      'M60 18c7 6 15 9 24 9v22c0 15-10 24-24 29-14-5-24-14-24-29V27c9 0 17-3 24-9ZM50 48l7 7 13-14',
  },
  chart: {
    context: 'M18 18v52a6 6 0 0 0 6 6h80M42 76v-8M60 76v-8M78 76v-8M96 76v-8',
    subject: 'M30 54c8 0 8-22 17-22s9 22 18 22 12-24 25-26M98 27a4 4 0 1 1-8 0 4 4 0 0 1 8 0Z',
  },
  widgets: {
    context:
      'M30 16h60a6 6 0 0 1 6 6v16a6 6 0 0 1-6 6H30a6 6 0 0 1-6-6V22a6 6 0 0 1 6-6ZM46 30a7 7 0 1 1-14 0 7 7 0 0 1 14 0ZM54 26h30M54 34h18',
    subject:
      'M30 52h60a6 6 0 0 1 6 6v16a6 6 0 0 1-6 6H30a6 6 0 0 1-6-6V58a6 6 0 0 1 6-6ZM60 60v12M54 66h12',
  },
  people: {
    context:
      'M36 42a8 8 0 1 1-16 0 8 8 0 0 1 16 0ZM12 72c0-11 9-16 20-14M100 42a8 8 0 1 1-16 0 8 8 0 0 1 16 0ZM108 72c0-11-9-16-20-14',
    subject: 'M72 34a12 12 0 1 1-24 0 12 12 0 0 1 24 0ZM38 76c0-14 9-22 22-22s22 8 22 22Z',
  },
  search: {
    context: 'M12 30h24M12 46h18M12 62h24M94 30h14M96 46h12',
    subject: 'M83 44a20 20 0 1 1-40 0 20 20 0 0 1 40 0ZM77 59l17 17M56 44h14',
  },
  offline: {
    context: 'M38 68a15 15 0 0 1-2-30 23 23 0 0 1 45-3 16.5 16.5 0 0 1 2 33Z',
    subject: 'M34 18l54 62',
  },
} as const;

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors, getTint } = useTheme();
  const { context, subject } = DRAWINGS[name];

  return (
    <View aria-hidden>
      <Svg
        width={120}
        height={96}
        fill="none"
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={60} cy={48} r={46} fill={getTint(colors.accentText)} opacity={0.6} />
        <Path d={context} stroke={colors.textSecondary} opacity={0.6} />
        <Path d={subject} stroke={colors.accentText} />
      </Svg>
    </View>
  );
}
