import { Icon, type IconSource } from '@Components/Icon';
import { Text } from '@Components/Text';
import { RADIUS, SPACING } from '@Constants/layout';
import { getToneColor, type Tone } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChangePercent } from '../Hooks/usePeriodUsage';
import { getPreviousPeriodName, type InsightsPeriod } from '../insightsPeriod';

function getAppearance(percent: number): { icon: IconSource; tone: Tone; comparison: string } {
  if (percent === 0) {
    return { icon: Equal, tone: 'accent', comparison: 'The same as' };
  }
  return percent < 0
    ? { icon: ArrowDown, tone: 'success', comparison: `${-percent}% less than` }
    : { icon: ArrowUp, tone: 'warning', comparison: `${percent}% more than` };
}

/** The change from the previous period. Renders nothing when no fair comparison exists. */
export function ChangeBadge({ period }: { period: InsightsPeriod }): ReactElement | null {
  const theme = useTheme();
  const percent = useChangePercent(period);
  if (percent === null) {
    return null;
  }
  const { icon, tone, comparison } = getAppearance(percent);
  const previousName = getPreviousPeriodName(period);

  return (
    <View
      accessible
      aria-label={`${comparison} ${period.isCurrent ? 'by this time ' : ''}${previousName}`}
      style={[styles.badge, { backgroundColor: theme.getTint(getToneColor(theme, tone)) }]}
    >
      <Icon icon={icon} size={14} tone={tone} />
      <Text variant="detail" weight="medium" tone={tone} style={styles.text}>
        {percent === 0 ? 'Same as' : `${Math.abs(percent)}% on`} {previousName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
  },
  text: { flexShrink: 1 },
});
