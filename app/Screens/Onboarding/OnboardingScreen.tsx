import { Screen } from '@Components/Screen';
import { SwipeArea } from '@Components/SwipeArea';
import { DURATION_MS } from '@Constants/layout';
import { useBackPress } from '@Hooks/useBackPress';
import { usePermissionState } from '@Hooks/usePermissionState';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DistractionsStep } from './Components/DistractionsStep';
import { HomeStep } from './Components/HomeStep';
import { OnboardingFooter } from './Components/OnboardingFooter';
import { OnboardingHeader } from './Components/OnboardingHeader';
import { PermissionsStep } from './Components/PermissionsStep';
import { PinsStep } from './Components/PinsStep';
import { PurposeStep } from './Components/PurposeStep';
import { type StepName, useOnboardingProgress } from './Hooks/useOnboardingProgress';

const STEPS: Record<StepName, ComponentType> = {
  purpose: PurposeStep,
  home: HomeStep,
  permissions: PermissionsStep,
  pins: PinsStep,
  distractions: DistractionsStep,
};

export function OnboardingScreen(): ReactElement {
  const navigation = useNavigation();
  const { stepIndex, stepName, moveStep } = useOnboardingProgress();
  const isHomeApp = usePermissionState('home') === 'granted';
  const Step = STEPS[stepName];

  useBackPress(() => {
    if (!navigation.isFocused()) {
      return false;
    }
    moveStep(-1);
    // A home app has nothing beneath it, so Back must not finish the activity.
    return stepIndex > 0 || isHomeApp;
  });

  return (
    <Screen header={<OnboardingHeader />} footer={<OnboardingFooter />}>
      <SwipeArea testID="onboardingSwipe" onSwipe={moveStep} style={styles.fill}>
        <Animated.View
          key={stepName}
          entering={FadeIn.duration(DURATION_MS.long)}
          style={styles.fill}
        >
          <Step />
        </Animated.View>
      </SwipeArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
