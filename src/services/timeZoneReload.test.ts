import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { reloadOnTimeZoneChange } from './timeZoneReload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

afterEach(() => jest.clearAllMocks());

it.each([
  ['active', 'Asia/Tokyo', 1],
  ['active', 'Europe/London', 0],
  ['background', 'Asia/Tokyo', 0],
])('after a start in London, state %s in %s reloads %i times', (status, timeZone, expectedCount) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  getCalendars.mockReturnValueOnce([{ timeZone: 'Europe/London' }]).mockReturnValue([{ timeZone }]);
  reloadOnTimeZoneChange();

  addEventListener.mock.lastCall[1](status);

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});
