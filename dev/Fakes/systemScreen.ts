import type { FakeDialog } from './FakeDialog';

/** An Android screen that the app opens and expects no result from. */
export type SystemScreen =
  | { type: 'alarms' }
  | { type: 'notificationShade' }
  | { type: 'wallpaperPicker' }
  | { type: 'ownAppInfo' }
  | { type: 'appInfo'; packageName: string };

export type SystemScreenDialog = FakeDialog<SystemScreen, void>;
