import { buildItem, TEST_TODAY } from '../../dev/testing/records';
import { addDays } from './dates';
import { computeStatistics } from './statistics';

const buildWear = (entries) =>
  new Map(
    entries.map(([id, wearCount, ageInDays]) => [
      id,
      { wearCount, lastWornDate: addDays(TEST_TODAY, -ageInDays) },
    ]),
  );
const getIds = (entries) => entries.map(({ item }) => item.id);

it('lists an item as unworn from the 60th day after its last wear', () => {
  const items = [buildItem('a', 'shirt'), buildItem('b', 'shirt')];
  const { unworn } = computeStatistics(
    items,
    buildWear([
      ['a', 1, 59],
      ['b', 1, 60],
    ]),
    TEST_TODAY,
  );
  expect(getIds(unworn)).toEqual(['b']);
});

it('orders unworn items longest first, with new items last', () => {
  const items = [
    buildItem('new', 'shirt', { createdAt: '2027-01-10T12:00:00Z' }),
    buildItem('worn', 'shirt'),
    buildItem('never', 'shirt'),
  ];
  const { unworn } = computeStatistics(items, buildWear([['worn', 1, 70]]), TEST_TODAY);
  expect(unworn.map(({ item, isNew }) => [item.id, isNew])).toEqual([
    ['never', false],
    ['worn', false],
    ['new', true],
  ]);
});

it('ranks only worn items as most worn', () => {
  const items = ['a', 'b', 'c'].map((id) => buildItem(id, 'shirt'));
  const { mostWorn } = computeStatistics(
    items,
    buildWear([
      ['a', 1, 1],
      ['c', 4, 1],
    ]),
    TEST_TODAY,
  );
  expect(getIds(mostWorn)).toEqual(['c', 'a']);
});

it('averages cost per wear over priced items only', () => {
  const items = [
    buildItem('a', 'shirt', { price: 30 }),
    buildItem('b', 'shirt', { price: 10 }),
    buildItem('c', 'shirt'),
  ];
  expect(
    computeStatistics(
      items,
      buildWear([
        ['a', 8, 1],
        ['c', 50, 1],
      ]),
      TEST_TODAY,
    ).averageCostPerWear,
  ).toBe(5);
});

it('has no average cost before a priced item is worn', () => {
  expect(
    computeStatistics([buildItem('a', 'shirt', { price: 30 })], new Map(), TEST_TODAY).averageCostPerWear,
  ).toBeNull();
});

it('counts each item under its main color only', () => {
  const items = [buildItem('a', 'shirt', { colors: ['#F1F1F1', '#263659'] })];
  expect(computeStatistics(items, new Map(), TEST_TODAY).colorFamilyCounts).toEqual([['white', 1]]);
});

it('leaves archived items out', () => {
  expect(
    computeStatistics([buildItem('a', 'shirt', { isArchived: true })], new Map(), TEST_TODAY).itemCount,
  ).toBe(0);
});
