import { OptionSheet, type SheetOption } from '@Components/OptionSheet';
import { useStores } from '@Contexts/RuntimeContext';
import { resolveProfile } from '@Domain/Blocker/blockProfile';
import { useBlockProfiles } from '@Hooks/Blocker/useBlockProfiles';
import { useNavigation } from '@react-navigation/native';
import { describeProfile } from '@Utils/describeBlocking';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

interface ProfilePickerSheetProps {
  isVisible: boolean;
  selectedProfileId: string | null;
  onSelect(profileId: string): void;
  /** Adds a first option for having no profile. */
  onClear?(): void;
  onClose(): void;
}

const NO_PROFILE_OPTION = { value: null, label: 'Not protected', subtitle: 'Nothing blocked' };

export function ProfilePickerSheet({
  selectedProfileId,
  onSelect,
  onClear,
  ...sheetProps
}: ProfilePickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const rules = useStore(useStores().blockRules);
  const profiles = useBlockProfiles();
  const options: SheetOption<string | null>[] = profiles.map((profile) => ({
    value: profile.id,
    label: profile.name,
    subtitle: describeProfile(profile, rules),
  }));

  return (
    <OptionSheet
      {...sheetProps}
      title="Block profile"
      action={{ label: 'New profile', onPress: () => navigation.navigate('BlockProfileEditor') }}
      options={onClear ? [NO_PROFILE_OPTION, ...options] : options}
      selectedValue={selectedProfileId && resolveProfile(profiles, selectedProfileId).id}
      onSelect={(profileId) => (profileId === null ? onClear?.() : onSelect(profileId))}
    />
  );
}
