import { BackHeader } from '@Components/BackHeader';
import { Banner } from '@Components/Banner';
import { IconButton } from '@Components/IconButton';
import { FormScreen } from '@Components/Screen';
import { SegmentedControl } from '@Components/SegmentedControl';
import { LoadPlaceholder, StaleDataBanner } from '@Components/Social/LoadStatus';
import { PendingDeletionBanner } from '@Components/Social/PendingDeletionBanner';
import type { Account } from '@Domain/Social/account';
import type { Overview } from '@Domain/Social/socialRecords';
import { useOverview, useUnseenIds } from '@Hooks/Social/useSocialData';
import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import { type ReactElement, useState } from 'react';

import { GroupsTab } from './GroupsTab';
import { LeaderboardTab } from './LeaderboardTab';
import { NoticeBanners } from './NoticeBanners';
import { PartnersTab } from './PartnersTab';

type Tab = 'leaderboard' | 'groups' | 'partners';

export function SignedInView({ account }: { account: Account }): ReactElement {
  const navigation = useNavigation();
  const { overview, error } = useOverview();
  const unseenCount = useUnseenIds().length;
  const [tab, setTab] = useState<Tab>(unseenCount > 0 ? 'partners' : 'leaderboard');
  const tabOptions = [
    { value: 'leaderboard', label: 'Leaderboard' },
    { value: 'groups', label: 'Groups' },
    { value: 'partners', label: unseenCount > 0 ? `Partners (${unseenCount})` : 'Partners' },
  ] as const;
  const openAccount = (): void => navigation.navigate('SocialAccount');

  function renderTab(loadedOverview: Overview): ReactElement {
    const tabProps = { account, overview: loadedOverview };
    switch (tab) {
      case 'leaderboard':
        return <LeaderboardTab {...tabProps} onFindGroup={() => setTab('groups')} />;
      case 'groups':
        return <GroupsTab {...tabProps} />;
      case 'partners':
        return <PartnersTab {...tabProps} />;
    }
  }

  return (
    <FormScreen
      header={
        <BackHeader title="Social">
          <IconButton variant="plain" icon={CircleUser} label="Account" onPress={openAccount} />
        </BackHeader>
      }
    >
      <SegmentedControl<Tab> label="Section" options={tabOptions} value={tab} onChange={setTab} />
      <NoticeBanners />
      <PendingDeletionBanner account={account} />
      {account.profile.displayName === null && (
        <Banner
          message="Choose a name so that others know who you are."
          action={{ label: 'Add name', onPress: openAccount }}
        />
      )}
      {overview !== null && <StaleDataBanner error={error} />}
      {overview === null ? <LoadPlaceholder error={error} /> : renderTab(overview)}
    </FormScreen>
  );
}
