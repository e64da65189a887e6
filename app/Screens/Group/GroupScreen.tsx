import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function GroupScreen(): ReactElement {
  return <Screen header={<BackHeader title="Group" />}>{null}</Screen>;
}
