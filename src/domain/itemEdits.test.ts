import { buildItem } from '../../dev/testing/records';
import { UNDETECTED_VALUES } from './detection';
import { applyItemEdits, getTypeSuggestions, normalizeTypeName, toggleColor } from './itemEdits';

const shirt = buildItem('a', 'shirt', { alternativeTypes: ['blouse', 'jacket'] });

describe('applyItemEdits', () => {
  it('applies the defaults of a new type', () => {
    expect(applyItemEdits(shirt, [{ type: 'puffer jacket' }])).toMatchObject({
      category: 'outerwear',
      warmth: 5,
      formality: 2,
      seasons: ['autumn', 'winter'],
    });
  });

  it('keeps an edited field when the type changes', () => {
    expect(applyItemEdits(shirt, [{ warmth: 1 }, { type: 'sweater' }])).toMatchObject({
      warmth: 1,
      formality: 3,
    });
  });

  it('keeps a field that was edited in an earlier save', () => {
    const saved = applyItemEdits(shirt, [{ formality: 5 }]);
    expect(applyItemEdits(saved, [{ type: 'hoodie' }]).formality).toBe(5);
  });

  it('changes nothing else for a free-text type', () => {
    expect(applyItemEdits(shirt, [{ type: 'kimono' }])).toEqual({
      ...shirt,
      type: 'kimono',
      editedFields: ['type'],
    });
  });

  it('clears a detected type when the category is corrected', () => {
    expect(applyItemEdits(shirt, [{ category: 'bottom' }]).type).toBe('');
  });

  it('keeps a chosen type when the category changes', () => {
    const edited = applyItemEdits(shirt, [{ type: 'cardigan' }, { category: 'outerwear' }]);
    expect(edited).toMatchObject({ type: 'cardigan', category: 'outerwear' });
  });

  it('selects every season when a blank item gets a category', () => {
    expect(applyItemEdits({ ...shirt, ...UNDETECTED_VALUES }, [{ category: 'top' }]).seasons).toHaveLength(4);
  });
});

describe('getTypeSuggestions', () => {
  it('keeps its order when an alternative is selected', () => {
    expect(getTypeSuggestions(shirt, applyItemEdits(shirt, [{ type: 'jacket' }]))).toEqual([
      'shirt',
      'blouse',
      'jacket',
    ]);
  });

  it('starts with a type from outside the guesses', () => {
    expect(getTypeSuggestions(shirt, applyItemEdits(shirt, [{ type: 'kimono' }]))).toEqual([
      'kimono',
      'shirt',
      'blouse',
    ]);
  });

  it('offers the types of a corrected category', () => {
    expect(getTypeSuggestions(shirt, applyItemEdits(shirt, [{ category: 'bottom' }]))).toContain('jeans');
  });
});

it.each([
  [' T-Shirt ', 't-shirt'],
  ['Dress  Shoes', 'dress shoes'],
  [' Áo dài ', 'Áo dài'],
])('normalizes the type "%s" to "%s"', (text, expected) => {
  expect(normalizeTypeName(text)).toBe(expected);
});

describe('toggleColor', () => {
  it('removes a detected shade of the same name', () => {
    expect(toggleColor(['#1F3A5F', '#F1F1F1'], '#263659')).toEqual(['#F1F1F1']);
  });

  it('adds no fourth color', () => {
    const colors = ['#0E0E10', '#F1F1F1', '#A31F2B'];
    expect(toggleColor(colors, '#2F8752')).toEqual(colors);
  });
});
