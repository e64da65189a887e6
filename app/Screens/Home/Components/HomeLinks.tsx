import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@Constants/layout';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export const HOME_LINKS_HEIGHT = MIN_TOUCH_TARGET;

export function HomeLinks(): ReactElement {
  const navigation = useNavigation();
  const links = [
    { label: 'Plan', onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }) },
    { label: 'All apps', onPress: () => navigation.navigate('AppList') },
    { label: 'Focus', onPress: () => navigation.navigate('Tabs', { screen: 'Focus' }) },
  ];

  return (
    <View style={styles.links}>
      {links.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.link}>
          <Text weight="medium" maxFontSizeMultiplier={1.6}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    height: HOME_LINKS_HEIGHT,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
  },
  link: { paddingHorizontal: SPACING.lg },
});
