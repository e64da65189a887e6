import type { IsoDate } from '@Domain/Time/types';

/** The system's picker dialogs. Each resolves to null when the user cancels. */
export interface DateTimePicker {
  pickDate(initialDate: IsoDate): Promise<IsoDate | null>;
  /** Takes and returns a minute of the day, 0-1439. */
  pickTime(initialMinute: number): Promise<number | null>;
}
