import { buildSnapshot, TEST_NOW } from '../../dev/testing/records';
import { createTestApp, type TestApp, type TestAppOptions } from '../../dev/testing/testApp';
import { MINUTE_MS } from '../domain/dates';
import { refreshClock } from './clockActions';
import { deleteAllData } from './deleteAllActions';
import { updateSettings } from './settingsActions';
import {
  refreshWeather,
  refreshWeatherForLastLocation,
  startWeatherRefresh,
  switchToDeviceLocation,
} from './weatherActions';

const OSLO = { name: 'Oslo', lat: 59.91, lon: 10.75 };
const CACHED = { weatherSnapshot: buildSnapshot({ id: 'cached' }) };

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const getSnapshot = (app: TestApp) => app.data.getState().weatherSnapshot;

async function createStartedApp(options: TestAppOptions = {}) {
  const app = await createTestApp(options);
  startWeatherRefresh(app);
  await flushPromises();
  return app;
}

async function setElapsedMinutes(app: TestApp, minuteCount: number) {
  app.services.setNow(new Date(TEST_NOW.getTime() + minuteCount * MINUTE_MS));
  refreshClock(app);
  await flushPromises();
}

it('stores a snapshot labeled with the nearest city', async () => {
  const app = await createStartedApp();

  expect(getSnapshot(app)).toMatchObject({ cityName: 'London', tempC: 8, fetchedAt: TEST_NOW.toISOString() });
  expect(app.weather.getState()).toMatchObject({ outcome: 'succeeded', hasSettled: true });
});

it('sends coordinates rounded to two decimals and nothing else', async () => {
  const app = await createTestApp();
  const getForecast = jest.spyOn(app.services.weather, 'getForecast');

  await refreshWeather(app);

  expect(getForecast).toHaveBeenCalledWith({ lat: 51.51, lon: -0.13 });
});

it('refreshes once the snapshot is older than 30 minutes', async () => {
  const app = await createStartedApp(CACHED);

  await setElapsedMinutes(app, 30);
  expect(getSnapshot(app).id).toBe('cached');

  await setElapsedMinutes(app, 31);
  expect(getSnapshot(app).id).not.toBe('cached');
});

it.each([
  [4.4, 51.55, true],
  [5.6, 51.56, false],
])('after a move of %d km to latitude %d, keeps the snapshot: %s', async (_, lat, expected) => {
  const app = await createStartedApp(CACHED);
  app.services.location.position = { lat, lon: -0.13 };

  await setElapsedMinutes(app, 5);

  expect(getSnapshot(app).id === 'cached').toBe(expected);
});

it('refreshes a recent snapshot when isForced', async () => {
  const app = await createTestApp(CACHED);

  await refreshWeather(app, { isForced: true });

  expect(getSnapshot(app).id).not.toBe('cached');
});

it('keeps the snapshot when the source is unreachable', async () => {
  const app = await createStartedApp(CACHED);
  app.services.weather.isUnreachable = true;

  await setElapsedMinutes(app, 31);

  expect(getSnapshot(app).id).toBe('cached');
  expect(app.weather.getState().outcome).toBe('failed');
});

it('retries a failed refresh after five minutes', async () => {
  const app = await createStartedApp({ configureServices: ({ weather }) => (weather.isUnreachable = true) });
  app.services.weather.isUnreachable = false;

  await setElapsedMinutes(app, 4);
  expect(getSnapshot(app)).toBeNull();

  await setElapsedMinutes(app, 5);
  expect(getSnapshot(app)).not.toBeNull();
});

it('defers a refresh until the phone reconnects', async () => {
  const app = await createStartedApp(CACHED);
  app.session.setState({ isOnline: false });
  await setElapsedMinutes(app, 31);
  expect(getSnapshot(app).id).toBe('cached');

  app.session.setState({ isOnline: true });
  await flushPromises();

  expect(getSnapshot(app).id).not.toBe('cached');
});

it('settles with noLocation when the permission is blocked and no city is set', async () => {
  const app = await createStartedApp({
    configureServices: ({ location }) => (location.permission = 'blocked'),
  });

  expect(app.weather.getState()).toMatchObject({
    outcome: 'noLocation',
    hasSettled: true,
    locationPermission: 'blocked',
  });
});

it("uses the snapshot's location when no position is available", async () => {
  const app = await createStartedApp({
    ...CACHED,
    configureServices: ({ location }) => (location.position = null),
  });

  await setElapsedMinutes(app, 31);

  expect(getSnapshot(app)).toMatchObject({
    cityName: 'London',
    fetchedAt: app.services.getNow().toISOString(),
  });
});

it('discards a late response for the previous location', async () => {
  const app = await createTestApp();
  let resolveFirstRequest;
  jest
    .spyOn(app.services.weather, 'getForecast')
    .mockReturnValueOnce(new Promise((resolve) => (resolveFirstRequest = resolve)));
  startWeatherRefresh(app);
  await flushPromises();

  await updateSettings(app, { manualCity: OSLO });
  await flushPromises();
  resolveFirstRequest(buildSnapshot());
  await flushPromises();

  expect(getSnapshot(app).cityName).toBe('Oslo');
});

it('does not send the last position after the permission is revoked', async () => {
  const app = await createTestApp({ ...CACHED, now: new Date(2027, 0, 12, 12) });
  app.services.location.permission = 'blocked';

  await refreshWeatherForLastLocation(app);

  expect(getSnapshot(app).id).toBe('cached');
});

it('stores no position after all data is deleted', async () => {
  const app = await createStartedApp();

  await deleteAllData(app);
  await flushPromises();

  expect(getSnapshot(app)).toBeNull();
});

it('fetches the forecast when onboarding completes', async () => {
  const app = await createStartedApp({ settings: { hasCompletedOnboarding: false } });

  await updateSettings(app, { hasCompletedOnboarding: true });
  await flushPromises();

  expect(getSnapshot(app).cityName).toBe('London');
});

it('refreshes the last location without reading the position', async () => {
  const app = await createTestApp({ ...CACHED, now: new Date(2027, 0, 12, 12) });
  const getPosition = jest.spyOn(app.services.location, 'getPosition');

  await refreshWeatherForLastLocation(app);

  expect(getSnapshot(app).id).not.toBe('cached');
  expect(getPosition).not.toHaveBeenCalled();
});

describe('switchToDeviceLocation', () => {
  it('replaces the manual city when the permission is granted', async () => {
    const app = await createStartedApp({ settings: { manualCity: OSLO } });

    await switchToDeviceLocation(app);
    await flushPromises();

    expect(getSnapshot(app).cityName).toBe('London');
  });

  it('keeps the manual city when the permission is denied', async () => {
    const app = await createStartedApp({ settings: { manualCity: OSLO } });
    app.services.location.permission = 'denied';

    expect(await switchToDeviceLocation(app)).toBe('denied');
    expect(app.data.getState().settings.manualCity).toEqual(OSLO);
  });
});
