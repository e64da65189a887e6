import { MIN_TOUCH_TARGET, SPACING } from '@Constants/layout';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconSource } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BackHeaderProps {
  title?: string;
  titleColor?: string;
  backIcon?: IconSource;
  backLabel?: string;
  /** Replaces the default, which closes the screen. */
  onBack?(): void;
  /** The trailing button: a `plain` IconButton. */
  children?: ReactNode;
}

/** The header of a pushed screen: a back button and a centred title. */
export function BackHeader({
  title,
  titleColor,
  backIcon = ChevronLeft,
  backLabel = 'Back',
  onBack,
  children,
}: BackHeaderProps): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.header, isLandscape && styles.compact]}>
      <IconButton
        variant="plain"
        icon={backIcon}
        label={backLabel}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <Text
            role="heading"
            variant="heading"
            align="center"
            color={titleColor}
            numberOfLines={1}
          >
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 10 },
  compact: { minHeight: 52 },
  title: { flex: 1, paddingHorizontal: SPACING.xs },
  actions: { minWidth: MIN_TOUCH_TARGET, flexDirection: 'row', justifyContent: 'flex-end' },
});
