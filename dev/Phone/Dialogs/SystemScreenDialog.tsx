import { NotificationList } from '@dev/ControlPanel/NotificationList';
import { WallpaperChoice } from '@dev/ControlPanel/WallpaperChoice';
import type { FakeDevice } from '@dev/Fakes/createFakeDevice';
import type { SystemScreen } from '@dev/Fakes/systemScreen';
import type { ReactElement } from 'react';

import { SystemDialog } from './SystemDialog';

const TITLES: Record<SystemScreen['type'], string> = {
  alarms: 'Alarms',
  notificationShade: 'Notifications',
  wallpaperPicker: 'Wallpaper',
  ownAppInfo: 'App info for Evenhour',
  appInfo: 'App info',
};

interface SystemScreenDialogProps {
  device: FakeDevice;
  screen: SystemScreen;
  onClose: () => void;
}

export function SystemScreenDialog(props: SystemScreenDialogProps): ReactElement {
  const { device, screen, onClose } = props;
  return (
    <SystemDialog title={TITLES[screen.type]} actions={{ Close: () => onClose() }}>
      {screen.type === 'appInfo' && <p className="secondary">{screen.packageName}</p>}
      {screen.type === 'wallpaperPicker' && <WallpaperChoice device={device} />}
      {screen.type === 'notificationShade' && <NotificationList device={device} onOpen={onClose} />}
    </SystemDialog>
  );
}
