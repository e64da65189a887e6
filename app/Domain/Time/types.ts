/** A calendar date in `YYYY-MM-DD` form. String order equals date order. */
export type IsoDate = string;

/** Day of the week: 0 is Sunday, 6 is Saturday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** A date range that includes both ends. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** A wall-clock reading in the device's time zone. `minute` is 0-1439. */
export interface LocalTime {
  date: IsoDate;
  minute: number;
}

/** The device's regional settings for dates and times. */
export interface TimeFormatSettings {
  languageTag: string;
  uses24HourClock: boolean;
  firstWeekday: Weekday;
}
