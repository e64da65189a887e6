import { CheckboxRow, RadioRow } from '@Components/ChoiceRow';
import { SearchField } from '@Components/SearchField';
import { SPACING } from '@Constants/layout';
import { useStores } from '@Contexts/RuntimeContext';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { useAppSearch } from '@Hooks/Launcher/useAppSearch';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppListPlaceholder } from './AppListPlaceholder';

const NO_PACKAGE_NAMES: readonly string[] = [];

interface AppPickerListProps {
  selectionMode: 'single' | 'multiple';
  selectedPackageNames: readonly string[];
  /** Must be memoized: a new array rebuilds the search index. */
  excludedPackageNames?: readonly string[];
  onToggle(app: LauncherApp): void;
}

/**
 * A search field above one row for each package, hidden apps included. It fills its parent, which
 * supplies the screen margin. A Sheet needs `isFullHeight` and `isContentDraggable={false}`.
 */
export function AppPickerList({
  selectionMode,
  selectedPackageNames,
  excludedPackageNames = NO_PACKAGE_NAMES,
  onToggle,
}: AppPickerListProps): ReactElement {
  const [query, setQuery] = useState('');
  const appsByPackage = useStore(useStores().installedApps, (state) => state.appsByPackage);
  const apps = useMemo(
    () =>
      [...appsByPackage.values()].filter((app) => !excludedPackageNames.includes(app.packageName)),
    [appsByPackage, excludedPackageNames],
  );
  const results = useAppSearch(apps, query);
  const Row = selectionMode === 'single' ? RadioRow : CheckboxRow;

  return (
    <View style={styles.container}>
      <SearchField label="Search apps" value={query} onChangeText={setQuery} />
      {results.length === 0 ? (
        <AppListPlaceholder query={query} />
      ) : (
        <View style={styles.list}>
          <FlashList
            data={results}
            keyExtractor={(app) => app.key}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item: app }) => (
              <Row
                title={app.displayLabel}
                subtitle={app.isWorkProfile ? 'Work' : undefined}
                isChecked={selectedPackageNames.includes(app.packageName)}
                onPress={() => onToggle(app)}
              />
            )}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACING.sm },
  list: { flex: 1, marginHorizontal: -SPACING.md },
});
