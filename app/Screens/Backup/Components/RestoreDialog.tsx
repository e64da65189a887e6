import { Card } from '@Components/Card';
import { Dialog } from '@Components/Dialog/Dialog';
import { Text, type TextProps } from '@Components/Text';
import { SPACING } from '@Constants/layout';
import { useToday } from '@Hooks/useClock';
import { useTimeFormatter } from '@Hooks/useTimeFormatter';
import type { ValidatedBackup } from '@Stores/Backup/backupStore';
import {
  COUNTED_RECORD_KEYS,
  type CountedRecordKey,
  type RecordCounts,
} from '@Stores/Backup/recordCounts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const RECORD_LABELS: Record<CountedRecordKey, string> = {
  tasks: 'Tasks',
  taskSeries: 'Weekly repeats',
  focusSessions: 'Focus sessions',
  blockRules: 'Block rules',
  pinnedApps: 'Pinned apps',
};

function CountCell(textProps: TextProps): ReactElement {
  return (
    <Text
      variant="detail"
      align="right"
      maxFontSizeMultiplier={1.2}
      style={styles.count}
      {...textProps}
    />
  );
}

interface RestoreDialogProps {
  backup: ValidatedBackup;
  storedCounts: RecordCounts;
  onAnswer(isConfirmed: boolean): void;
}

export function RestoreDialog({
  backup,
  storedCounts,
  onAnswer,
}: RestoreDialogProps): ReactElement {
  const formatter = useTimeFormatter();
  const today = useToday();
  const effects = [
    `Usage history is ${backup.includesUsageHistory ? 'replaced' : 'kept'}.`,
    backup.createdOn < today && 'Unfinished tasks from earlier days are carried to today.',
    'This can’t be undone.',
  ];

  return (
    <Dialog
      title="Restore this backup?"
      message={`Your plans, sessions, rules and settings will be replaced with those from ${formatter.formatDateWithYear(backup.createdOn)}.`}
      actions={[{ label: 'Replace my data', variant: 'danger', onPress: () => onAnswer(true) }]}
      onCancel={() => onAnswer(false)}
    >
      <Card style={styles.table}>
        <View aria-hidden style={styles.row}>
          <CountCell tone="secondary">Now</CountCell>
          <CountCell tone="secondary">Backup</CountCell>
        </View>
        {COUNTED_RECORD_KEYS.map((key) => (
          <View
            key={key}
            accessible
            aria-label={`${RECORD_LABELS[key]}: ${storedCounts[key]} now, ${backup.counts[key]} in the backup`}
            style={styles.row}
          >
            <Text variant="detail" style={styles.label}>
              {RECORD_LABELS[key]}
            </Text>
            <CountCell tone="secondary">{storedCounts[key]}</CountCell>
            <CountCell weight="semibold">{backup.counts[key]}</CountCell>
          </View>
        ))}
      </Card>
      <Text variant="detail" tone="secondary">
        {effects.filter(Boolean).join(' ')}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  table: { gap: SPACING.xs, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flex: 1 },
  count: { width: 64 },
});
