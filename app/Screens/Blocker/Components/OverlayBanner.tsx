import { Banner } from '@Components/Banner';
import { useIsPermissionMissing } from '@Hooks/Blocker/useIsPermissionMissing';
import { useRequestPermission } from '@Hooks/Permissions/useRequestPermission';
import type { ReactElement } from 'react';

/** Shows while blocking works without the overlay permission, and so without the block screen. */
export function OverlayBanner(): ReactElement | null {
  const requestPermission = useRequestPermission();
  const isDetectionMissing = useIsPermissionMissing('accessibility');
  const isOverlayMissing = useIsPermissionMissing('overlay');

  if (isDetectionMissing || !isOverlayMissing) {
    return null;
  }
  return (
    <Banner
      message="Blocked apps just close. To see the block screen, allow display over apps."
      action={{ label: 'Allow', onPress: () => requestPermission('overlay') }}
    />
  );
}
