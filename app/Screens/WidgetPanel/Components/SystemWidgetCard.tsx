import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { Text } from '@Components/Text';
import { tryAction, trySave } from '@Components/Toast/trySave';
import { RADIUS, SPACING } from '@Constants/layout';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import type { SystemWidget } from '@Domain/Launcher/widget';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsProviderInstalled } from '../Hooks/useIsProviderInstalled';

interface PlaceholderProps {
  widget: SystemWidget;
  message: string;
}

function Placeholder({ widget, message }: PlaceholderProps): ReactElement {
  const { widgets } = useStores();
  const failureMessage = `Couldn’t set up ${widget.label}. Install its app first.`;

  return (
    <Card style={styles.placeholder}>
      <Text weight="semibold">{widget.label}</Text>
      <Text variant="detail" tone="secondary">
        {message}
      </Text>
      <View style={styles.actions}>
        <Button
          variant="text"
          size="small"
          label="Set up again"
          onPress={() => tryAction(() => widgets.bindSystemWidget(widget), failureMessage)}
        />
        <Button
          variant="text"
          size="small"
          label="Remove"
          onPress={() => trySave(() => widgets.removeWidget(widget.id))}
        />
      </View>
    </Card>
  );
}

interface BoundWidgetProps {
  widget: SystemWidget;
  systemWidgetId: number;
}

function BoundWidget({ widget, systemWidgetId }: BoundWidgetProps): ReactElement {
  const { WidgetView } = useServices().systemWidgets;
  const isInstalled = useIsProviderInstalled(systemWidgetId);

  if (isInstalled === false) {
    return <Placeholder widget={widget} message="This widget’s app is no longer installed." />;
  }
  return (
    <View style={[styles.frame, { height: widget.heightDp }]}>
      {isInstalled && <WidgetView widgetId={systemWidgetId} heightDp={widget.heightDp} />}
    </View>
  );
}

export function SystemWidgetCard({ widget }: { widget: SystemWidget }): ReactElement {
  const systemWidgetId = useStore(
    useStores().widgets.bindings,
    (bindings) => bindings.find(({ widgetId }) => widgetId === widget.id)?.systemWidgetId,
  );

  return systemWidgetId === undefined ? (
    <Placeholder widget={widget} message="This widget came from a backup and needs setting up." />
  ) : (
    <BoundWidget key={systemWidgetId} widget={widget} systemWidgetId={systemWidgetId} />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, overflow: 'hidden' },
  placeholder: { paddingBottom: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxl },
});
