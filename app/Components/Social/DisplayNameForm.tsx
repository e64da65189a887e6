import { useStores } from '@Contexts/RuntimeContext';
import { displayNameSchema } from '@Domain/Social/inputSchemas';
import type { ReactElement } from 'react';

import { SingleFieldForm } from './SingleFieldForm';

interface DisplayNameFormProps {
  submitLabel: string;
  onSaved(): void;
}

export function DisplayNameForm({ submitLabel, onSaved }: DisplayNameFormProps): ReactElement {
  const { socialSession } = useStores();

  async function saveName(displayName: string): Promise<void> {
    socialSession.saveProfile(await socialSession.getApi().updateProfile({ displayName }));
    onSaved();
  }

  return (
    <SingleFieldForm
      label="Display name"
      schema={displayNameSchema}
      initialText={socialSession.getState()?.profile.displayName ?? ''}
      autoCapitalize="words"
      autoComplete="name-given"
      autoFocus
      submitLabel={submitLabel}
      onSubmit={saveName}
    />
  );
}
