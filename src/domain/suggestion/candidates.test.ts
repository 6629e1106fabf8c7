import { buildItem, buildSnapshot, TEST_NOW } from '../../../dev/testing/records';
import { createEmptyData } from '../../storage/emptyData';
import { filterCandidates, listCandidateItems } from './candidates';
import { getDayConditions, getSeason, getTargetWarmth } from './conditions';

const { settings } = createEmptyData('C');

function getCandidateIds(closet, weather, occasion = 'everyday', warmthOffset = 0) {
  const data = {
    weatherSnapshot: weather && buildSnapshot(weather),
    settings: { ...settings, warmthOffset },
  };
  const items = closet.map((item) => (typeof item === 'string' ? buildItem(item, item) : item));
  return listCandidateItems(filterCandidates(items, getDayConditions(data, TEST_NOW), occasion)).map(
    ({ id }) => id,
  );
}

it.each([
  [4.9, 5],
  [5, 4],
  [11.9, 4],
  [12, 3],
  [17.9, 3],
  [18, 2],
  [24.9, 2],
  [25, 1],
])('maps %d °C to target warmth %d', (tempC, expected) => expect(getTargetWarmth(tempC)).toBe(expected));

it.each([
  [11, 52, 'winter'],
  [2, 52, 'spring'],
  [0, -34, 'summer'],
  [4, -34, 'autumn'],
  [0, 23.5, null],
])('maps month index %d at latitude %d to %s', (month, latitude, expected) =>
  expect(getSeason(new Date(2027, month, 1), latitude)).toBe(expected),
);

describe('filterCandidates', () => {
  it('keeps items within one step of the target warmth', () => {
    expect(getCandidateIds(['t-shirt', 'sweater', 'jeans'], { tempC: 8 })).toEqual(['sweater', 'jeans']);
  });

  it('shifts the target warmth for someone who runs warm', () => {
    expect(getCandidateIds(['t-shirt', 'jeans', 'sweater'], { tempC: 8 }, 'everyday', -1)).toContain(
      't-shirt',
    );
  });

  it('keeps items of the season', () => {
    expect(getCandidateIds(['t-shirt', 'polo', 'jeans'], { tempC: 20 })).toEqual(['t-shirt', 'jeans']);
  });

  it('drops the season filter before it widens the warmth', () => {
    expect(getCandidateIds(['shorts', 'jeans'], { tempC: 30 })).toEqual(['shorts']);
  });

  it('widens the warmth only as far as needed', () => {
    expect(getCandidateIds(['shorts', 'skirt', 'jeans'], { tempC: -10 })).toEqual(['jeans']);
  });

  it('filters by season alone without a forecast', () => {
    expect(getCandidateIds(['shorts', 'skirt', 'jeans'], null)).toEqual(['skirt', 'jeans']);
  });

  it('keeps a dress as the only top of a closet without bottoms', () => {
    expect(getCandidateIds(['sweater', 'dress'], { tempC: 2 })).toEqual(['dress']);
  });

  it.each([
    { isInLaundry: true },
    { isArchived: true },
    { isExcludedFromSuggestions: true },
    { category: null },
  ])('leaves out an item with %j', (overrides) =>
    expect(getCandidateIds([buildItem('jeans', 'jeans', overrides)], {})).toEqual([]),
  );

  it('never relaxes the occasion filter', () => {
    expect(getCandidateIds(['shirt', 'trousers', 'sneakers'], {}, 'party')).toEqual(['shirt', 'trousers']);
  });

  it('lets the user mark any type for sports', () => {
    const closet = ['jeans', buildItem('marked', 'trousers', { sportsOverride: true })];
    expect(getCandidateIds(closet, {}, 'sports')).toEqual(['marked']);
  });

  it.each([
    ['everyday', 13, ['jacket']],
    ['work', 13, ['blazer', 'jacket']],
    ['work', 8, ['jacket']],
  ])('offers for %s at %d °C the outerwear %j', (occasion, tempC, expected) => {
    expect(getCandidateIds(['blazer', 'jacket'], { tempC }, occasion)).toEqual(expected);
  });

  it('keeps the lightest coat when only rain needs one', () => {
    expect(getCandidateIds(['coat', 'blazer', 'jacket'], { tempC: 24, precipProb: 80 })).toEqual(['jacket']);
  });

  it.each([
    ['work', ['puffer jacket']],
    ['party', []],
  ])('treats a casual coat on a cold %s day as %j', (occasion, expected) => {
    expect(getCandidateIds(['puffer jacket'], { tempC: 0 }, occasion)).toEqual(expected);
  });

  it('prefers closed shoes in warm rain', () => {
    expect(getCandidateIds(['sandals', 'sneakers'], { tempC: 30, precipProb: 80 })).toEqual(['sneakers']);
  });

  it('prefers any outdoor shoes to slippers', () => {
    expect(getCandidateIds(['slippers', 'boots'], { tempC: 30 })).toEqual(['boots']);
  });
});
