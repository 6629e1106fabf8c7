import { buildSnapshot, TEST_NOW } from '../../dev/testing/records';
import { getOuterwearAdvice } from './outerwearAdvice';
import { getWeatherOutlook } from './weather';

function getAdviceText(readings, changesAt11 = {}, options = {}) {
  const snapshot = buildSnapshot(readings);
  Object.assign(snapshot.hourly[3], changesAt11);
  const advice = getOuterwearAdvice(getWeatherOutlook(snapshot, TEST_NOW), {
    unit: 'C',
    uses24HourClock: true,
    ...options,
  });
  return advice && `${advice.title} ${advice.detail}`;
}

it('returns null in mild, dry weather', () => {
  expect(getAdviceText({ tempC: 20 })).toBeNull();
});

it('states the current feels-like temperature when it is the minimum', () => {
  expect(getAdviceText({ tempC: 8 })).toBe('Take a coat. Feels like 8°.');
});

it('states the start of rain and a later minimum', () => {
  expect(getAdviceText({ tempC: 8 }, { precipProb: 70, feelsLikeC: 4 })).toBe(
    'Take a coat. Rain from 11:00, feels like 4° later.',
  );
});

it('advises an umbrella when only precipitation fires the alert', () => {
  expect(getAdviceText({ tempC: 27, precipProb: 80, icon: 'thunderstorm' })).toBe(
    'Take an umbrella. Storms likely now.',
  );
});

it('follows the temperature unit and the clock format', () => {
  expect(
    getAdviceText({ tempC: 0 }, { precipProb: 90, icon: 'snow' }, { unit: 'F', uses24HourClock: false }),
  ).toBe('Take a coat. Snow from 11am, feels like 32°.');
});

it('names the coat in coatName', () => {
  expect(getAdviceText({ tempC: 8 }, {}, { coatName: 'blue jacket' })).toBe(
    'Take your blue jacket. Feels like 8°.',
  );
});
