import { SectionHeader } from '@Components/SectionHeader';
import type { IsoDate } from '@Domain/Time/types';
import { useStoppedOpenCounts } from '@Hooks/Insights/useUsageHistory';
import type { ReactElement } from 'react';

import { FigureCard, FigureRow } from './FigureCard';

interface StoppedOpensProps {
  title: string;
  startDate: IsoDate;
  endDate?: IsoDate;
}

/** A section with the blocked and dismissed opens. Renders nothing when there are none. */
export function StoppedOpens({
  title,
  startDate,
  endDate,
}: StoppedOpensProps): ReactElement | null {
  const { blockedCount, dismissedCount } = useStoppedOpenCounts(startDate, endDate);
  if (blockedCount + dismissedCount === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader title={title} />
      <FigureRow>
        <FigureCard title="Blocked" figure={String(blockedCount)} caption="by your rules" />
        <FigureCard title="Dismissed" figure={String(dismissedCount)} caption="with “Not now”" />
      </FigureRow>
    </>
  );
}
