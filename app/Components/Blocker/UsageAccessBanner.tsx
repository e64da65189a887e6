import { Banner } from '@Components/Banner';
import { useRequestPermission } from '@Hooks/Permissions/useRequestPermission';
import type { ReactElement } from 'react';

export function UsageAccessBanner(): ReactElement {
  const requestPermission = useRequestPermission();

  return (
    <Banner
      tone="warning"
      message="Daily limits need usage access to count your time."
      action={{ label: 'Allow', onPress: () => requestPermission('usage') }}
    />
  );
}
