import { buildItem, buildSnapshot, TEST_NOW } from '../../../dev/testing/records';
import { createEmptyData } from '../../storage/emptyData';
import { getDayConditions } from './conditions';
import { findPlanWarning } from './revision';

const buildConditions = (weather) =>
  getDayConditions({ ...createEmptyData('C'), weatherSnapshot: weather && buildSnapshot(weather) }, TEST_NOW);
const buildItems = (types) => types.map((type) => buildItem(type, type));

it.each([
  [['shirt', 'jeans', 'sneakers'], { tempC: 20 }, null],
  [['shirt', 'jeans', 'sneakers'], { tempC: 20, precipProb: 80 }, 'needsOuterwear'],
  [['shirt', 'jeans', 'sneakers', 'jacket'], { tempC: 28, precipProb: 80 }, null],
  [['sweater', 'shorts', 'boots', 'coat'], { tempC: 2 }, 'tooLight'],
  [['sweater', 'jeans', 'boots'], { tempC: 28 }, 'tooWarm'],
])('checks a plan of %j in %j as %s', (types, weather, expected) => {
  expect(findPlanWarning(buildItems(types), buildConditions(weather))).toBe(expected);
});
