import { useStores } from '@Contexts/RuntimeContext';
import { type ReactElement, useMemo } from 'react';
import { useStore } from 'zustand';

import { AppChoiceList, type AppChoiceListProps } from './AppChoiceList';

const NO_PACKAGE_NAMES: readonly string[] = [];

interface AppPickerListProps extends Pick<AppChoiceListProps, 'selectionMode' | 'onToggle'> {
  selectedPackageNames: readonly string[];
  /** Must be memoized: a new array rebuilds the search index. */
  excludedPackageNames?: readonly string[];
}

/** An `AppChoiceList` with one row for each package, hidden apps included. */
export function AppPickerList({
  selectedPackageNames,
  excludedPackageNames = NO_PACKAGE_NAMES,
  ...listProps
}: AppPickerListProps): ReactElement {
  const appsByPackage = useStore(useStores().installedApps, (state) => state.appsByPackage);
  const apps = useMemo(
    () =>
      [...appsByPackage.values()].filter((app) => !excludedPackageNames.includes(app.packageName)),
    [appsByPackage, excludedPackageNames],
  );

  return (
    <AppChoiceList
      {...listProps}
      apps={apps}
      isSelected={(app) => selectedPackageNames.includes(app.packageName)}
    />
  );
}
