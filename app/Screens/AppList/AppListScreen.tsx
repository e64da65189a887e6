import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function AppListScreen(): ReactElement {
  return <Screen header={<BackHeader title="AppList" />}>{null}</Screen>;
}
