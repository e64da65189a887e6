import { CheckboxRow, RadioRow } from '@Components/ChoiceRow';
import { SearchField } from '@Components/SearchField';
import { SPACING } from '@Constants/layout';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { useAppSearch } from '@Hooks/Launcher/useAppSearch';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppListPlaceholder } from './AppListPlaceholder';

export interface AppChoiceListProps {
  /** Must be memoized: a new array rebuilds the search index. */
  apps: readonly LauncherApp[];
  selectionMode: 'single' | 'multiple';
  isSelected(app: LauncherApp): boolean;
  onToggle(app: LauncherApp): void;
}

/**
 * A search field above a row for each of `apps`. It fills its parent, which supplies the screen
 * margin. A Sheet needs `isFullHeight` and `isContentDraggable={false}`.
 */
export function AppChoiceList({
  apps,
  selectionMode,
  isSelected,
  onToggle,
}: AppChoiceListProps): ReactElement {
  const [query, setQuery] = useState('');
  const listRef = useRef<FlashListRef<LauncherApp>>(null);
  const results = useAppSearch(apps, query);
  const Row = selectionMode === 'single' ? RadioRow : CheckboxRow;

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View style={styles.container}>
      <SearchField label="Search apps" value={query} onChangeText={changeQuery} />
      <View style={styles.list}>
        <FlashList
          ref={listRef}
          data={results}
          keyExtractor={(app) => app.key}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={<AppListPlaceholder query={query} />}
          renderItem={({ item: app }) => (
            <Row
              title={app.displayLabel}
              subtitle={app.isWorkProfile ? 'Work' : undefined}
              isChecked={isSelected(app)}
              onPress={() => onToggle(app)}
            />
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm },
  list: { flex: 1, marginHorizontal: -SPACING.md },
});
