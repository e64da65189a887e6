import { Button } from '@Components/Button';
import { Screen } from '@Components/Screen';
import { TabHeader } from '@Components/TabHeader';
import type { AppServices } from '@Services/AppServices';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface RecoveryScreenProps {
  services: AppServices;
  onRetry?(): void;
}

/** Renders without any of the app's providers. */
export function RecoveryScreen({ onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <SafeAreaProvider>
      <Screen header={<TabHeader title="Something went wrong" />}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
      </Screen>
    </SafeAreaProvider>
  );
}
