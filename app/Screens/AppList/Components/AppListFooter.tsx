import { Button } from '@Components/Button';
import { Text } from '@Components/Text';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@Utils/formatCount';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function AppListFooter({ hiddenCount }: { hiddenCount: number }): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.footer}>
      <Text variant="detail" tone="secondary">
        Touch and hold an app to pin, hide or limit it.
      </Text>
      <View style={styles.links}>
        <Button
          variant="text"
          size="small"
          label="Evenhour settings"
          onPress={() => navigation.navigate('Settings')}
        />
        {hiddenCount > 0 && (
          <Button
            variant="text"
            size="small"
            label={formatCount(hiddenCount, 'hidden app')}
            onPress={() => navigation.navigate('HiddenApps')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.xl, paddingHorizontal: SCREEN_MARGIN + SPACING.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl },
});
