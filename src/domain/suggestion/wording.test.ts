import { buildItem, buildSnapshot, TEST_NOW } from '../../../dev/testing/records';
import { createEmptyData } from '../../storage/emptyData';
import { getDayConditions } from './conditions';
import { buildOutfitName, buildReason } from './wording';

const buildConditions = (weather) =>
  getDayConditions({ ...createEmptyData('C'), weatherSnapshot: weather && buildSnapshot(weather) }, TEST_NOW);
const buildItems = (types) => types.map((type) => buildItem(type, type));

it.each([
  [{ tempC: 8, precipProb: 70 }, 'Black sweater with black jeans, and the black coat for the rain.'],
  [
    { tempC: -2, precipProb: 70, icon: 'snow' },
    'Black sweater with black jeans, and the black coat for the snow.',
  ],
  [{ tempC: 2 }, 'Black sweater with black jeans, and the black coat for the cold.'],
  [{ tempC: 16 }, 'Black sweater with black jeans: easy neutrals on a mild day.'],
  [null, 'Black sweater with black jeans: easy neutrals.'],
])('gives a true reason for %j', (weather, expected) => {
  expect(buildReason(buildItems(['sweater', 'jeans', 'boots', 'coat']), buildConditions(weather))).toBe(
    expected,
  );
});

it('names an outfit after the weather, the weekday and the occasion', () => {
  expect(buildOutfitName(buildConditions({ precipProb: 80 }), 'work')).toBe('Rainy Tuesday at work');
});

it('names an outfit after the first likely precipitation, as the banner does', () => {
  const conditions = buildConditions({ precipProb: 80, icon: 'rain' });
  conditions.outlook.hours[11].icon = 'snow';
  expect(buildOutfitName(conditions, 'everyday')).toBe('Rainy Tuesday');
});
