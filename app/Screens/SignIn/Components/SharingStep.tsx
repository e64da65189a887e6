import { Button } from '@Components/Button';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { trySave } from '@Components/Toast/trySave';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import { useIsLandscape } from '@Hooks/useIsLandscape';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepHeading } from './StepHeading';

export function SharingStep({ onChosen }: { onChosen(): void }): ReactElement {
  const { socialSession } = useStores();
  const isLandscape = useIsLandscape();
  const buttonStyle = isLandscape && styles.rowButton;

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
      <View style={[styles.buttons, isLandscape && styles.row]}>
        <Button label="Share my weekly total" onPress={startSharing} style={buttonStyle} />
        <Button variant="secondary" label="Not now" onPress={onChosen} style={buttonStyle} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.md, marginTop: 'auto' },
  row: { flexDirection: 'row-reverse' },
  rowButton: { flex: 1 },
});
