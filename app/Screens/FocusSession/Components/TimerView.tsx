import { SplitLayout } from '@Components/Focus/SplitLayout';
import { TimerHeading } from '@Components/Focus/TimerHeading';
import { TimerRing } from '@Components/Focus/TimerRing';
import { IconButton } from '@Components/IconButton';
import { ScrollScreen } from '@Components/Screen';
import { Text } from '@Components/Text';
import { SCREEN_MARGIN } from '@Constants/layout';
import { useServices } from '@Contexts/RuntimeContext';
import type { TimedPhase } from '@Domain/Focus/focusPhase';
import { useFocusPrefs } from '@Hooks/Focus/useFocusPrefs';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import { useFocusEffect } from '@react-navigation/native';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import { type ReactElement, useCallback } from 'react';
import { useWindowDimensions } from 'react-native';

import { ProtectionSummary } from './ProtectionSummary';
import { SessionControls } from './SessionControls';
import { SessionHeader } from './SessionHeader';

function useRingSize(isFullScreen: boolean): number {
  const { width, height } = useWindowDimensions();
  if (useIsLandscape()) {
    return height * 0.64;
  }
  return Math.min(width - 2 * SCREEN_MARGIN, height * (isFullScreen ? 0.5 : 0.37));
}

/** A running or paused session, or a break. Full screen shows the ring and the controls only. */
export function TimerView({ phase }: { phase: TimedPhase }): ReactElement {
  const { display } = useServices();
  const [{ isFullScreen }, updatePrefs] = useFocusPrefs();
  const isLandscape = useIsLandscape();
  const ringSize = useRingSize(isFullScreen);

  useFocusEffect(
    useCallback(() => {
      display.setFullScreen(isFullScreen);
      return () => display.setFullScreen(false);
    }, [display, isFullScreen]),
  );

  const controls = <SessionControls phase={phase} />;
  const details =
    phase.type === 'session' ? (
      <ProtectionSummary session={phase} />
    ) : (
      <Text variant="detail" tone="secondary" align="center">
        Stand up, stretch, look out of a window.
      </Text>
    );

  return (
    <ScrollScreen
      header={
        <SessionHeader>
          <IconButton
            variant="plain"
            icon={isFullScreen ? Minimize : Maximize}
            label={isFullScreen ? 'Exit full screen' : 'Full screen'}
            onPress={() => updatePrefs({ isFullScreen: !isFullScreen })}
          />
        </SessionHeader>
      }
      footer={!isLandscape && controls}
    >
      <SplitLayout
        isCentered
        heading={!isFullScreen && <TimerHeading phase={phase} />}
        figure={<TimerRing phase={phase} size={ringSize} />}
      >
        {!isFullScreen && details}
        {isLandscape && controls}
      </SplitLayout>
    </ScrollScreen>
  );
}
