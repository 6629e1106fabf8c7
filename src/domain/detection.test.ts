import { SHIRT_ANALYSIS } from '../../dev/fakes/fakeWardrobeApi';
import { buildItem } from '../../dev/testing/records';
import { clearDetection, mergeDetection, UNDETECTED_VALUES } from './detection';
import { applyItemEdits } from './itemEdits';

const pendingItem = buildItem('a', '', { ...UNDETECTED_VALUES, aiStatus: 'pending' });
const mergeAfterEdits = (...edits) => mergeDetection(applyItemEdits(pendingItem, edits), SHIRT_ANALYSIS);

it('fills an unedited item', () => {
  const { cutoutPng: _cutoutPng, ...detection } = SHIRT_ANALYSIS;
  expect(mergeAfterEdits()).toEqual({ ...pendingItem, ...detection, aiStatus: 'done' });
});

it('keeps edited fields and fills the others', () => {
  expect(mergeAfterEdits({ warmth: 5 }, { colors: ['#A31F2B'] })).toMatchObject({
    type: 'shirt',
    warmth: 5,
    colors: ['#A31F2B'],
  });
});

it('adds only colors to a type that the user chose', () => {
  expect(mergeAfterEdits({ type: 'hoodie' })).toMatchObject({
    type: 'hoodie',
    warmth: 4,
    formality: 1,
    colors: ['#1F3A5F'],
  });
});

it('adds the type when it is of the category that the user chose', () => {
  expect(mergeAfterEdits({ category: 'top' }).type).toBe('shirt');
});

it('adds no type of another category', () => {
  expect(mergeAfterEdits({ category: 'shoes' })).toMatchObject({ category: 'shoes', type: '' });
});

it('adds the category to a free-text type', () => {
  expect(mergeAfterEdits({ type: 'kurta' })).toMatchObject({ category: 'top', type: 'kurta' });
});

it('marks the item as failed when no garment was found', () => {
  expect(mergeDetection(pendingItem, { ...SHIRT_ANALYSIS, category: null })).toEqual({
    ...pendingItem,
    aiStatus: 'failed',
  });
});

it('clears detected values and keeps edited ones', () => {
  expect(clearDetection(mergeAfterEdits({ warmth: 5 }))).toMatchObject({ ...UNDETECTED_VALUES, warmth: 5 });
});
