import type { ButtonVariant } from '@Components/Button';
import { Dialog } from '@Components/Dialog/Dialog';
import { type PresentDialog, PresentDialogContext } from '@Components/Dialog/DialogProvider';
import { use, useMemo } from 'react';

interface DialogText {
  title: string;
  message?: string;
  /** Null omits the cancel button. */
  cancelLabel?: string | null;
}

interface ConfirmOptions extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ChooseOptions<Value> extends DialogText {
  choices: readonly { value: Value; label: string; variant?: ButtonVariant }[];
}

/** Back, a backdrop press and the Home event cancel each of these dialogs. */
interface DialogController {
  /** Resolves false when cancelled. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** Resolves null when cancelled. */
  choose<const Value>(options: ChooseOptions<Value>): Promise<Value | null>;
  /** `render` returns a component that draws a `Dialog` whose `onCancel` resolves null. */
  present: PresentDialog;
}

function createDialogController(present: PresentDialog): DialogController {
  function choose<Value>({ choices, ...text }: ChooseOptions<Value>): Promise<Value | null> {
    return present<Value>((resolve) => (
      <Dialog
        {...text}
        actions={choices.map(({ value, label, variant = 'secondary' }) => ({
          label,
          variant,
          onPress: () => resolve(value),
        }))}
        onCancel={() => resolve(null)}
      />
    ));
  }

  async function confirm({
    confirmLabel,
    isDestructive,
    ...text
  }: ConfirmOptions): Promise<boolean> {
    const variant = isDestructive ? 'danger' : 'primary';
    const choice = await choose({
      ...text,
      choices: [{ value: true, label: confirmLabel, variant }],
    });
    return choice !== null;
  }

  return { confirm, choose, present };
}

export function useDialog(): DialogController {
  const present = use(PresentDialogContext);
  if (present === null) {
    throw new Error('PresentDialogContext has no provider above this component');
  }
  return useMemo(() => createDialogController(present), [present]);
}
