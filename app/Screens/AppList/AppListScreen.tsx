import { AppListPlaceholder } from '@Components/Launcher/AppListPlaceholder';
import { Screen } from '@Components/Screen';
import { SearchField } from '@Components/SearchField';
import { SCREEN_MARGIN, SPACING } from '@Constants/layout';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import { buildAlphabetIndex } from '@Domain/Launcher/alphabetIndex';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { useAppSearch } from '@Hooks/Launcher/useAppSearch';
import { useAppStatuses } from '@Hooks/Launcher/useAppStatuses';
import { useOpenApp } from '@Hooks/Launcher/useOpenApp';
import { useReturnHome } from '@Hooks/Launcher/useReturnHome';
import { useBottomClearance } from '@Hooks/useBottomClearance';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ALPHABET_INDEX_WIDTH, AlphabetIndex } from './Components/AlphabetIndex';
import { AppListFooter } from './Components/AppListFooter';
import { AppMenu, type AppMenuState } from './Components/AppMenu';
import { AppRow } from './Components/AppRow';
import { getStatusMark } from './getStatusMark';
import { useSwipeDownAtTop } from './useSwipeDownAtTop';

export function AppListScreen(): ReactElement {
  const { installedApps, clock } = useStores();
  const { haptics } = useServices();
  const allApps = useStore(installedApps, (state) => state.apps);
  const languageTag = useStore(clock, (state) => state.languageTag);
  const [query, setQuery] = useState('');
  const [menu, setMenu] = useState<AppMenuState | null>(null);
  const [listHeight, setListHeight] = useState(0);
  const listRef = useRef<FlashListRef<LauncherApp>>(null);
  const paddingBottom = useBottomClearance();
  const openApp = useOpenApp();
  const swipeHandlers = useSwipeDownAtTop(useReturnHome());

  const apps = useMemo(() => allApps.filter((app) => !app.isHidden), [allApps]);
  const alphabetEntries = useMemo(() => {
    const labels = apps.map((app) => app.displayLabel);
    return buildAlphabetIndex(labels, languageTag);
  }, [apps, languageTag]);
  const results = useAppSearch(apps, query);
  const getStatus = useAppStatuses(apps);
  const isSearching = query.trim() !== '';

  // The menu closes when its app is uninstalled.
  if (menu !== null && !allApps.some((app) => app.key === menu.app.key)) {
    setMenu(null);
  }

  const openMenu = useCallback(
    (app: LauncherApp) => {
      Keyboard.dismiss();
      haptics.play('impact');
      setMenu({ app, page: 'actions' });
    },
    [haptics],
  );

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function openFirstResult(): void {
    if (isSearching && results[0] !== undefined) {
      void openApp(results[0]);
    }
  }

  return (
    <Screen>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        <SearchField
          label="Search apps"
          value={query}
          returnKeyType="go"
          onChangeText={changeQuery}
          onSubmitEditing={openFirstResult}
          style={styles.search}
        />
        <View
          style={styles.fill}
          onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        >
          <FlashList
            {...(isSearching ? null : swipeHandlers)}
            ref={listRef}
            data={results}
            keyExtractor={(app) => app.key}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            showsVerticalScrollIndicator={false}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom }}
            ListEmptyComponent={<AppListPlaceholder query={query} />}
            ListFooterComponent={
              isSearching ? null : <AppListFooter hiddenCount={allApps.length - apps.length} />
            }
            renderItem={({ item: app }) => (
              <View style={styles.row}>
                <AppRow
                  app={app}
                  mark={getStatusMark(getStatus(app))}
                  isBlocked={Boolean(getStatus(app)?.block)}
                  onPress={openApp}
                  onLongPress={openMenu}
                />
              </View>
            )}
          />
          {!isSearching && (
            <AlphabetIndex
              entries={alphabetEntries}
              maxHeight={listHeight - paddingBottom}
              onSelect={({ rowIndex }) =>
                listRef.current?.scrollToIndex({ index: rowIndex, animated: false })
              }
            />
          )}
        </View>
      </KeyboardAvoidingView>
      <AppMenu menu={menu} onChange={setMenu} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { marginHorizontal: SCREEN_MARGIN, marginTop: SPACING.md, marginBottom: SPACING.md },
  row: { paddingLeft: SCREEN_MARGIN + SPACING.sm, paddingRight: ALPHABET_INDEX_WIDTH },
});
