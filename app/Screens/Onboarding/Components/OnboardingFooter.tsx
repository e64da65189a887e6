import { Button } from '@Components/Button';
import { RADIUS, SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useRequestPermission } from '@Hooks/Permissions/useRequestPermission';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { usePermissionState } from '@Hooks/usePermissionState';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STEP_NAMES, useOnboardingProgress } from '../Hooks/useOnboardingProgress';

function PageDots({ stepIndex }: { stepIndex: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="progressbar"
      aria-live="polite"
      aria-label={`Step ${stepIndex + 1} of ${STEP_NAMES.length}`}
      style={styles.dots}
    >
      {STEP_NAMES.map((name, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            index === stepIndex && styles.currentDot,
            { backgroundColor: index === stepIndex ? colors.accentText : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

export function OnboardingFooter(): ReactElement {
  const { stepIndex, stepName, isLastStep, moveStep, complete } = useOnboardingProgress();
  const requestPermission = useRequestPermission();
  const isHomeApp = usePermissionState('home') === 'granted';
  const isLandscape = useIsLandscape();
  const showNextStep = (): void => moveStep(1);

  function renderButtons(): ReactElement {
    if (stepName === 'home' && !isHomeApp) {
      return (
        <>
          <Button
            variant="secondary"
            label="Not now"
            onPress={showNextStep}
            style={styles.button}
          />
          <Button
            label="Set as home app"
            onPress={() => requestPermission('home')}
            style={styles.button}
          />
        </>
      );
    }
    return (
      <Button
        label={isLastStep ? 'Finish' : 'Continue'}
        onPress={isLastStep ? complete : showNextStep}
        style={styles.button}
      />
    );
  }

  return (
    <View style={isLandscape ? styles.landscapeFooter : styles.footer}>
      <PageDots stepIndex={stepIndex} />
      <View style={[styles.buttons, isLandscape && styles.landscapeButtons]}>
        {renderButtons()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xl, paddingTop: SPACING.sm },
  landscapeFooter: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  landscapeButtons: { width: '50%', paddingLeft: SPACING.md },
  button: { flexGrow: 1 },
  dots: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.full },
  currentDot: { width: 24 },
});
