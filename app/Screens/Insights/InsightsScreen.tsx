import { EmptyState } from '@Components/EmptyState';
import { ScrollScreen } from '@Components/Screen';
import { SettingsButton } from '@Components/SettingsButton';
import { SocialButton } from '@Components/Social/SocialButton';
import { TabHeader } from '@Components/TabHeader';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { useRequestPermission } from '@Hooks/Permissions/useRequestPermission';
import type { ReactElement } from 'react';

import { PeriodBrowser } from './Components/PeriodBrowser';
import { useImportWhileFocused } from './Hooks/useImportWhileFocused';

function UsageAccessPrompt(): ReactElement {
  const requestPermission = useRequestPermission();

  return (
    <EmptyState
      illustration="chart"
      title="See where your time goes"
      message="Insights needs usage access to count your screen time. It is worked out on this phone and stays here."
      action={{ label: 'Grant usage access', onPress: () => requestPermission('usage') }}
    />
  );
}

export function InsightsScreen(): ReactElement {
  const isAccessMissing = useIsPermissionMissing('usage');
  useImportWhileFocused();

  return (
    <ScrollScreen
      header={
        <TabHeader title="Insights">
          <SocialButton />
          <SettingsButton />
        </TabHeader>
      }
    >
      {isAccessMissing ? <UsageAccessPrompt /> : <PeriodBrowser />}
    </ScrollScreen>
  );
}
