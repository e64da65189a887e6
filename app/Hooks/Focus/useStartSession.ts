import { trySave } from '@Components/Toast/trySave';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { resolveProfile } from '@Domain/Blocker/blockProfile';
import type { SessionTask } from '@Domain/Focus/activeSession';
import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that starts a session with the length and the profile last chosen on the Focus
 * screen, and opens it. If a session is already active, it opens that one.
 */
export function useStartSession(): (task?: SessionTask | null) => void {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { focus, focusPrefs, blockProfiles } = useStores();

  return (task) => {
    const { plannedMinutes, blockProfileId } = focusPrefs.getState();
    const options = {
      plannedMinutes,
      blockProfileId: resolveProfile(blockProfiles.getState(), blockProfileId).id,
      task: task ? { id: task.id, date: task.date, title: task.title } : null,
    };
    if (trySave(() => focus.startSession(options))) {
      haptics.play('impact');
      navigation.navigate('FocusSession');
    }
  };
}
