import { EmptyState } from '@Components/EmptyState';
import { ScrollScreen } from '@Components/Screen';
import { SettingsButton } from '@Components/SettingsButton';
import { TabHeader } from '@Components/TabHeader';
import { tryAction } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import type { ReactElement } from 'react';

import { PeriodBrowser } from './Components/PeriodBrowser';
import { useImportWhileFocused } from './Hooks/useImportWhileFocused';

function UsageAccessPrompt(): ReactElement {
  const { permissions } = useStores();

  return (
    <EmptyState
      illustration="chart"
      title="See where your time goes"
      message="Insights needs usage access to count your screen time. It is worked out on this phone and stays here."
      action={{
        label: 'Grant usage access',
        onPress: () => tryAction(() => permissions.request('usage'), 'Couldn’t open that setting.'),
      }}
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
          <SettingsButton />
        </TabHeader>
      }
    >
      {isAccessMissing ? <UsageAccessPrompt /> : <PeriodBrowser />}
    </ScrollScreen>
  );
}
