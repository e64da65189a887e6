import { useStores } from '@Contexts/RuntimeContext';
import { type BlockProfile, listProfiles, resolveProfile } from '@Domain/Blocker/blockProfile';
import { useStore } from 'zustand';

/** Lists the default profile, then the user's own. */
export function useBlockProfiles(): BlockProfile[] {
  return listProfiles(useStore(useStores().blockProfiles));
}

/** Returns the default profile for an unknown id. */
export function useBlockProfile(id: string): BlockProfile {
  return useStore(useStores().blockProfiles, (profiles) => resolveProfile(profiles, id));
}
