import type { Instant } from '@Domain/Time/instant';
import type { IsoDate, LocalTime, TimeFormatSettings } from '@Domain/Time/types';
import type { Unsubscribe } from '@Services/unsubscribe';

/** The only source of time. Hermes caches the time zone, so `Date` cannot supply local time. */
export interface DeviceClock {
  getInstant(): Instant;
  /** Returns the IANA time-zone id. */
  getTimeZone(): string;
  getFormatSettings(): TimeFormatSettings;
  toLocalTime(epochMs: number): LocalTime;
  /**
   * `minute` is 0-1440, where 1440 is the next midnight. A time skipped by DST moves later by the
   * length of the gap, and a repeated time resolves to its first occurrence.
   */
  toEpochMs(date: IsoDate, minute: number): number;
  /** Fires at each minute boundary and when the clock or the time zone is changed. */
  onChange(listener: () => void): Unsubscribe;
}
