import { SectionHeader } from '@Components/SectionHeader';
import { InviteCodeCard } from '@Components/Social/InviteCodeCard';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { listIncomingIds } from '@Domain/Social/overview';
import { useShareInvitation } from '@Hooks/Social/useShareInvitation';
import { useSocialAction } from '@Hooks/Social/useSocialAction';
import { useUnseenIds } from '@Hooks/Social/useSocialData';
import { useDialog } from '@Hooks/useDialog';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { InvitationCards } from './InvitationCards';
import { PartnerList } from './PartnerList';
import { PlanSections } from './PlanSections';
import type { TabProps } from './tabProps';

export function PartnersTab({ account, overview }: TabProps): ReactElement {
  const { socialSession } = useStores();
  const dialog = useDialog();
  const { runAction } = useSocialAction();
  const { sharePartnerCode } = useShareInvitation();
  const isFocused = useIsFocused();
  const hasUnseenIds = useUnseenIds().length > 0;
  const { partnerCode } = account.profile;

  useEffect(() => {
    if (isFocused && hasUnseenIds) {
      const seenIds = listIncomingIds(overview);
      trySave(() => socialSession.update((current) => ({ ...current, seenIds })));
    }
  }, [socialSession, overview, isFocused, hasUnseenIds]);

  async function replaceCode(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: 'Replace your code?',
      message: 'The current code will stop working. Your partners and invitations stay.',
      confirmLabel: 'Replace',
    });
    if (isConfirmed) {
      await runAction((api) => api.replacePartnerCode(), 'You have a new code');
    }
  }

  return (
    <>
      <InvitationCards account={account} overview={overview} />
      <PartnerList partnerships={overview.partnerships} />
      <PlanSections account={account} overview={overview} />
      <SectionHeader title="Let someone add you" />
      <InviteCodeCard
        label="Your partner code"
        code={partnerCode}
        onShare={() => sharePartnerCode(partnerCode)}
        onReplace={replaceCode}
      />
    </>
  );
}
