import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function HiddenAppsScreen(): ReactElement {
  return <Screen header={<BackHeader title="HiddenApps" />}>{null}</Screen>;
}
