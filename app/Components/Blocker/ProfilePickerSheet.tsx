import { OptionSheet } from '@Components/OptionSheet';
import { useStores } from '@Contexts/RuntimeContext';
import { resolveProfile } from '@Domain/Blocker/blockProfile';
import { useBlockProfiles } from '@Hooks/Blocker/useBlockProfiles';
import { useNavigation } from '@react-navigation/native';
import { describeProfile } from '@Utils/describeBlocking';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

interface ProfilePickerSheetProps {
  isVisible: boolean;
  selectedProfileId: string;
  onSelect(profileId: string): void;
  onClose(): void;
}

export function ProfilePickerSheet({
  selectedProfileId,
  ...sheetProps
}: ProfilePickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const rules = useStore(useStores().blockRules);
  const profiles = useBlockProfiles();
  const options = profiles.map((profile) => ({
    value: profile.id,
    label: profile.name,
    subtitle: describeProfile(profile, rules),
  }));

  return (
    <OptionSheet
      {...sheetProps}
      title="Block profile"
      action={{ label: 'New profile', onPress: () => navigation.navigate('BlockProfileEditor') }}
      options={options}
      selectedValue={resolveProfile(profiles, selectedProfileId).id}
    />
  );
}
