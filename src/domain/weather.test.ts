import { buildSnapshot, TEST_NOW } from '../../dev/testing/records';
import type { HourlyForecast } from '../types/weather';
import { HOUR_MS } from './dates';
import { formatTemperature, getWeatherOutlook, isOuterwearNeeded } from './weather';

const addHours = (hourCount: number) => new Date(TEST_NOW.getTime() + hourCount * HOUR_MS);

function buildSnapshotWithHour(hourIndex: number, changes: Partial<HourlyForecast>) {
  const snapshot = buildSnapshot({ tempC: 20 });
  Object.assign(snapshot.hourly[hourIndex], changes);
  return snapshot;
}

describe('getWeatherOutlook', () => {
  it('returns 12 hours, starting with the hour in progress', () => {
    const { hours } = getWeatherOutlook(buildSnapshot(), addHours(3.5));

    expect(hours).toHaveLength(12);
    expect(hours[0].time).toBe(addHours(3).toISOString());
  });

  it('takes the current readings from the hourly forecast when the snapshot is over an hour old', () => {
    const snapshot = buildSnapshotWithHour(3, { tempC: 5, feelsLikeC: 2, icon: 'snow' });

    expect(getWeatherOutlook(snapshot, addHours(3))).toMatchObject({
      tempC: 5,
      feelsLikeC: 2,
      conditions: 'Snow',
    });
  });

  it('ignores the precipitation of an hour that has ended', () => {
    const snapshot = buildSnapshotWithHour(0, { precipProb: 90 });
    const fetchedLate = { ...snapshot, precipProb: 90, fetchedAt: addHours(0.9).toISOString() };

    expect(getWeatherOutlook(fetchedLate, addHours(1.1)).maxPrecipProb).toBe(0);
  });

  it('returns null after the last forecast hour', () => {
    expect(getWeatherOutlook(buildSnapshot(), addHours(7 * 24))).toBeNull();
  });

  it('excludes hours from 23:00 from the mean temperature', () => {
    expect(getWeatherOutlook(buildSnapshotWithHour(15, { tempC: -40 }), addHours(10)).meanTempC).toBe(20);
  });

  it('uses the current temperature as the mean after 23:00', () => {
    expect(getWeatherOutlook(buildSnapshotWithHour(15, { tempC: 3 }), addHours(15.5)).meanTempC).toBe(3);
  });

  it.each([
    ['start', '2027-03-28T00:00:00.000Z', '2027-03-28T11:00:00.000Z'],
    ['end', '2027-10-31T00:00:00.000Z', '2027-10-31T11:00:00.000Z'],
  ])('spans 12 elapsed hours at the %s of European daylight saving', (_, fetchedAt, expectedLastHour) => {
    const { hours } = getWeatherOutlook(buildSnapshot({ fetchedAt }), new Date(fetchedAt));

    expect(hours).toHaveLength(12);
    expect(hours.at(-1).time).toBe(expectedLastHour);
  });
});

describe('isOuterwearNeeded', () => {
  it.each([
    [11, { feelsLikeC: 14.9 }, true],
    [11, { feelsLikeC: 15 }, false],
    [12, { feelsLikeC: 0 }, false],
    [5, { feelsLikeC: null, tempC: 10 }, true],
    [5, { precipProb: 60 }, true],
    [5, { precipProb: 59 }, false],
  ])('with hour %i set to %j returns %s', (hourIndex, changes, expected) => {
    expect(isOuterwearNeeded(getWeatherOutlook(buildSnapshotWithHour(hourIndex, changes), TEST_NOW))).toBe(
      expected,
    );
  });

  it('includes the current feels-like temperature', () => {
    expect(isOuterwearNeeded(getWeatherOutlook({ ...buildSnapshot(), feelsLikeC: 8 }, TEST_NOW))).toBe(true);
  });

  it('returns false without an outlook', () => {
    expect(isOuterwearNeeded(null)).toBe(false);
  });
});

it.each([
  [8.4, 'C', '8°'],
  [-0.3, 'C', '0°'],
  [8, 'F', '46°'],
] as const)('formatTemperature(%d, %s) returns %s', (tempC, unit, expected) => {
  expect(formatTemperature(tempC, unit)).toBe(expected);
});
