/** One launcher activity in one Android user profile. */
export interface AppIdentity {
  packageName: string;
  activityName: string;
  profileSerial: number;
}

export interface InstalledApp extends AppIdentity {
  label: string;
  isWorkProfile: boolean;
  isSystemApp: boolean;
}

export interface InstalledAppList {
  apps: InstalledApp[];
  /** Paused or locked profiles. An app of such a profile may be absent yet still installed. */
  unavailableProfileSerials: number[];
}
