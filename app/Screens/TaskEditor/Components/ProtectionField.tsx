import { Banner } from '@Components/Banner';
import { ProfilePickerSheet } from '@Components/Blocker/ProfilePickerSheet';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SwitchRow } from '@Components/Switch';
import { DEFAULT_PROFILE_ID } from '@Domain/Blocker/blockProfile';
import { useBlockProfile } from '@Hooks/Blocker/useBlockProfiles';
import { usePermissionState } from '@Hooks/usePermissionState';
import { useNavigation } from '@react-navigation/native';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import type { FieldProps } from './fieldProps';

/** Whether a FOCUS task blocks a profile's targets while it runs, and which profile. */
export function ProtectionField({ input, color, onChange }: FieldProps): ReactElement {
  const navigation = useNavigation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const isProtected = input.blockProfileId !== null;
  const profile = useBlockProfile(input.blockProfileId ?? DEFAULT_PROFILE_ID);
  const canBlock = (usePermissionState('accessibility') ?? 'granted') === 'granted';

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon={Shield}
          iconColor={color}
          title="Protect this task"
          subtitle="Block distractions from start to end"
          value={isProtected}
          onChange={(isOn) => onChange({ blockProfileId: isOn ? DEFAULT_PROFILE_ID : null })}
        />
        {isProtected && <ListRow title="Block profile" value={profile.name} onPress={openPicker} />}
      </ListGroup>
      {isProtected && !canBlock && (
        <Banner
          tone="warning"
          icon={ShieldOff}
          message="Blocking is inactive until you allow foreground detection."
          action={{ label: 'Set up', onPress: () => navigation.navigate('Permissions') }}
        />
      )}
      <ProfilePickerSheet
        isVisible={isPickerVisible}
        selectedProfileId={profile.id}
        onSelect={(blockProfileId) => onChange({ blockProfileId })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
