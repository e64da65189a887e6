import { Button } from '@Components/Button';
import { Dialog } from '@Components/Dialog/Dialog';
import { TextField } from '@Components/TextField';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { customLabelSchema } from '@Domain/Launcher/appRename';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { type ReactElement, useState } from 'react';
import * as v from 'valibot';

interface RenameDialogProps {
  app: LauncherApp;
  onClose(): void;
}

function RenameForm({ app, onClose }: RenameDialogProps): ReactElement {
  const { launcherPrefs } = useStores();
  const [text, setText] = useState(app.displayLabel);
  const error = v.safeParse(customLabelSchema, text).issues?.[0].message;

  function saveName(): void {
    if (error === undefined && trySave(() => launcherPrefs.renameApp(app, text))) {
      onClose();
    }
  }

  return (
    <>
      <TextField
        label="Name"
        value={text}
        placeholder={app.label}
        hint="Leave it empty to use the original name."
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveName}
      />
      <Button label="Save" isDisabled={error !== undefined} onPress={saveName} />
    </>
  );
}

export function RenameDialog({ app, onClose }: RenameDialogProps): ReactElement {
  return (
    <Dialog title={`Rename ${app.label}`} actions={[]} onCancel={onClose}>
      <RenameForm app={app} onClose={onClose} />
    </Dialog>
  );
}
