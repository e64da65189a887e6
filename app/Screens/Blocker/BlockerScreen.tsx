import { TabHeader } from '@Components/TabHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function BlockerScreen(): ReactElement {
  return <Screen header={<TabHeader title="Blocker" />}>{null}</Screen>;
}
