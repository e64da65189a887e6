import { BackHeader } from '@Components/BackHeader';
import { ScrollScreen } from '@Components/Screen';
import { useCloseOnSignOut } from '@Hooks/Social/useCloseOnSignOut';
import { useAccount } from '@Hooks/Social/useSocialData';
import type { ReactElement } from 'react';

import { ProfileSection } from './Components/ProfileSection';
import { SessionSection } from './Components/SessionSection';

export function SocialAccountScreen(): ReactElement {
  const account = useAccount();
  useCloseOnSignOut();

  return (
    <ScrollScreen header={<BackHeader title="Account" />}>
      {account && <ProfileSection account={account} />}
      {account && <SessionSection account={account} />}
    </ScrollScreen>
  );
}
