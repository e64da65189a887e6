import { BackHeader } from '@Components/BackHeader';
import { DeleteButton } from '@Components/Blocker/DeleteButton';
import { SessionLockBanner } from '@Components/Blocker/SessionLockBanner';
import { Button } from '@Components/Button';
import { ListGroup } from '@Components/ListGroup';
import { FormScreen } from '@Components/Screen';
import { SwitchRow } from '@Components/Switch';
import { TextField } from '@Components/TextField';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { DEFAULT_PROFILE_ID, listProfileTargets } from '@Domain/Blocker/blockProfile';
import { fromProfileForm, type ProfileForm, profileFormSchema } from '@Domain/Blocker/profileForm';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useBlockProfiles } from '@Hooks/Blocker/useBlockProfiles';
import { useGuardedSave } from '@Hooks/Blocker/useGuardedSave';
import { useDiscardGuard } from '@Hooks/useDiscardGuard';
import { useRouteParams } from '@Hooks/useRouteParams';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { DefaultTargetList } from './Components/DefaultTargetList';
import { ProfileTargetFields } from './Components/ProfileTargetFields';

export function BlockProfileEditorScreen(): ReactElement {
  const params = useRouteParams<'BlockProfileEditor'>();
  const { blockProfiles, blockRules } = useStores();
  const { ids } = useServices();
  const saveGuarded = useGuardedSave();
  const previous = useBlockProfiles().find(({ id }) => id === params?.profileId) ?? null;
  const [profileId] = useState(() => previous?.id ?? ids.createId());
  const isDefault = profileId === DEFAULT_PROFILE_ID;

  const { control, formState, handleSubmit } = useForm<ProfileForm>({
    resolver: valibotResolver(profileFormSchema),
    defaultValues: {
      name: previous?.name ?? '',
      silenceNotifications: previous?.silenceNotifications ?? true,
      targets: previous && !isDefault ? listProfileTargets(previous, blockRules.getState()) : [],
    },
  });
  const {
    field: { ref: nameRef, ...name },
    fieldState: nameState,
  } = useController({ control, name: 'name' });
  const { field: silence } = useController({ control, name: 'silenceNotifications' });
  const { field: targets } = useController({ control, name: 'targets' });
  const closeEditor = useDiscardGuard(formState.isDirty);

  async function saveForm(form: ProfileForm): Promise<void> {
    const rules = blockRules.getState();
    const { profile, addedRules } = fromProfileForm(form, profileId, rules, ids.createId);
    const isSaved = await saveGuarded({ type: 'profile', previous, next: profile }, () => {
      // The rules are written first, so that a failure never leaves the profile without them.
      addedRules.forEach(blockRules.upsert);
      blockProfiles.upsert(profile);
    });
    if (isSaved) {
      closeEditor();
    }
  }

  return (
    <FormScreen
      header={
        <BackHeader title={params ? 'Edit profile' : 'New profile'}>
          {previous && !isDefault && (
            <DeleteButton
              noun="profile"
              message="Its rules are kept. Tasks that use it switch to the default profile."
              onDelete={() =>
                saveGuarded({ type: 'profile', previous, next: null }, () =>
                  blockProfiles.remove(profileId),
                )
              }
              onDeleted={closeEditor}
            />
          )}
        </BackHeader>
      }
      footer={<Button label="Save profile" onPress={handleSubmit(saveForm)} />}
    >
      {previous && (
        <SessionLockBanner message="Until your session ends, you can only add to this profile." />
      )}
      <TextField
        ref={nameRef}
        label="Name"
        size="large"
        placeholder="Deep work"
        value={name.value}
        onChangeText={name.onChange}
        error={nameState.error?.message}
      />
      <ListGroup>
        <SwitchRow
          icon={BellOff}
          title="Silence notifications"
          subtitle="Calls and alarms still ring"
          value={silence.value}
          onChange={silence.onChange}
        />
      </ListGroup>
      {isDefault && previous ? (
        <DefaultTargetList profile={previous} />
      ) : (
        <ProfileTargetFields targets={targets.value} onChange={targets.onChange} />
      )}
    </FormScreen>
  );
}
