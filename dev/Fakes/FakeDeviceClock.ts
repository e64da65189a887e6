import type { Instant } from '@Domain/Time/instant';
import type { IsoDate, LocalTime, TimeFormatSettings } from '@Domain/Time/types';
import { MS_PER_HOUR, MS_PER_MINUTE } from '@Domain/Time/units';
import type { DeviceClock } from '@Services/Clock/DeviceClock';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Emitter } from './Emitter';
import { convertToEpochMs, convertToLocalTime } from './timeZone';

/** A local date and time in `YYYY-MM-DDTHH:mm` form. */
export type LocalDateTime = string;

export interface FakeClockOptions {
  time?: LocalDateTime;
  timeZone?: string;
  formatSettings?: Partial<TimeFormatSettings>;
}

interface FakeClockState extends Instant {
  timeZone: string;
  formatSettings: TimeFormatSettings;
}

const DEFAULT_FORMAT_SETTINGS: TimeFormatSettings = {
  languageTag: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 1,
};

function parseLocalDateTime(time: LocalDateTime, timeZone: string): number {
  const date = time.slice(0, 10);
  const minute = (Date.parse(`${time}Z`) - Date.parse(date)) / MS_PER_MINUTE;
  if (Number.isNaN(minute)) {
    throw new RangeError(`time "${time}" is not in YYYY-MM-DDTHH:mm form`);
  }
  return convertToEpochMs(date, minute, timeZone);
}

/** A clock that moves only when told to. It starts on Tuesday 2027-01-12 at 10:12 in Berlin. */
export class FakeDeviceClock implements DeviceClock {
  readonly state: StoreApi<FakeClockState>;
  private readonly changes = new Emitter();
  private readonly ticks = new Emitter();
  readonly onChange = this.changes.subscribe;
  /** Fires on every movement of the clock, before `onChange`. */
  readonly onTick = this.ticks.subscribe;

  constructor(options: FakeClockOptions = {}) {
    const { time = '2027-01-12T10:12', timeZone = 'Europe/Berlin', formatSettings } = options;
    this.state = createStore(() => ({
      epochMs: parseLocalDateTime(time, timeZone),
      elapsedMs: MS_PER_HOUR,
      bootCount: 1,
      timeZone,
      formatSettings: { ...DEFAULT_FORMAT_SETTINGS, ...formatSettings },
    }));
  }

  getInstant = (): Instant => {
    const { epochMs, elapsedMs, bootCount } = this.state.getState();
    return { epochMs, elapsedMs, bootCount };
  };

  getTimeZone = (): string => this.state.getState().timeZone;

  getFormatSettings = (): TimeFormatSettings => this.state.getState().formatSettings;

  toLocalTime = (epochMs: number): LocalTime => convertToLocalTime(epochMs, this.getTimeZone());

  toEpochMs = (date: IsoDate, minute: number): number =>
    convertToEpochMs(date, minute, this.getTimeZone());

  getEpochMs(): number {
    return this.state.getState().epochMs;
  }

  parseTime(time: LocalDateTime): number {
    return parseLocalDateTime(time, this.getTimeZone());
  }

  /** Moves both clocks in one step. `FakeDevice.advanceTime` stops at each event on the way. */
  advance(durationMs: number): void {
    const { epochMs, elapsedMs } = this.state.getState();
    this.state.setState({ epochMs: epochMs + durationMs, elapsedMs: elapsedMs + durationMs });
    this.ticks.emit();
    if ((epochMs % MS_PER_MINUTE) + durationMs >= MS_PER_MINUTE) {
      this.changes.emit();
    }
  }

  /** Changes the wall clock only, as the user does in Settings. */
  setWallClock(time: LocalDateTime | number): void {
    this.applyChange({ epochMs: typeof time === 'number' ? time : this.parseTime(time) });
  }

  setTimeZone(timeZone: string): void {
    this.applyChange({ timeZone });
  }

  setFormatSettings(settings: Partial<TimeFormatSettings>): void {
    this.applyChange({ formatSettings: { ...this.getFormatSettings(), ...settings } });
  }

  /** Restarts the monotonic clock, after the phone was off for `downtimeMs`. */
  reboot(downtimeMs = 0): void {
    const { epochMs, bootCount } = this.state.getState();
    this.applyChange({ epochMs: epochMs + downtimeMs, elapsedMs: 0, bootCount: bootCount + 1 });
  }

  private applyChange(change: Partial<FakeClockState>): void {
    this.state.setState(change);
    this.ticks.emit();
    this.changes.emit();
  }
}
