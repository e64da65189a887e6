import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function BackupScreen(): ReactElement {
  return <Screen header={<BackHeader title="Backup" />}>{null}</Screen>;
}
