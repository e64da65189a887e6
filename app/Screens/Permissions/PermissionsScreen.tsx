import { BackHeader } from '@Components/BackHeader';
import { Screen } from '@Components/Screen';
import type { ReactElement } from 'react';

export function PermissionsScreen(): ReactElement {
  return <Screen header={<BackHeader title="Permissions" />}>{null}</Screen>;
}
