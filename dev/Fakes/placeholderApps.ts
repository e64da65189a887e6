import type { ShortFormSurface } from '@Domain/Blocker/blockPolicy';
import type { InstalledApp } from '@Domain/Launcher/installedApp';

export const WORK_PROFILE_SERIAL = 10;

/** Returns `com.example.<label in lower-case ASCII>`, for example `com.example.video`. */
export function getPackageName(label: string): string {
  const name = label.normalize('NFD').toLowerCase();
  return `com.example.${name.replace(/[^\p{L}\p{N}]/gu, '')}`;
}

export function createInstalledApp(
  label: string,
  overrides: Partial<InstalledApp> = {},
): InstalledApp {
  const packageName = overrides.packageName ?? getPackageName(label);
  return {
    label,
    packageName,
    activityName: `${packageName}.MainActivity`,
    profileSerial: overrides.isWorkProfile ? WORK_PROFILE_SERIAL : 0,
    isWorkProfile: false,
    isSystemApp: false,
    ...overrides,
  };
}

const SYSTEM_APP_LABELS = [
  'Phone',
  'Messages',
  'Camera',
  'Calculator',
  'Clock',
  'Contacts',
  'Files',
  'Settings',
];

const USER_APP_LABELS = [
  'Authenticator',
  'Bank',
  'Books',
  'Café',
  'Chat',
  'Clips',
  'Feed',
  'Mail',
  'Maps',
  'Music',
  'News',
  'Notes',
  'Photos',
  'Podcasts',
  'Transit',
  'Video',
  'Weather',
];

export const PLACEHOLDER_APPS: readonly InstalledApp[] = [
  ...SYSTEM_APP_LABELS.map((label) => createInstalledApp(label, { isSystemApp: true })),
  ...USER_APP_LABELS.map((label) => createInstalledApp(label)),
  createInstalledApp('Calendar', { isWorkProfile: true }),
];

export const EXEMPT_PACKAGE_NAMES = [
  'app.evenhour.launcher',
  getPackageName('Phone'),
  getPackageName('Settings'),
];

/** The short-form surface of each placeholder app that has one, by package name. */
export const SHORT_FORM_SURFACES_BY_PACKAGE: Record<string, ShortFormSurface | undefined> = {
  [getPackageName('Video')]: 'videoShorts',
  [getPackageName('Feed')]: 'reels',
  [getPackageName('Clips')]: 'any',
};
