import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function PrivacyScreen(): ReactElement {
  return <Screen header={<BackHeader title="Privacy" />}>{null}</Screen>;
}
