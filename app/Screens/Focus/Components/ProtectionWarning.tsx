import { Banner } from '@Components/Banner';
import type { BlockProfile } from '@Domain/Blocker/blockProfile';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { useRequestPermission } from '@Hooks/Permissions/useRequestPermission';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactElement } from 'react';

/** Says which protections of `profile` cannot work for lack of a permission. */
export function ProtectionWarning({ profile }: { profile: BlockProfile }): ReactElement | null {
  const requestPermission = useRequestPermission();
  const cannotBlock = useIsPermissionMissing('accessibility');
  const cannotSilence =
    useIsPermissionMissing('notificationListener') && profile.silenceNotifications;
  const failures = [cannotBlock && 'block apps', cannotSilence && 'silence notifications'];

  if (!cannotBlock && !cannotSilence) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={ShieldOff}
      message={`Evenhour can’t ${failures.filter(Boolean).join(' or ')} without permission.`}
      action={{
        label: 'Allow',
        onPress: () => requestPermission(cannotBlock ? 'accessibility' : 'notificationListener'),
      }}
    />
  );
}
