import { IconButton } from '@Components/IconButton';
import type { IsoDate } from '@Domain/Time/types';
import { useDictateTask } from '@Hooks/Voice/useDictateTask';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';

import { VoiceCaptureSheet } from './VoiceCaptureSheet';

/** A header button with its sheet. `date` applies when none is spoken, and defaults to today. */
export function VoiceCaptureButton({ date }: { date?: IsoDate }): ReactElement {
  const dictateTask = useDictateTask(date);

  return (
    <>
      <IconButton icon={Mic} label="Add a task by voice" onPress={dictateTask} />
      <VoiceCaptureSheet />
    </>
  );
}
