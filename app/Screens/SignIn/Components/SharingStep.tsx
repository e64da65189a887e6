import { Button } from '@Components/Button';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StepHeading } from './StepHeading';

export function SharingStep({ onChosen }: { onChosen(): void }): ReactElement {
  const { socialSession } = useStores();

  function startSharing(): void {
    if (trySave(() => socialSession.setSharing(true))) {
      onChosen();
    }
  }

  return (
    <>
      <StepHeading
        icon={Trophy}
        title="Share your weekly total?"
        message="It puts you on the leaderboard. You can stop at any time, which deletes what you shared."
      />
      <ListGroup>
        <ListRow
          icon={Eye}
          title="Your groups and partners see"
          subtitle="One number a week: your minutes of focus"
        />
        <ListRow
          icon={Lock}
          title="Stays on this phone"
          subtitle="Your apps, screen time and individual sessions"
        />
      </ListGroup>
      <Button label="Share my weekly total" onPress={startSharing} style={styles.firstButton} />
      <Button variant="secondary" label="Not now" onPress={onChosen} />
    </>
  );
}

const styles = StyleSheet.create({
  firstButton: { marginTop: 'auto' },
});
