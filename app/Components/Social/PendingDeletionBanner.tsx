import { Banner } from '@Components/Banner';
import { type Account, isTotalDeletionPending } from '@Domain/Social/account';
import type { ReactElement } from 'react';

export function PendingDeletionBanner({ account }: { account: Account }): ReactElement | null {
  return isTotalDeletionPending(account) ? (
    <Banner
      tone="warning"
      title="Your totals haven’t been deleted yet"
      message="Uploads have stopped. Earlier totals are deleted as soon as the server is reached."
    />
  ) : null;
}
