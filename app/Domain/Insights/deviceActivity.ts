/** A continuous period in which one package was in the foreground. `endMs` is exclusive. */
export interface UsageInterval {
  packageName: string;
  startMs: number;
  endMs: number;
  /** False when the interval continues a visit that began earlier. */
  countsAsOpen: boolean;
}

/** What only the Kotlin services observe. */
export type JournalEvent =
  | { type: 'blockedOpen'; epochMs: number; packageName: string }
  | { type: 'shortFormInterval'; startMs: number; endMs: number; packageName: string }
  | { type: 'restrictedAppsChanged'; epochMs: number; packageNames: string[] };

export type JournalEntry = JournalEvent & { sequenceNumber: number };
