import { getToneColor, type Tone } from '@Constants/theme';
import {
  FONT_FAMILIES,
  type FontWeight,
  MAX_FONT_SCALES,
  type TextVariant,
  TYPE_SCALE,
} from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  /** Overrides the weight of `variant`. */
  weight?: FontWeight;
  align?: 'center' | 'right';
}

/** A nested `Text` inherits nothing: repeat `variant` and `tone` on it. */
export function Text({
  variant = 'body',
  tone = 'primary',
  color,
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const theme = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles.text,
        TYPE_SCALE[variant],
        { color: color ?? getToneColor(theme, tone), textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
});
