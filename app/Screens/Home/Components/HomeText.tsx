import { Text, type TextProps } from '@Components/Text';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { LINE_HEIGHT_RATIO } from '../homeMetrics';

interface HomeTextProps extends TextProps {
  /** From `HomeMetrics`, which has already applied the system's font scale. */
  fontSize: number;
}

export function getFontStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

export function HomeText({ fontSize, style, ...textProps }: HomeTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[getFontStyle(fontSize), style]}
    />
  );
}
