import { BackHeader } from '@Components/BackHeader';
import { Button } from '@Components/Button';
import { CheckboxRow } from '@Components/ChoiceRow';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { ScrollScreen } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { useLastBackupText } from '@Hooks/useLastBackupText';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';

import { QuarantineSection } from './Components/QuarantineSection';
import { useRestoreBackup } from './Hooks/useRestoreBackup';
import { useSaveBackup } from './Hooks/useSaveBackup';

export function BackupScreen(): ReactElement {
  const lastBackupText = useLastBackupText();
  const [includesUsageHistory, setIncludesUsageHistory] = useState(false);
  const save = useSaveBackup(includesUsageHistory);
  const restore = useRestoreBackup();

  return (
    <ScrollScreen header={<BackHeader title="Backup" />}>
      <ListGroup>
        <ListRow
          icon={Archive}
          title={lastBackupText}
          subtitle="One file holds your plans, notes, focus sessions, block rules and home screen."
        />
        <CheckboxRow
          icon={ChartLine}
          title="Include usage history"
          subtitle="Which apps you used, and for how long"
          isChecked={includesUsageHistory}
          onPress={() => setIncludesUsageHistory(!includesUsageHistory)}
        />
      </ListGroup>
      <Button
        label="Save a backup"
        icon={Download}
        isLoading={save.isBusy}
        isDisabled={restore.isBusy}
        onPress={save.run}
      />
      <Text variant="detail" tone="secondary">
        Anyone who has the file can read it, so keep it somewhere private. Your sign-in is never
        included.
      </Text>

      <SectionHeader title="Restore" />
      <Text variant="detail" tone="secondary">
        You’ll see what a backup holds before it replaces anything. Strict Mode, permissions and
        your sign-in stay as they are.
      </Text>
      <Button
        label="Choose a backup file"
        variant="secondary"
        icon={ArchiveRestore}
        isLoading={restore.isBusy}
        isDisabled={save.isBusy}
        onPress={restore.run}
      />

      <QuarantineSection />
    </ScrollScreen>
  );
}
