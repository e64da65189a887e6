import { ProgressBar } from '@Components/ProgressBar';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { findLimitRule } from '@Domain/Blocker/blockRule';
import { guessAppLabel } from '@Domain/Insights/guessAppLabel';
import type { RankedApp } from '@Domain/Insights/periodUsage';
import { useNavigation } from '@react-navigation/native';
import { formatUsageMs } from '@Utils/describeUsage';
import { formatCount } from '@Utils/formatCount';
import { formatMinutes } from '@Utils/formatDuration';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

function describeActivity({ openCount, distractionMs }: RankedApp): string {
  const opens = formatCount(openCount, 'open');
  return distractionMs > 0 ? `${opens} · ${formatUsageMs(distractionMs)} distraction` : opens;
}

/** "Set limit", or the app's limit when it has one in force. */
function useLimitLabel(packageName: string): string {
  const rule = useStore(useStores().blockRules, (rules) => findLimitRule(rules, packageName));
  return rule?.enabled && rule.dailyLimitMinutes !== null
    ? `${formatMinutes(rule.dailyLimitMinutes)} daily limit`
    : 'Set limit';
}

interface TopAppRowProps {
  app: RankedApp;
  maxForegroundMs: number;
  isExempt: boolean;
}

/** The row opens the app's limit, unless the app is exempt from blocking or not installed. */
export function TopAppRow({ app, maxForegroundMs, isExempt }: TopAppRowProps): ReactElement {
  const { packageName, foregroundMs, distractionMs } = app;
  const navigation = useNavigation();
  const { colors, categoryColors } = useTheme();
  const installedApp = useStore(useStores().installedApps, ({ appsByPackage }) =>
    appsByPackage.get(packageName),
  );
  const limitLabel = useLimitLabel(packageName);
  const label = installedApp?.displayLabel ?? app.label ?? guessAppLabel(packageName);
  const canLimit = installedApp !== undefined && !isExempt;
  const description = `${label}, ${formatUsageMs(foregroundMs)}, ${describeActivity(app)}`;

  const content = (
    <>
      <View style={styles.line}>
        <Text weight="medium" numberOfLines={2} style={styles.fill}>
          {label}
        </Text>
        <Text variant="detail" weight="medium">
          {formatUsageMs(foregroundMs)}
        </Text>
      </View>
      <ProgressBar
        progress={foregroundMs / maxForegroundMs}
        color={distractionMs * 2 >= foregroundMs ? categoryColors.NON_FOCUS : colors.accentText}
      />
      <View style={styles.line}>
        <Text variant="caption" tone="secondary" style={styles.fill}>
          {describeActivity(app)}
        </Text>
        {canLimit && (
          <Text variant="caption" tone="accent" weight="semibold">
            {limitLabel}
          </Text>
        )}
      </View>
    </>
  );

  return canLimit ? (
    <Touchable
      aria-label={`${description}. ${limitLabel}`}
      onPress={() => navigation.navigate('RuleEditor', { packageName })}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={description} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
