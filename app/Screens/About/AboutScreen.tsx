import { BackHeader } from '@Components/BackHeader';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { Logo } from '@Components/Logo';
import { ScrollScreen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import Constants from 'expo-constants';
import Shapes from 'lucide-react-native/icons/shapes';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;

  return (
    <ScrollScreen header={<BackHeader title="About" />}>
      <View style={styles.identity}>
        <Logo size={88} />
        <Text role="heading" variant="title" style={styles.name}>
          Evenhour
        </Text>
        <Text tone="secondary" align="center">
          A phone that follows your plan.
        </Text>
        {version ? (
          <Text selectable variant="detail" tone="secondary">
            {`Version ${version}`}
          </Text>
        ) : null}
      </View>
      <SectionHeader title="Credits" />
      <ListGroup>
        <ListRow
          icon={Type}
          title="Hanken Grotesk"
          subtitle="Typeface by the Hanken Grotesk Project Authors, under the SIL Open Font License 1.1"
        />
        <ListRow
          icon={Shapes}
          title="Lucide"
          subtitle="Icons by the Lucide contributors, under the ISC License"
        />
      </ListGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxxl },
  name: { marginTop: SPACING.lg },
});
