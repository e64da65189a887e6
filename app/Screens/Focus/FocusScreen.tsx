import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { SplitLayout } from '@Components/Focus/SplitLayout';
import { TimerHeading } from '@Components/Focus/TimerHeading';
import { TimerRing } from '@Components/Focus/TimerRing';
import { ScrollScreen } from '@Components/Screen';
import { SettingsButton } from '@Components/SettingsButton';
import { SocialButton } from '@Components/Social/SocialButton';
import { TabHeader } from '@Components/TabHeader';
import { useToastOffset } from '@Components/Toast/useToastOffset';
import { clamp } from '@Domain/Common/clamp';
import { useFocusMinutesOnDate } from '@Hooks/Focus/useFocusHistory';
import { useFocusPhase } from '@Hooks/Focus/useFocusPhase';
import { useStartSession } from '@Hooks/Focus/useStartSession';
import { useToday } from '@Hooks/useClock';
import { useNavigation } from '@react-navigation/native';
import { formatMinutes } from '@Utils/formatDuration';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SessionSetup } from './Components/SessionSetup';
import { useSelectedTask } from './Hooks/useSelectedTask';

const MIN_RING_SIZE = 196;
const MAX_RING_SIZE = 264;
const RING_HEIGHT_RATIO = 0.31;
/** In a shorter window a fixed footer would hide the options, so the button scrolls with them. */
const MIN_FOOTER_WINDOW_HEIGHT = 720;
const FOOTER_HEIGHT = 72;

export function FocusScreen(): ReactElement {
  const navigation = useNavigation();
  const phase = useFocusPhase();
  const startSession = useStartSession();
  const [task, selectTask] = useSelectedTask();
  const focusMinutes = useFocusMinutesOnDate(useToday());
  const { height } = useWindowDimensions();
  const isCompact = height < MIN_FOOTER_WINDOW_HEIGHT;
  const ringSize = clamp(height * RING_HEIGHT_RATIO, MIN_RING_SIZE, MAX_RING_SIZE);

  useToastOffset(isCompact ? 0 : FOOTER_HEIGHT);

  const openSession = (): void => navigation.navigate('FocusSession');
  const mainButton =
    'timer' in phase ? (
      <Button label={`Open ${phase.type}`} onPress={openSession} />
    ) : (
      <Button label="Start" onPress={() => startSession(task)} />
    );

  return (
    <ScrollScreen
      header={
        <TabHeader
          title="Focus"
          subtitle={focusMinutes > 0 ? `${formatMinutes(focusMinutes)} today` : undefined}
        >
          <SocialButton />
          <SettingsButton />
        </TabHeader>
      }
      footer={!isCompact && mainButton}
    >
      {phase.type === 'completion' && (
        <Banner
          tone="success"
          icon={CircleCheck}
          message={`You completed a ${phase.plannedMinutes}-minute session.`}
          action={{ label: 'View', onPress: openSession }}
        />
      )}
      {'timer' in phase ? (
        <SplitLayout
          isCentered
          heading={<TimerHeading phase={phase} />}
          figure={<TimerRing phase={phase} size={ringSize} />}
        >
          {isCompact && mainButton}
        </SplitLayout>
      ) : (
        <SessionSetup dialSize={ringSize} task={task} onSelectTask={selectTask}>
          {isCompact && mainButton}
        </SessionSetup>
      )}
    </ScrollScreen>
  );
}
