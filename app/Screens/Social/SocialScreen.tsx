import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function SocialScreen(): ReactElement {
  return <Screen header={<BackHeader title="Social" />}>{null}</Screen>;
}
