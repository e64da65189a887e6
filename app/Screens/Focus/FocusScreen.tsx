import { TabHeader } from '@Components/TabHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function FocusScreen(): ReactElement {
  return <Screen header={<TabHeader title="Focus" />}>{null}</Screen>;
}
