import { IconButton } from '@Components/IconButton';
import { Sheet } from '@Components/Sheet';
import type { IsoDate } from '@Domain/Time/types';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';

import { SharePlanForm } from './SharePlanForm';

/** A header button, with the sheet that shares the plan of `date`. */
export function SharePlanButton({ date }: { date: IsoDate }): ReactElement {
  const formatter = useTimeFormatter();
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = (): void => setIsVisible(false);

  return (
    <>
      <IconButton icon={Share2} label="Share plan" onPress={() => setIsVisible(true)} />
      <Sheet
        isVisible={isVisible}
        title="Share plan"
        subtitle={formatter.formatDate(date, 'long')}
        onClose={closeSheet}
      >
        <SharePlanForm date={date} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
