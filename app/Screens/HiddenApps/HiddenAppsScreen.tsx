import { BackHeader } from '@Components/BackHeader';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { AppListPlaceholder } from '@Components/Launcher/AppListPlaceholder';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { ScrollScreen } from '@Components/Screen';
import { Text } from '@Components/Text';
import { trySave } from '@Components/Toast/trySave';
import { useStores } from '@Contexts/RuntimeContext';
import { useOpenApp } from '@Hooks/Launcher/useOpenApp';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

function HiddenAppList(): ReactElement {
  const { installedApps, launcherPrefs } = useStores();
  const navigation = useNavigation();
  const openApp = useOpenApp();
  const { status, apps } = useStore(installedApps);
  const hiddenApps = apps.filter((app) => app.isHidden);

  if (status !== 'ready') {
    return <AppListPlaceholder query="" />;
  }
  if (hiddenApps.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title="No hidden apps"
        message="Touch and hold an app in the app list, then choose Hide."
        action={{
          label: 'Open the app list',
          onPress: () => navigation.navigate('AppList', undefined, { pop: true }),
        }}
      />
    );
  }
  return (
    <>
      <Text variant="detail" tone="secondary">
        These apps are left out of the app list and its search. Tap one to open it.
      </Text>
      <ListGroup>
        {hiddenApps.map((app) => (
          <ListRow
            key={app.key}
            title={app.displayLabel}
            subtitle={app.isWorkProfile ? 'Work' : undefined}
            onPress={() => openApp(app)}
            control={
              <Button
                variant="secondary"
                size="small"
                label="Unhide"
                accessibilityLabel={`Unhide ${app.displayLabel}`}
                onPress={() => trySave(() => launcherPrefs.unhideApp(app))}
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

export function HiddenAppsScreen(): ReactElement {
  return (
    <ScrollScreen header={<BackHeader title="Hidden apps" />}>
      <HiddenAppList />
    </ScrollScreen>
  );
}
