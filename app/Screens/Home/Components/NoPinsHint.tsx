import { Icon } from '@Components/Icon';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/layout';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The hint takes about the height of this many pins. */
export const NO_PINS_HINT_ROW_COUNT = 3;

const GESTURE_HINTS = [
  'Swipe up for all apps',
  'Swipe right for widgets',
  'Touch and hold for settings',
];

interface NoPinsHintProps {
  mutedColor: string;
  onChooseApps(): void;
}

export function NoPinsHint({ mutedColor, onChooseApps }: NoPinsHintProps): ReactElement {
  return (
    <View style={styles.hint}>
      <Touchable onPress={() => onChooseApps()} style={styles.button}>
        <Icon icon={Plus} size={22} />
        <Text variant="appRow" maxFontSizeMultiplier={1.3}>
          Pin your essential apps
        </Text>
      </Touchable>
      {GESTURE_HINTS.map((hint) => (
        <Text key={hint} color={mutedColor} maxFontSizeMultiplier={1.3}>
          {hint}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'flex-start', gap: SPACING.xs },
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginLeft: -3 },
});
