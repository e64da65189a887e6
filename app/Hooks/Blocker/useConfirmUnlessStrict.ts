import { useStores } from '@Contexts/RuntimeContext';
import { useDialog } from '@Hooks/useDialog';

interface DestructivePrompt {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

/** Confirms a destructive action. In Strict Mode the guard asks instead, so this resolves true. */
export function useConfirmUnlessStrict(): (prompt: DestructivePrompt) => Promise<boolean> {
  const { blocker } = useStores();
  const dialog = useDialog();
  return async (prompt) =>
    blocker.getState().strictMode || dialog.confirm({ ...prompt, isDestructive: true });
}
