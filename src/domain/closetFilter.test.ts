import { buildItem } from '../../dev/testing/records';
import { EMPTY_FILTER, filterItems, sortItems } from './closetFilter';

const items = [
  buildItem('shirt', 'shirt', {
    brand: 'Café Noir',
    tags: ['office', 'summer'],
    createdAt: '2026-01-03T00:00:00Z',
  }),
  buildItem('sweater', 'sweater', {
    colors: ['#62653F'],
    favorite: true,
    notes: 'Hand wash (30°)',
    createdAt: '2026-01-02T00:00:00Z',
  }),
  buildItem('dress', 'dress', { tags: ['summer'], isInLaundry: true, createdAt: '2026-01-01T00:00:00Z' }),
  buildItem('coat', 'coat', { isArchived: true, createdAt: '2025-01-01T00:00:00Z' }),
];

const getMatchingIds = (changes) =>
  filterItems(items, { ...EMPTY_FILTER, ...changes }).map((item) => item.id);

describe('filterItems', () => {
  it('does not find shorts for "shoes"', () => {
    expect(filterItems([buildItem('shorts', 'shorts')], { ...EMPTY_FILTER, query: 'shoes' })).toEqual([]);
  });

  it('hides archived items by default', () => {
    expect(getMatchingIds({})).toEqual(['shirt', 'sweater', 'dress']);
  });

  it.each([
    ['type, ignoring case and outer spaces', '  SWEATER ', ['sweater']],
    ['a plural type', 'shirts', ['shirt']],
    ['a plural that ends in -es', 'dresses', ['dress']],
    ['brand, ignoring accents', 'cafe', ['shirt']],
    ['notes, with punctuation as plain text', '(30°', ['sweater']],
    ['tag', 'office', ['shirt']],
    ['color name and type together', 'sweater olive', ['sweater']],
    ['color family', 'green', ['sweater']],
  ])('searches by %s', (_, query, expectedIds) => {
    expect(getMatchingIds({ query })).toEqual(expectedIds);
  });

  it.each([
    [{ status: 'archived' }, ['coat']],
    [{ status: 'inLaundry' }, ['dress']],
    [{ favoritesOnly: true }, ['sweater']],
    [{ colorFamilies: ['green', 'red'] }, ['sweater']],
    [{ tags: ['summer', 'office'] }, ['shirt']],
  ])('applies %j', (changes, expectedIds) => {
    expect(getMatchingIds(changes)).toEqual(expectedIds);
  });
});

describe('sortItems', () => {
  const wear = new Map([
    ['dress', { wearCount: 5, lastWornDate: '2026-02-01' }],
    ['shirt', { wearCount: 2, lastWornDate: '2026-02-01' }],
  ]);

  it.each([
    ['newest', ['shirt', 'sweater', 'dress', 'coat']],
    ['mostWorn', ['dress', 'shirt', 'sweater', 'coat']],
    ['leastWorn', ['sweater', 'coat', 'shirt', 'dress']],
  ])('orders by %s', (order, expectedIds) => {
    expect(sortItems(items, order, wear).map((item) => item.id)).toEqual(expectedIds);
  });
});
