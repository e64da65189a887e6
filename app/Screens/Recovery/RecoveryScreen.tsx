import { Button } from '@Components/Button';
import { Screen } from '@Components/Screen';
import { TabHeader } from '@Components/TabHeader';
import type { AppServices } from '@Services/AppServices';
import type { ReactElement } from 'react';

interface RecoveryScreenProps {
  services: AppServices;
  onRetry?(): void;
}

/** Renders outside the runtime, the navigator and the overlay host. */
export function RecoveryScreen({ onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen header={<TabHeader title="Something went wrong" />}>
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </Screen>
  );
}
