import { AppPickerList } from '@Components/Launcher/AppPickerList';
import { Sheet } from '@Components/Sheet';
import { useExemptPackageNames } from '@Hooks/Blocker/useExemptPackageNames';
import type { ReactElement } from 'react';

interface AppPickerSheetProps {
  isVisible: boolean;
  selectionMode: 'single' | 'multiple';
  selectedPackageNames: string[];
  onToggle(packageName: string): void;
  onClose(): void;
}

/** Offers the apps that can be blocked. */
export function AppPickerSheet({
  isVisible,
  onToggle,
  onClose,
  ...listProps
}: AppPickerSheetProps): ReactElement {
  const exemptPackageNames = useExemptPackageNames();
  const isMultiple = listProps.selectionMode === 'multiple';

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={isMultiple ? 'Choose apps' : 'Choose an app'}
      subtitle="Calls and Settings are never blocked"
      action={isMultiple ? { label: 'Done', onPress: onClose } : undefined}
      isFullHeight
      isContentDraggable={false}
    >
      <AppPickerList
        {...listProps}
        excludedPackageNames={exemptPackageNames}
        onToggle={({ packageName }) => onToggle(packageName)}
      />
    </Sheet>
  );
}
