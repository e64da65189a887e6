import { BackHeader } from '@Components/BackHeader';
import { EmptyState } from '@Components/EmptyState';
import { ScrollScreen } from '@Components/Screen';
import { LoadPlaceholder, StaleDataBanner } from '@Components/Social/LoadStatus';
import { useCloseOnSignOut } from '@Hooks/Social/useCloseOnSignOut';
import { useAccount, useOverview } from '@Hooks/Social/useSocialData';
import { useRouteParams } from '@Hooks/useRouteParams';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GroupDetails } from './Components/GroupDetails';

export function GroupScreen(): ReactElement {
  const navigation = useNavigation();
  const { groupId } = useRouteParams<'Group'>();
  const account = useAccount();
  const { overview, error } = useOverview();
  const group = overview?.groups.find(({ id }) => id === groupId);
  useCloseOnSignOut();

  function renderContent(): ReactElement {
    if (group !== undefined && account !== null) {
      return (
        <>
          <StaleDataBanner error={error} />
          <GroupDetails group={group} userId={account.profile.userId} />
        </>
      );
    }
    if (overview === null || error !== null) {
      return <LoadPlaceholder error={error} />;
    }
    return (
      <EmptyState
        illustration="people"
        title="You’re no longer in this group"
        message="Its members can’t see your totals any more."
        action={{ label: 'Back to Social', onPress: navigation.goBack }}
      />
    );
  }

  return (
    <ScrollScreen header={<BackHeader title={group?.name ?? 'Group'} />}>
      {renderContent()}
    </ScrollScreen>
  );
}
