import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { EmptyState } from '@Components/EmptyState';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { listActivePartners } from '@Domain/Social/overview';
import { useShareInvitation } from '@Hooks/Social/useShareInvitation';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LeaderboardView } from './LeaderboardView';
import type { TabProps } from './tabProps';

export function LeaderboardTab({
  account,
  overview,
  onFindGroup,
}: TabProps & { onFindGroup(): void }): ReactElement {
  const { shareJoinCode, sharePartnerCode } = useShareInvitation();
  const [selectedId, setSelectedId] = useState<string | null>();
  const partnerScopes =
    listActivePartners(overview).length > 0 ? [{ id: null, name: 'Partners' }] : [];
  const scopes = [...overview.groups, ...partnerScopes];
  const scope = scopes.find(({ id }) => id === selectedId) ?? scopes[0];

  if (scope === undefined) {
    return (
      <EmptyState
        illustration="people"
        title="Nobody to compare with yet"
        message="Join or start a group, or add a partner, to see this week’s focus time side by side."
        action={{ label: 'Join or start a group', onPress: onFindGroup }}
      />
    );
  }

  const group = overview.groups.find(({ id }) => id === scope.id);
  const { partnerCode } = account.profile;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {scopes.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            accessibilityLabel={`${name} leaderboard`}
            isSelected={id === scope.id}
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ScrollView>
      <LeaderboardView key={scope.id} account={account} groupId={scope.id} />
      <Button
        variant="secondary"
        icon={UserPlus}
        label={`Invite with code ${group?.joinCode ?? partnerCode}`}
        onPress={() => (group ? shareJoinCode(group) : sharePartnerCode(partnerCode))}
        style={styles.inviteButton}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chipScroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginBottom: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  inviteButton: { marginTop: 'auto' },
});
