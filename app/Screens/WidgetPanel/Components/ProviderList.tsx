import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { LoadingState } from '@Components/LoadingState';
import { Text } from '@Components/Text';
import { tryAction } from '@Components/Toast/trySave';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import type { WidgetProvider } from '@Services/SystemWidgets/SystemWidgetHost';
import { type ReactElement, useEffect, useState } from 'react';

function sortProviders(providers: WidgetProvider[], languageTag: string): WidgetProvider[] {
  const collator = new Intl.Collator(languageTag, { numeric: true });
  return [...providers].sort(
    (left, right) =>
      collator.compare(left.appLabel, right.appLabel) || collator.compare(left.label, right.label),
  );
}

/** The system widgets that installed apps offer. Choosing one closes the picker and binds it. */
export function ProviderList({ onClose }: { onClose(): void }): ReactElement {
  const { systemWidgets } = useServices();
  const { widgets, clock } = useStores();
  const [providers, setProviders] = useState<WidgetProvider[] | 'loading' | 'failed'>('loading');

  useEffect(() => {
    systemWidgets.listProviders().then(
      (result) => setProviders(sortProviders(result, clock.getState().languageTag)),
      () => setProviders('failed'),
    );
  }, [systemWidgets, clock]);

  function addWidget(provider: WidgetProvider): void {
    onClose();
    void tryAction(() => widgets.addSystemWidget(provider), `Couldn’t add ${provider.label}.`);
  }

  if (providers === 'loading') {
    return <LoadingState label="Looking for widgets" />;
  }
  if (providers === 'failed') {
    return <Text tone="secondary">Couldn’t list their widgets. Close this and try again.</Text>;
  }
  if (providers.length === 0) {
    return <Text tone="secondary">None of your apps offers a widget.</Text>;
  }
  return (
    <ListGroup>
      {providers.map((provider) => (
        <ListRow
          key={provider.id}
          title={provider.label}
          subtitle={provider.appLabel}
          trailing={null}
          onPress={() => addWidget(provider)}
        />
      ))}
    </ListGroup>
  );
}
