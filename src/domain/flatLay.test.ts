import fc from 'fast-check';

import { CATEGORIES } from '../types/item';
import { arrangeFlatLay, getImageSize } from './flatLay';

const outfitArbitrary = fc
  .array(
    fc.record({
      category: fc.constantFrom(null, ...CATEGORIES),
      imageAspectRatio: fc.double({ min: 0.2, max: 5, noNaN: true }),
    }),
    { maxLength: 6 },
  )
  .map((items) => items.map((item, index) => ({ ...item, id: `item-${index}` })));

it('places every item exactly once, for any mix of categories', () => {
  fc.assert(
    fc.property(outfitArbitrary, (items) => {
      expect(
        arrangeFlatLay(items)
          .map(({ itemId }) => itemId)
          .sort(),
      ).toEqual(items.map(({ id }) => id));
    }),
    { seed: 1 },
  );
});

it('keeps every image inside the board', () => {
  fc.assert(
    fc.property(outfitArbitrary, (items) => {
      for (const { itemId, centerX, centerY, size } of arrangeFlatLay(items)) {
        const { width, height } = getImageSize(size, items.find(({ id }) => id === itemId).imageAspectRatio);
        expect(Math.abs(centerX - 0.5) + width / 2).toBeLessThanOrEqual(0.5);
        expect(Math.abs(centerY - 0.5) + height / 2).toBeLessThanOrEqual(0.5);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('draws the top above the bottom and in front of it', () => {
  const [back, front] = arrangeFlatLay([
    { id: 'top', category: 'top', imageAspectRatio: 1 },
    { id: 'bottom', category: 'bottom', imageAspectRatio: 0.4 },
  ]);
  expect(front.itemId).toBe('top');
  expect(front.centerY).toBeLessThan(back.centerY);
});
