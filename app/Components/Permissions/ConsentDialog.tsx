import { Dialog } from '@Components/Dialog/Dialog';
import { Text } from '@Components/Text';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PERMISSION_DESCRIPTIONS } from './permissionDescriptions';

const DISCLOSURES = [
  {
    title: 'What it collects',
    text: 'Which app is open, and whether that app’s layout is a short-video player. It never reads text, messages or what you type.',
  },
  {
    title: 'How it is used',
    text: 'To close or cover what you chose to block, and to count stopped opens and short-video time for Insights.',
  },
  {
    title: 'Where it goes',
    text: 'It stays on this phone and is shared with no one. You can withdraw consent in Permissions at any time.',
  },
];

interface ConsentDialogProps {
  onAccept(): void;
  onDecline(): void;
}

/**
 * Google Play's prominent disclosure for the accessibility service. It must name the API, the data
 * and its use, stand apart from other disclosures, and count only the accept button as consent.
 */
export function ConsentDialog({ onAccept, onDecline }: ConsentDialogProps): ReactElement {
  return (
    <Dialog
      icon={PERMISSION_DESCRIPTIONS.accessibility.icon}
      title="Allow app detection?"
      message="Evenhour uses Android’s AccessibilityService API to block distractions, even when Evenhour is closed or not in use."
      actions={[{ label: 'I agree', onPress: onAccept }]}
      cancelLabel="No thanks"
      onCancel={onDecline}
    >
      {DISCLOSURES.map(({ title, text }) => (
        <View key={title}>
          <Text variant="detail" weight="semibold">
            {title}
          </Text>
          <Text variant="detail" tone="secondary">
            {text}
          </Text>
        </View>
      ))}
      <Text variant="detail">Next, find Evenhour in Android’s list and switch it on.</Text>
    </Dialog>
  );
}
