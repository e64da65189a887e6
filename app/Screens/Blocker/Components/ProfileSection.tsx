import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionHeader } from '@Components/SectionHeader';
import { useStores } from '@Contexts/RuntimeContext';
import { DEFAULT_PROFILE_ID } from '@Domain/Blocker/blockProfile';
import { useBlockProfiles } from '@Hooks/Blocker/useBlockProfiles';
import { useNavigation } from '@react-navigation/native';
import { describeProfile } from '@Utils/describeBlocking';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export function ProfileSection(): ReactElement {
  const navigation = useNavigation();
  const rules = useStore(useStores().blockRules);
  const profiles = useBlockProfiles();

  return (
    <>
      <SectionHeader
        title="Block profiles for focus"
        action={{ label: 'Add profile', onPress: () => navigation.navigate('BlockProfileEditor') }}
      />
      <ListGroup>
        {profiles.map((profile) => (
          <ListRow
            key={profile.id}
            title={profile.name}
            subtitle={describeProfile(profile, rules)}
            value={profile.id === DEFAULT_PROFILE_ID ? 'Default' : undefined}
            onPress={() => navigation.navigate('BlockProfileEditor', { profileId: profile.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
