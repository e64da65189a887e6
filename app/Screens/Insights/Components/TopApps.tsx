import { Button } from '@Components/Button';
import { ListGroup } from '@Components/ListGroup';
import { SectionHeader } from '@Components/SectionHeader';
import type { RankedApp } from '@Domain/Insights/periodUsage';
import { useExemptPackageNames } from '@Hooks/Blocker/useExemptPackageNames';
import { type ReactElement, useState } from 'react';

import { TopAppRow } from './TopAppRow';

const COLLAPSED_APP_COUNT = 5;

export function TopApps({ apps }: { apps: readonly RankedApp[] }): ReactElement | null {
  const exemptPackageNames = useExemptPackageNames();
  const [isExpanded, setIsExpanded] = useState(false);
  const [topApp] = apps;
  if (topApp === undefined) {
    return null;
  }

  return (
    <>
      <SectionHeader title="Top apps" />
      <ListGroup>
        {(isExpanded ? apps : apps.slice(0, COLLAPSED_APP_COUNT)).map((app) => (
          <TopAppRow
            key={app.packageName}
            app={app}
            maxForegroundMs={topApp.foregroundMs}
            isExempt={exemptPackageNames.includes(app.packageName)}
          />
        ))}
        {apps.length > COLLAPSED_APP_COUNT && (
          <Button
            variant="text"
            label={isExpanded ? 'Show fewer' : `Show all ${apps.length} apps`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </>
  );
}
