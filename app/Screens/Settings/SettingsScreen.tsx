import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function SettingsScreen(): ReactElement {
  return <Screen header={<BackHeader title="Settings" />}>{null}</Screen>;
}
