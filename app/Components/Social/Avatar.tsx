import { Text } from '@Components/Text';
import { RADIUS } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const OTHER_USER_CATEGORIES = ['WORK', 'GENERAL', 'NON_FOCUS'] as const;

interface AvatarProps {
  name: string;
  isCurrentUser?: boolean;
}

export function AvatarCircle({
  color,
  children,
}: {
  color: string;
  children: ReactNode;
}): ReactElement {
  const { getTint } = useTheme();

  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: getTint(color) }]}>
      {children}
    </View>
  );
}

/** The initial of `name` on a colour that depends only on the name. */
export function Avatar({ name, isCurrentUser = false }: AvatarProps): ReactElement {
  const { categoryColors } = useTheme();
  const characters = [...name];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const category = OTHER_USER_CATEGORIES[checksum % OTHER_USER_CATEGORIES.length] ?? 'WORK';
  const color = categoryColors[isCurrentUser ? 'FOCUS' : category];

  return (
    <AvatarCircle color={color}>
      <Text weight="semibold" color={color} maxFontSizeMultiplier={1.2}>
        {characters[0]?.toUpperCase()}
      </Text>
    </AvatarCircle>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
