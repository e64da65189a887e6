import { Button } from '@Components/Button';
import { useSystemBarStyle } from '@Hooks/useSystemBarStyle';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  useSystemBarStyle('light');

  return (
    <View style={styles.links}>
      <Button label="Plan" onPress={() => navigation.navigate('Tabs', { screen: 'Plan' })} />
      <Button label="All apps" onPress={() => navigation.navigate('AppList')} />
      <Button label="Focus" onPress={() => navigation.navigate('Tabs', { screen: 'Focus' })} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
