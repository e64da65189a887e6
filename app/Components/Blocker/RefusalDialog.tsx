import { Dialog } from '@Components/Dialog/Dialog';
import { STRICT_PAUSE_MINUTES } from '@Domain/Blocker/blockerState';
import type { RefusalReason } from '@Domain/Blocker/strictModeGuard';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

const PAUSE_RULE = `Strict Mode allows one ${STRICT_PAUSE_MINUTES}-minute pause a day.`;

const REFUSAL_TEXTS: Record<RefusalReason, { title: string; message: string }> = {
  sessionActive: {
    title: 'Locked during your session',
    message: 'Strict Mode keeps this as it is until the focus session ends.',
  },
  pauseUsed: {
    title: 'No pauses left today',
    message: `${PAUSE_RULE} You can pause again after midnight.`,
  },
  pauseTooLong: { title: 'That pause is too long', message: PAUSE_RULE },
};

interface RefusalDialogProps {
  reason: RefusalReason;
  onClose(): void;
}

export function RefusalDialog({ reason, onClose }: RefusalDialogProps): ReactElement {
  return (
    <Dialog
      {...REFUSAL_TEXTS[reason]}
      icon={Lock}
      actions={[{ label: 'OK', variant: 'secondary', onPress: onClose }]}
      cancelLabel={null}
      onCancel={onClose}
    />
  );
}
