import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '../types/locale';

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator ?? '.',
    temperatureUnit: locale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: calendar.firstWeekday === null ? 1 : calendar.firstWeekday - 1,
  };
}
