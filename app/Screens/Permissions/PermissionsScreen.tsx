import { BackHeader } from '@Components/BackHeader';
import { PermissionChecklist } from '@Components/Permissions/PermissionChecklist';
import { ScrollScreen } from '@Components/Screen';
import { PERMISSION_KEYS } from '@Domain/Launcher/permission';
import type { ReactElement } from 'react';

export function PermissionsScreen(): ReactElement {
  return (
    <ScrollScreen header={<BackHeader title="Permissions" />}>
      <PermissionChecklist keys={PERMISSION_KEYS} />
    </ScrollScreen>
  );
}
