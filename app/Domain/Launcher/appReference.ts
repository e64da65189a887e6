import * as v from 'valibot';

import type { AppIdentity, InstalledApp } from './installedApp';

export const appReferenceSchema = v.object({
  packageName: v.string(),
  activityName: v.string(),
  profileSerial: v.number(),
  /** The last known system label, so that the app can be shown before the apps are listed. */
  label: v.string(),
  isWorkProfile: v.boolean(),
});

/** A stored pointer to an app, which may not be installed. */
export type AppReference = v.InferOutput<typeof appReferenceSchema>;

export function getAppKey({ packageName, activityName, profileSerial }: AppIdentity): string {
  return `${packageName}/${activityName}#${profileSerial}`;
}

export function isSameApp(left: AppIdentity, right: AppIdentity): boolean {
  return getAppKey(left) === getAppKey(right);
}

export function toAppReference(app: AppReference): AppReference {
  const { packageName, activityName, profileSerial, label, isWorkProfile } = app;
  return { packageName, activityName, profileSerial, label, isWorkProfile };
}

export function omitApp<T extends AppIdentity>(items: readonly T[], app: AppIdentity): T[] {
  return items.filter((item) => !isSameApp(item, app));
}

/**
 * Lists the activities of the reference's package in its profile. Profile serials differ between
 * devices, so a serial that no app has resolves to a profile of the same kind.
 */
export function listPackageActivities(
  reference: AppReference,
  apps: readonly InstalledApp[],
): InstalledApp[] {
  const hasProfile = apps.some((app) => app.profileSerial === reference.profileSerial);
  return apps.filter(
    (app) =>
      app.packageName === reference.packageName &&
      (hasProfile
        ? app.profileSerial === reference.profileSerial
        : app.isWorkProfile === reference.isWorkProfile),
  );
}

/** Finds the referenced activity, or the activity with its label that an update put in its place. */
export function findReferencedApp(
  reference: AppReference,
  apps: readonly InstalledApp[],
): InstalledApp | undefined {
  const activities = listPackageActivities(reference, apps);
  return (
    activities.find((app) => app.activityName === reference.activityName) ??
    activities.find((app) => app.label === reference.label)
  );
}

/** Keeps the first item of each app. */
export function removeDuplicateApps<T extends AppIdentity>(items: readonly T[]): T[] {
  return items.filter(
    (item, index) => items.findIndex((other) => isSameApp(other, item)) === index,
  );
}

/** Points each reference at its current activity and label. References to absent apps are kept. */
export function updateReferences<T extends AppReference>(
  references: readonly T[],
  apps: readonly InstalledApp[],
): T[] {
  return removeDuplicateApps(
    references.map((reference) => {
      const app = findReferencedApp(reference, apps);
      return app ? { ...reference, ...toAppReference(app) } : reference;
    }),
  );
}
