import * as Location from 'expo-location';

import { phoneLocationService } from './locationService';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const POSITION = { coords: { latitude: 48.85, longitude: 2.35 } };

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

it('reports a permission that cannot be requested again as blocked', async () => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });

  expect(await phoneLocationService.requestPermission()).toBe('blocked');
});

it('returns a recent position without requesting a new one', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  expect(await phoneLocationService.getPosition()).toEqual({ lat: 48.85, lon: 2.35 });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

it('requests a low-accuracy position when there is no recent one', async () => {
  location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await phoneLocationService.getPosition()).toEqual({ lat: 48.85, lon: 2.35 });
  expect(location.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ accuracy: Location.Accuracy.Low }),
  );
});

it('returns null when location services are off', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await phoneLocationService.getPosition()).toBeNull();
});

it('returns null after the timeout', async () => {
  jest.useFakeTimers();
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = phoneLocationService.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await position).toBeNull();
});
