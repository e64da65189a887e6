import { ProgressBar } from '@Components/ProgressBar';
import { Avatar } from '@Components/Social/Avatar';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import type { LeaderboardEntry } from '@Domain/Social/socialRecords';
import { formatMinutes } from '@Utils/formatDuration';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface LeaderboardRowProps {
  entry: LeaderboardEntry;
  maxMinutes: number;
  isCurrentUser: boolean;
}

export function LeaderboardRow({
  entry: { displayName, minutes, rank },
  maxMinutes,
  isCurrentUser,
}: LeaderboardRowProps): ReactElement {
  const { colors, categoryColors } = useTheme();
  const name = isCurrentUser ? 'You' : displayName;
  const total = minutes === null ? 'Not sharing' : formatMinutes(minutes);
  const label = rank === null ? `${name}, ${total}` : `Rank ${rank}, ${name}, ${total}`;

  return (
    <View accessible aria-label={label} style={styles.row}>
      <Text tone="secondary" align="center" maxFontSizeMultiplier={1.2} style={styles.rank}>
        {rank ?? '–'}
      </Text>
      <Avatar name={displayName} isCurrentUser={isCurrentUser} />
      <View style={styles.details}>
        <View style={styles.texts}>
          <Text
            weight={isCurrentUser ? 'semibold' : 'medium'}
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
          <Text variant="detail" tone="secondary" style={styles.total}>
            {total}
          </Text>
        </View>
        {minutes !== null && (
          <ProgressBar
            progress={minutes / maxMinutes}
            color={isCurrentUser ? categoryColors.FOCUS : colors.textSecondary}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
  },
  rank: { minWidth: 24 },
  details: { flex: 1, gap: SPACING.sm },
  texts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  name: { flexShrink: 1 },
  total: { flexShrink: 0 },
});
