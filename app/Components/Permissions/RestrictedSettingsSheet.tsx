import { Button } from '@Components/Button';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { Sheet, type SheetProps } from '@Components/Sheet';
import { Text } from '@Components/Text';
import { tryAction } from '@Components/Toast/trySave';
import { useServices } from '@Contexts/RuntimeContext';
import { OPEN_FAILED_MESSAGE } from '@Hooks/Permissions/useRequestPermission';
import type { ReactElement } from 'react';

const STEPS = [
  { title: 'Try the greyed-out switch once', subtitle: 'Android offers step 2 only after that.' },
  { title: 'Allow restricted settings', subtitle: 'In App info, under the menu at the top right.' },
  { title: 'Come back and tap Allow again' },
];

export function RestrictedSettingsSheet(
  sheetProps: Pick<SheetProps, 'isVisible' | 'onClose'>,
): ReactElement {
  const { permissions } = useServices();

  return (
    <Sheet {...sheetProps} title="Restricted settings">
      <Text tone="secondary">
        Android 13 and later lock some switches for apps that were installed from a file.
      </Text>
      <ListGroup>
        {STEPS.map((step, index) => (
          <ListRow
            key={step.title}
            {...step}
            leading={
              <Text variant="heading" tone="accent">
                {index + 1}
              </Text>
            }
          />
        ))}
      </ListGroup>
      <Text variant="detail" tone="secondary">
        Advanced Protection or a work policy can rule out app detection altogether. Everything but
        blocking still works.
      </Text>
      <Button
        label="Open App info"
        onPress={() => tryAction(() => permissions.openOwnAppInfo(), OPEN_FAILED_MESSAGE)}
      />
    </Sheet>
  );
}
