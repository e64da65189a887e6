import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function FocusSessionScreen(): ReactElement {
  return <Screen header={<BackHeader title="FocusSession" />}>{null}</Screen>;
}
