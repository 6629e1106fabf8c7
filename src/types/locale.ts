import type { TemperatureUnit } from './settings';

export interface DeviceLocale {
  languageTag: string;
  /** ISO 4217, or null when the phone has no region. */
  currencyCode: string | null;
  decimalSeparator: string;
  temperatureUnit: TemperatureUnit;
  uses24HourClock: boolean;
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: number;
}

export type ClockFormat = Pick<DeviceLocale, 'uses24HourClock'>;
