import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { LoadingState } from '@Components/LoadingState';
import { Screen } from '@Components/Screen';
import { SearchField } from '@Components/SearchField';
import { Text } from '@Components/Text';
import { ToastHost } from '@Components/Toast/ToastHost';
import { tryAction } from '@Components/Toast/trySave';
import { Touchable } from '@Components/Touchable';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { ThemeScope } from '@Contexts/ThemeContext';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { useAppSearch } from '@Hooks/Launcher/useAppSearch';
import { OPEN_FAILED_MESSAGE } from '@Hooks/Permissions/useRequestPermission';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import type { AppServices } from '@Services/AppServices';
import { type ReactElement, useEffect, useState } from 'react';
import { FlatList, StyleSheet, useColorScheme, View } from 'react-native';

import { useRecoveryApps } from './Hooks/useRecoveryApps';

const INITIAL_ROW_COUNT = 30;

interface RecoveryScreenProps {
  services: AppServices;
  onRetry?(): void;
}

/** Opens apps without the stores, the navigator or the stored theme, any of which may have failed. */
export function RecoveryScreen({ services, onRetry }: RecoveryScreenProps): ReactElement {
  const { display, installedApps, permissions } = services;
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const paddingBottom = useBottomClearance();
  const { status, apps, refresh } = useRecoveryApps(services);
  const [query, setQuery] = useState('');
  const results = useAppSearch(apps, query);

  useEffect(() => {
    display.setSystemBarStyle(scheme === 'dark' ? 'light' : 'dark');
  }, [display, scheme]);

  function renderApp({ item: app }: { item: LauncherApp }): ReactElement {
    const failureMessage = `Couldn’t open ${app.displayLabel}.`;
    return (
      <Touchable onPress={() => tryAction(() => installedApps.launchApp(app), failureMessage)}>
        <Text variant="appRow" numberOfLines={1}>
          {app.isWorkProfile ? `${app.displayLabel} (work)` : app.displayLabel}
        </Text>
      </Touchable>
    );
  }

  const explanation = (
    <>
      <Text role="heading" variant="title">
        Something went wrong
      </Text>
      <Text tone="secondary">
        Evenhour couldn’t show your home screen. You can still open your apps from here.
      </Text>
      <View style={styles.actions}>
        {onRetry && <Button label="Try again" onPress={onRetry} style={styles.action} />}
        <Button
          variant="secondary"
          label="Change home app"
          onPress={() => tryAction(() => permissions.openSettings('home'), OPEN_FAILED_MESSAGE)}
          style={styles.action}
        />
      </View>
    </>
  );
  // A search hides the explanation, so that its results are above the keyboard.
  const header = (
    <View style={styles.header}>
      {query === '' && explanation}
      <SearchField label="Search apps" value={query} onChangeText={setQuery} />
    </View>
  );

  const placeholders = {
    loading: <LoadingState label="Loading your apps" />,
    failed: (
      <Banner
        tone="danger"
        message="Couldn’t list your apps."
        action={{ label: 'Reload', onPress: refresh }}
      />
    ),
    ready: <Text tone="secondary">No apps found</Text>,
  };

  return (
    <ThemeScope scheme={scheme}>
      <Screen>
        <FlatList
          data={results}
          renderItem={renderApp}
          initialNumToRender={INITIAL_ROW_COUNT}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          ListHeaderComponent={header}
          ListEmptyComponent={placeholders[status]}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        />
      </Screen>
      <ToastHost />
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN },
  header: { gap: SPACING.sm, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginVertical: SPACING.md },
  action: { flexGrow: 1 },
});
