import { Button } from '@Components/Button';
import { Screen } from '@Components/Screen';
import { TabHeader } from '@Components/TabHeader';
import { useStores } from '@Contexts/RuntimeContext';
import type { ReactElement } from 'react';

export function OnboardingScreen(): ReactElement {
  const { onboarding } = useStores();

  return (
    <Screen header={<TabHeader title="Evenhour" />}>
      <Button
        label="Skip"
        variant="text"
        onPress={() => onboarding.save({ stepIndex: 0, isComplete: true })}
      />
    </Screen>
  );
}
