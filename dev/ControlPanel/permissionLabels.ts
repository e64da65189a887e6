import type { PermissionKey } from '@Domain/Launcher/permission';

/** The names that Android's settings use. */
export const PERMISSION_LABELS: Record<PermissionKey, string> = {
  home: 'Default home app',
  accessibility: 'Accessibility service',
  usage: 'Usage access',
  overlay: 'Display over other apps',
  notificationListener: 'Notification access',
  notifications: 'Notifications',
  exactAlarms: 'Alarms and reminders',
  microphone: 'Microphone',
};
