import { EmptyState } from '@Components/EmptyState';
import { LoadingState } from '@Components/LoadingState';
import type { UsageImportStatus } from '@Stores/Insights/usageImportStore';
import type { ReactElement } from 'react';

import type { InsightsPeriod } from '../insightsPeriod';

interface NoUsageProps {
  period: InsightsPeriod;
  status: UsageImportStatus;
  retryAction: { label: string; onPress(): void };
}

/** Says why a period has no usage data. */
export function NoUsage({ period, status, retryAction }: NoUsageProps): ReactElement {
  if (status === 'pending') {
    return <LoadingState label="Counting your screen time" />;
  }
  if (status === 'failed') {
    return (
      <EmptyState
        illustration="chart"
        title="Couldn’t read your screen time"
        message="Nothing that was already saved is lost."
        action={retryAction}
      />
    );
  }
  return period.isCurrent ? (
    <EmptyState
      illustration="chart"
      title="No screen time yet"
      message="Use your phone as usual, and your time will appear here."
    />
  ) : (
    <EmptyState
      illustration="chart"
      title={`No data for this ${period.unit}`}
      message="Android keeps only a few days of usage, so Evenhour knows only the days that it saved."
    />
  );
}
