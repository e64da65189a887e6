import { IconButton } from '@Components/IconButton';
import { useConfirmUnlessStrict } from '@Hooks/Blocker/useConfirmUnlessStrict';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

interface DeleteButtonProps {
  noun: 'rule' | 'profile';
  /** What the confirmation says about the consequences. */
  message: string;
  /** Resolves to true when the item was deleted. */
  onDelete(): Promise<boolean>;
  onDeleted(): void;
}

/** The header button of an editor, with its confirmation. */
export function DeleteButton({
  noun,
  message,
  onDelete,
  onDeleted,
}: DeleteButtonProps): ReactElement {
  const confirmUnlessStrict = useConfirmUnlessStrict();

  async function confirmDeletion(): Promise<void> {
    const prompt = { title: `Delete this ${noun}?`, message, confirmLabel: 'Delete' };
    if ((await confirmUnlessStrict(prompt)) && (await onDelete())) {
      onDeleted();
    }
  }

  return (
    <IconButton
      variant="plain"
      tone="danger"
      icon={Trash}
      label={`Delete ${noun}`}
      onPress={confirmDeletion}
    />
  );
}
