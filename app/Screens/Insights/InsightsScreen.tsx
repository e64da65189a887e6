import { TabHeader } from '@Components/TabHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function InsightsScreen(): ReactElement {
  return <Screen header={<TabHeader title="Insights" />}>{null}</Screen>;
}
