import { OptionSheet, type SheetOption } from '@Components/OptionSheet';
import { showToast } from '@Components/Toast/showToast';
import { tryAction, trySave } from '@Components/Toast/trySave';
import { useServices, useStores } from '@Contexts/RuntimeContext';
import type { LauncherApp } from '@Domain/Launcher/launcherApp';
import { isPinned } from '@Domain/Launcher/pins';
import { useDelaySeconds } from '@Hooks/Launcher/useDelaySeconds';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export type AppSubmenu = 'replacePin' | 'rename' | 'block' | 'launchDelay';

type ActionOption = SheetOption<() => unknown>;

interface AppActionSheetProps {
  app: LauncherApp;
  /** False for the dialer, Settings and the other apps that are never blocked or delayed. */
  isBlockable: boolean;
  onOpenSubmenu(submenu: AppSubmenu): void;
  onClose(): void;
}

export function AppActionSheet({
  app,
  isBlockable,
  onOpenSubmenu,
  onClose,
}: AppActionSheetProps): ReactElement {
  const { launcherPrefs } = useStores();
  const { installedApps } = useServices();
  const navigation = useNavigation();
  const hasPin = useStore(launcherPrefs.pins, (pins) => isPinned(pins, app));
  const delaySeconds = useDelaySeconds(app.packageName);
  const { displayLabel, packageName } = app;

  function pinApp(): void {
    if (launcherPrefs.pinApp(app)) {
      showToast(`${displayLabel} is pinned to Home`);
    } else {
      onOpenSubmenu('replacePin');
    }
  }

  function unpinApp(): void {
    launcherPrefs.unpinApp(app);
    showToast(`${displayLabel} is no longer on Home`);
  }

  function hideApp(): void {
    launcherPrefs.hideApp(app);
    showToast(`${displayLabel} is hidden`, {
      action: { label: 'Undo', onPress: () => trySave(() => launcherPrefs.unhideApp(app)) },
    });
  }

  const blockOptions: ActionOption[] = [
    {
      label: 'Set a limit',
      icon: Gauge,
      value: () => navigation.navigate('RuleEditor', { packageName }),
    },
    { label: 'Block', icon: Ban, value: () => onOpenSubmenu('block') },
  ];
  const delayOption: ActionOption = {
    label: 'Launch delay',
    subtitle: delaySeconds === null ? undefined : `${delaySeconds} seconds`,
    icon: Hourglass,
    value: () => onOpenSubmenu('launchDelay'),
  };
  const uninstallOption: ActionOption = {
    label: 'Uninstall',
    icon: Trash,
    tone: 'danger',
    value: () =>
      tryAction(() => installedApps.requestUninstall(app), `Couldn’t uninstall ${displayLabel}.`),
  };
  const options: ActionOption[] = [
    hasPin
      ? { label: 'Unpin from Home', icon: PinOff, value: () => trySave(unpinApp) }
      : { label: 'Pin to Home', icon: Pin, value: () => trySave(pinApp) },
    { label: 'Rename', icon: Pencil, value: () => onOpenSubmenu('rename') },
    { label: 'Hide', icon: EyeOff, value: () => trySave(hideApp) },
    ...(isBlockable ? blockOptions : []),
    ...(isBlockable || delaySeconds !== null ? [delayOption] : []),
    {
      label: 'App info',
      icon: Info,
      value: () => tryAction(() => installedApps.openAppInfo(app), 'Couldn’t open the app’s info.'),
    },
    ...(app.isSystemApp ? [] : [uninstallOption]),
  ];
  const details = [
    displayLabel !== app.label.trim() && app.label,
    app.isWorkProfile && 'Work profile',
  ];

  return (
    <OptionSheet
      isVisible
      title={displayLabel}
      subtitle={details.filter(Boolean).join(' · ')}
      options={options}
      onSelect={(runAction) => runAction()}
      onClose={onClose}
    />
  );
}
