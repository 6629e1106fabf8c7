import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

/**
 * Hermes caches the time zone for the life of its runtime, and React Native never resets that cache.
 * A reload on foreground makes the local date and the notification time follow the phone's new zone.
 */
export function reloadOnTimeZoneChange(): void {
  const getTimeZone = (): string | null => getCalendars()[0].timeZone;
  const initialTimeZone = getTimeZone();
  AppState.addEventListener('change', (status) => {
    if (status === 'active' && getTimeZone() !== initialTimeZone) void reloadAppAsync('Time zone changed');
  });
}
