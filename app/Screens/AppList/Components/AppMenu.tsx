import { BlockAppSheet } from '@Components/Blocker/BlockAppSheet';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { useExemptPackageNames } from '@Hooks/Blocker/useExemptPackageNames';
import type { ReactElement } from 'react';

import { AppActionSheet, type AppSubmenu } from './AppActionSheet';
import { LaunchDelaySheet } from './LaunchDelaySheet';
import { RenameDialog } from './RenameDialog';
import { ReplacePinSheet } from './ReplacePinSheet';

export interface AppMenuState {
  app: LauncherApp;
  page: 'actions' | AppSubmenu;
}

interface AppMenuProps {
  menu: AppMenuState | null;
  onChange(menu: AppMenuState | null): void;
}

/** The sheet that a long press on an app opens, and the sheets that follow from it. */
export function AppMenu({ menu, onChange }: AppMenuProps): ReactElement | null {
  const exemptPackageNames = useExemptPackageNames();
  if (menu === null) {
    return null;
  }
  const { app, page } = menu;
  const closeMenu = (): void => onChange(null);

  switch (page) {
    case 'actions':
      return (
        <AppActionSheet
          app={app}
          isBlockable={!exemptPackageNames.includes(app.packageName)}
          onOpenSubmenu={(submenu) => onChange({ app, page: submenu })}
          onClose={closeMenu}
        />
      );
    case 'replacePin':
      return <ReplacePinSheet app={app} onClose={closeMenu} />;
    case 'rename':
      return <RenameDialog app={app} onClose={closeMenu} />;
    case 'block':
      return <BlockAppSheet isVisible packageName={app.packageName} onClose={closeMenu} />;
    case 'launchDelay':
      return <LaunchDelaySheet app={app} onClose={closeMenu} />;
  }
}
