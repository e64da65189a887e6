import { BackHeader } from '@Components/BackHeader';
import { ScrollScreen } from '@Components/Screen';
import { UnavailableState } from '@Components/Social/UnavailableState';
import { useServices } from '@Contexts/RuntimeContext';
import { useAccount } from '@Hooks/Social/useSocialData';
import type { ReactElement } from 'react';

import { SignedInView } from './Components/SignedInView';
import { SignedOutView } from './Components/SignedOutView';

export function SocialScreen(): ReactElement {
  const { api } = useServices();
  const account = useAccount();

  if (api === null) {
    return (
      <ScrollScreen header={<BackHeader title="Social" />}>
        <UnavailableState />
      </ScrollScreen>
    );
  }
  return account === null ? <SignedOutView /> : <SignedInView account={account} />;
}
