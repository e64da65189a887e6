import { getToneColor, type Tone } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconSource = LucideIcon;

interface IconProps {
  icon: IconSource;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** A decorative icon. The enclosing control carries the accessibility label. */
export function Icon({ icon: Glyph, size = 20, tone = 'primary', color }: IconProps): ReactElement {
  const theme = useTheme();

  return (
    <View aria-hidden>
      <Glyph size={size} color={color ?? getToneColor(theme, tone)} strokeWidth={1.8} />
    </View>
  );
}
