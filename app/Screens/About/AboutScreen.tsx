import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function AboutScreen(): ReactElement {
  return <Screen header={<BackHeader title="About" />}>{null}</Screen>;
}
