import { Banner } from '@Components/Banner';
import { ListGroup } from '@Components/ListGroup';
import { LoadPlaceholder, StaleDataBanner } from '@Components/Social/LoadStatus';
import { Text } from '@Components/Text';
import { trySave } from '@Components/Toast/trySave';
import { SPACING } from '@Constants/layout';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { type Account, isSharingTotals } from '@Domain/Social/account';
import { getWeeklyTotal } from '@Domain/Social/weeklyTotals';
import { getIsoWeekRange } from '@Domain/Time/period';
import { useOverview } from '@Hooks/Social/useSocialData';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import { formatMinutes } from '@Utils/formatDuration';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { describeStanding, describeUpdateTime } from '../describeLeaderboard';
import { useLeaderboard } from '../Hooks/useLeaderboard';
import { LeaderboardRow } from './LeaderboardRow';

interface LeaderboardViewProps {
  account: Account;
  groupId: string | null;
}

export function LeaderboardView({ account, groupId }: LeaderboardViewProps): ReactElement {
  const { clock } = useServices();
  const stores = useStores();
  const formatter = useTimeFormatter();
  const now = useStore(stores.clock);
  const { read: readSessions } = useStore(stores.focus.history);
  const isOverviewStale = useOverview().error !== null;
  const { leaderboard, error } = useLeaderboard(groupId);
  if (leaderboard === undefined) {
    return <LoadPlaceholder error={error} />;
  }

  const { userId } = account.profile;
  const { entries, weekStart, fetchedAtMs } = leaderboard;
  const isSharing = isSharingTotals(account);
  const week = getIsoWeekRange(weekStart);
  const isCurrentWeek = weekStart === getIsoWeekRange(now.date).startDate;
  const standing = isSharing ? describeStanding(entries, userId) : 'Only you can see this';
  const isStale = isOverviewStale || error !== null;
  const maxMinutes = Math.max(...entries.map(({ minutes }) => minutes ?? 0));
  const updateTime = describeUpdateTime(clock.toLocalTime(fetchedAtMs), now, formatter);
  const updateNote = (
    <Text variant="detail" tone="secondary" align="center">
      {isSharing ? `${updateTime}. Only your weekly total is shared.` : `${updateTime}.`}
    </Text>
  );
  const startSharing = (): boolean => trySave(() => stores.socialSession.setSharing(true));

  return (
    <>
      {!isOverviewStale && <StaleDataBanner error={error} />}
      <View accessible style={styles.summary}>
        <Text tone="secondary" align="center">
          {isCurrentWeek
            ? 'Your focus this week'
            : `Your focus, ${formatter.formatDateRange(week)}`}
        </Text>
        <Text variant="timer" align="center" style={styles.total}>
          {formatMinutes(getWeeklyTotal(readSessions, weekStart).minutes)}
        </Text>
        <Text variant="detail" tone="secondary" align="center">
          {standing}
        </Text>
      </View>
      {!isSharing && (
        <Banner
          icon={EyeOff}
          message="Share your weekly total with your groups and partners to be ranked."
          action={{ label: 'Share', onPress: startSharing }}
        />
      )}
      {isStale && updateNote}
      <ListGroup>
        {entries.map((entry) => (
          <LeaderboardRow
            key={entry.userId}
            entry={entry}
            maxMinutes={maxMinutes}
            isCurrentUser={entry.userId === userId}
          />
        ))}
      </ListGroup>
      {!isStale && updateNote}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  total: { fontSize: 54, lineHeight: 62, letterSpacing: -1.5 },
});
