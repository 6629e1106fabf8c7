/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpWeatherService } from './weatherService';

const LONDON = { lat: 51.51, lon: -0.13 };
/** Clocks in London go back at 01:00 UTC on this date, so local 01:00 occurs twice. */
const START_SECONDS = Date.parse('2027-10-31T00:00:00Z') / 1000;

function buildBody({ current = {}, hourly = {} } = {}) {
  return {
    timezone: 'Europe/London',
    utc_offset_seconds: 3600,
    current: {
      time: START_SECONDS + 900,
      temperature_2m: 8.2,
      apparent_temperature: 6.1,
      weather_code: 61,
      wind_speed_10m: 14,
      is_day: 0,
      ...current,
    },
    hourly: {
      time: [0, 1, 2].map((hourIndex) => START_SECONDS + hourIndex * 3600),
      temperature_2m: [8, 9, 10],
      apparent_temperature: [6, 7, 8],
      precipitation_probability: [5, 70, 20],
      weather_code: [61, 2, 0],
      wind_speed_10m: [12, 13, 14],
      is_day: [0, 0, 1],
      ...hourly,
    },
  };
}

let responses: { status?: number; body: unknown }[] = [];
let requestUrls: URL[] = [];

const server = createServer((request, response) => {
  requestUrls.push(new URL(request.url, 'http://localhost'));
  const { status = 200, body } = responses.shift();
  response
    .writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' })
    .end(JSON.stringify(body));
});

function fetchForecast(...queuedResponses: typeof responses) {
  responses = queuedResponses;
  requestUrls = [];
  return createHttpWeatherService(`http://127.0.0.1:${server.address().port}`).getForecast(LONDON);
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

it('requests seven days of hours in Unix time', async () => {
  await fetchForecast({ body: buildBody() });

  expect(requestUrls[0].pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(requestUrls[0].searchParams)).toMatchObject({
    latitude: '51.51',
    longitude: '-0.13',
    timeformat: 'unixtime',
    forecast_hours: '168',
  });
});

it('converts the current readings', async () => {
  expect(await fetchForecast({ body: buildBody() })).toMatchObject({
    tempC: 8.2,
    feelsLikeC: 6.1,
    conditions: 'Rain',
    icon: 'rain',
    precipProb: 70,
    windKph: 14,
  });
});

it('assigns each precipitation probability to the preceding hour', async () => {
  const { hourly } = await fetchForecast({ body: buildBody() });

  expect(hourly.map((hour) => hour.precipProb)).toEqual([70, 20, 0]);
});

it('keeps both occurrences of the repeated hour at the end of daylight saving', async () => {
  const { hourly } = await fetchForecast({ body: buildBody() });

  expect(hourly.slice(0, 2).map((hour) => hour.time)).toEqual([
    '2027-10-31T00:00:00.000Z',
    '2027-10-31T01:00:00.000Z',
  ]);
});

it.each([
  [0, 'clear-night'],
  [2, 'partly-cloudy-night'],
  [48, 'fog'],
  [55, 'drizzle'],
  [82, 'rain'],
  [86, 'snow'],
  [99, 'thunderstorm'],
  [1234, 'cloudy'],
])('maps WMO code %i at night to %s', async (code, expected) => {
  expect((await fetchForecast({ body: buildBody({ current: { weather_code: code } }) })).icon).toBe(expected);
});

it('replaces null current readings with those of the hour in progress', async () => {
  const current = {
    temperature_2m: null,
    apparent_temperature: null,
    weather_code: null,
    wind_speed_10m: null,
  };

  expect(await fetchForecast({ body: buildBody({ current }) })).toMatchObject({
    tempC: 8,
    feelsLikeC: 6,
    icon: 'rain',
    windKph: 12,
  });
});

it('skips an hour whose temperature is null', async () => {
  const { hourly } = await fetchForecast({ body: buildBody({ hourly: { temperature_2m: [8, null, 10] } }) });

  expect(hourly.map((hour) => hour.tempC)).toEqual([8, 10]);
});

it('derives a null precipitation probability from the weather code', async () => {
  const body = buildBody({ hourly: { precipitation_probability: [null, null, null] } });

  expect((await fetchForecast({ body })).hourly.map((hour) => hour.precipProb)).toEqual([100, 0, 0]);
});

it('rejects a response without any temperature', async () => {
  const body = buildBody({
    current: { temperature_2m: null },
    hourly: { temperature_2m: [null, null, null] },
  });

  await expect(fetchForecast({ body })).rejects.toThrow('temperature_2m is null');
});

it('rejects a response in another format', async () => {
  await expect(fetchForecast({ body: '<html>Sign in to Wi-Fi</html>' })).rejects.toThrow('Invalid type');
});

it('rejects status 400 without a retry', async () => {
  await expect(
    fetchForecast({ status: 400, body: { error: true, reason: 'Invalid latitude' } }),
  ).rejects.toThrow('400');
  expect(requestUrls).toHaveLength(1);
});

it('retries after status 429', async () => {
  expect((await fetchForecast({ status: 429, body: { error: true } }, { body: buildBody() })).tempC).toBe(
    8.2,
  );
});
