import { StoppedOpens } from '@Components/Insights/StoppedOpens';
import { ScrollScreen } from '@Components/Screen';
import { SettingsButton } from '@Components/SettingsButton';
import { TabHeader } from '@Components/TabHeader';
import { useToday } from '@Hooks/useClock';
import type { ReactElement } from 'react';

import { ProfileSection } from './Components/ProfileSection';
import { RuleSection } from './Components/RuleSection';
import { StatusCard } from './Components/StatusCard';
import { StrictModeRow } from './Components/StrictModeRow';

export function BlockerScreen(): ReactElement {
  const today = useToday();

  return (
    <ScrollScreen
      header={
        <TabHeader title="Blocker">
          <SettingsButton />
        </TabHeader>
      }
    >
      <StatusCard />
      <StrictModeRow />
      <RuleSection />
      <StoppedOpens title="Opens stopped today" startDate={today} />
      <ProfileSection />
    </ScrollScreen>
  );
}
