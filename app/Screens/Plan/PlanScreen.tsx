import { TabHeader } from '@Components/TabHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function PlanScreen(): ReactElement {
  return <Screen header={<TabHeader title="Plan" />}>{null}</Screen>;
}
