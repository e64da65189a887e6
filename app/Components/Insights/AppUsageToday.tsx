import { Text } from '@Components/Text';
import { useAppUsageToday } from '@Hooks/Insights/useUsageHistory';
import { describeUsageToday } from '@Utils/describeUsage';
import type { ReactElement } from 'react';

/** One centred line with today's time and opens. Renders nothing without usage data. */
export function AppUsageToday({ packageName }: { packageName: string }): ReactElement | null {
  const usage = useAppUsageToday(packageName);

  return (
    usage && (
      <Text tone="secondary" align="center">
        {describeUsageToday(usage)}
      </Text>
    )
  );
}
