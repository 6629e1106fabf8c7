import { buildItem } from '../../dev/testing/records';
import { MIN_PLACEMENT_SIZE, placeItems, reorderPlacement, transformPlacement } from './canvas';

const placements = ['a', 'b', 'c'].map((itemId) => ({
  itemId,
  centerX: 0.5,
  centerY: 0.5,
  size: 0.4,
  rotation: 0,
}));

it('transforms only the named item', () => {
  const changed = transformPlacement(placements, 'b', { offsetX: 0.25, scale: 2, rotation: 30 });
  expect(changed).toEqual([
    placements[0],
    { itemId: 'b', centerX: 0.75, centerY: 0.5, size: 0.8, rotation: 30 },
    placements[2],
  ]);
});

it('keeps a dragged item on the board', () => {
  expect(transformPlacement(placements, 'a', { offsetX: 5, offsetY: -5 })[0]).toMatchObject({
    centerX: 1,
    centerY: 0,
  });
});

it('keeps a pinched item large enough to touch', () => {
  expect(transformPlacement(placements, 'a', { scale: 0.001 })[0].size).toBe(MIN_PLACEMENT_SIZE);
});

it.each([
  ['a', 1, 'bac'],
  ['c', -1, 'acb'],
  ['a', -1, 'abc'],
  ['c', 1, 'abc'],
])('moves %s by %i layer to give %s', (itemId, direction, expectedOrder) => {
  expect(
    reorderPlacement(placements, itemId, direction)
      .map((placement) => placement.itemId)
      .join(''),
  ).toBe(expectedOrder);
});

it('keeps existing positions when the items change', () => {
  const placed = placeItems([buildItem('a', 'shirt'), buildItem('new', 'jeans')], placements);
  expect(placed).toEqual([placements[0], expect.objectContaining({ itemId: 'new' })]);
});
