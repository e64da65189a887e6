import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function LaunchDelayScreen(): ReactElement {
  return <Screen header={<BackHeader title="LaunchDelay" />}>{null}</Screen>;
}
