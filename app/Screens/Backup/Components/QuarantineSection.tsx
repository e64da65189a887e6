import { Button } from '@Components/Button';
import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { showToast } from '@Components/Toast/showToast';
import { tryAction } from '@Components/Toast/trySave';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { formatCount } from '@Utils/formatCount';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

/** Offers the stored records that failed validation as a file. Draws nothing when there are none. */
export function QuarantineSection(): ReactElement | null {
  const { backup, database } = useStores();
  const { documents } = useServices();
  const { quarantine } = database;
  const recordCount = useStore(quarantine.notice, () => Object.keys(quarantine.readAll()).length);

  async function saveRecords(): Promise<void> {
    if (await documents.saveDocument(backup.createQuarantineFile())) {
      showToast('Unreadable data saved');
    }
  }

  if (recordCount === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Unreadable data" />
      <Text variant="detail" tone="secondary">
        {`Evenhour set aside ${formatCount(recordCount, 'record')} that it couldn’t read. Save the original text to a file to see what can be recovered.`}
      </Text>
      <Button
        label="Save unreadable data"
        variant="secondary"
        icon={TriangleAlert}
        onPress={() => tryAction(saveRecords, 'Couldn’t save the file. Try another folder.')}
      />
    </>
  );
}
