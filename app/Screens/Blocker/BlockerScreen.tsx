import { StoppedOpens } from '@Components/Insights/StoppedOpens';
import { ScrollScreen } from '@Components/Screen';
import { SettingsButton } from '@Components/SettingsButton';
import { TabHeader } from '@Components/TabHeader';
import { SPACING } from '@Constants/layout';
import { useToday } from '@Hooks/useClock';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockingStatusCard } from './Components/BlockingStatusCard';
import { ProfileSection } from './Components/ProfileSection';
import { RuleSection } from './Components/RuleSection';
import { StrictModeRow } from './Components/StrictModeRow';

export function BlockerScreen(): ReactElement {
  const today = useToday();
  const isLandscape = useIsLandscape();

  return (
    <ScrollScreen
      contentContainerStyle={isLandscape && styles.row}
      header={
        <TabHeader title="Blocker">
          <SettingsButton />
        </TabHeader>
      }
    >
      <View style={[styles.section, isLandscape && styles.column]}>
        <BlockingStatusCard />
        <StrictModeRow />
      </View>
      <View style={[styles.section, styles.rules, isLandscape && styles.column]}>
        <RuleSection />
        <StoppedOpens title="Opens stopped today" startDate={today} />
        <ProfileSection />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  rules: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xl },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});
