import type { Category, Item } from '../types/item';
import type { Placement } from '../types/outfit';

type LayoutItem = Pick<Item, 'id' | 'category' | 'imageAspectRatio'>;

interface Size {
  width: number;
  height: number;
}

interface Box extends Size {
  centerX: number;
  centerY: number;
}

/** How far the top covers the waistband, as a fraction of the board. */
const WAIST_OVERLAP = 0.035;
const SHORT_BOTTOM_MIN_ASPECT_RATIO = 0.75;
const CELL_GAP = 0.02;

/** Returns the width and height of an image whose long edge is `size`. */
export function getImageSize(size: number, aspectRatio: number): Size {
  'worklet';
  return aspectRatio >= 1
    ? { width: size, height: size / aspectRatio }
    : { width: size * aspectRatio, height: size };
}

function fitImage(item: LayoutItem, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * item.imageAspectRatio);
  return { width, height: width / item.imageAspectRatio };
}

function placeInBox(item: LayoutItem, box: Box): Placement {
  const { width, height } = fitImage(item, box);
  return {
    itemId: item.id,
    centerX: box.centerX,
    centerY: box.centerY,
    size: Math.max(width, height),
    rotation: 0,
  };
}

/** Centers the pair vertically. The bottom comes first so that the top covers its waistband. */
function placeTopOverBottom(top: LayoutItem, bottom: LayoutItem, centerX: number): Placement[] {
  const topSize = fitImage(top, { width: 0.5, height: 0.42 });
  const bottomWidth = bottom.imageAspectRatio > SHORT_BOTTOM_MIN_ASPECT_RATIO ? 0.36 : 0.34;
  const bottomSize = fitImage(bottom, { width: bottomWidth, height: 0.96 + WAIST_OVERLAP - topSize.height });
  const startY = (1 - topSize.height - bottomSize.height + WAIST_OVERLAP) / 2;
  const waistY = startY + topSize.height - WAIST_OVERLAP;
  return [
    placeInBox(bottom, { ...bottomSize, centerX, centerY: waistY + bottomSize.height / 2 }),
    placeInBox(top, { ...topSize, centerX, centerY: startY + topSize.height / 2 }),
  ];
}

function placeInGrid(items: LayoutItem[], area: Box, columnCount: number, maxCellSize: number): Placement[] {
  const cellWidth = area.width / columnCount;
  const cellHeight = area.height / Math.ceil(items.length / columnCount);
  return items.map((item, index) =>
    placeInBox(item, {
      centerX: area.centerX - area.width / 2 + ((index % columnCount) + 0.5) * cellWidth,
      centerY: area.centerY - area.height / 2 + (Math.floor(index / columnCount) + 0.5) * cellHeight,
      width: Math.min(cellWidth - CELL_GAP, maxCellSize),
      height: Math.min(cellHeight - CELL_GAP, maxCellSize),
    }),
  );
}

function placeRightColumn(outerwear: LayoutItem | undefined, smallItems: LayoutItem[]): Placement[] {
  if (!outerwear) {
    const height = Math.min(0.94, smallItems.length * 0.34);
    const area = { centerX: 0.76, centerY: 0.93 - Math.min(height, 0.86) / 2, width: 0.42, height };
    return placeInGrid([...smallItems].reverse(), area, smallItems.length > 3 ? 2 : 1, 0.3);
  }
  const area = { centerX: 0.75, centerY: 0.81, width: 0.48, height: 0.34 };
  return [
    placeInBox(outerwear, {
      centerX: 0.75,
      centerY: smallItems.length > 0 ? 0.33 : 0.5,
      width: 0.45,
      height: 0.6,
    }),
    ...placeInGrid(smallItems, area, Math.min(smallItems.length, 2), 0.28),
  ];
}

/** Arranges top over bottom on the left, outerwear on the right, and the rest below it. Back to front. */
export function arrangeFlatLay(items: readonly LayoutItem[]): Placement[] {
  const findFirst = (category: Category): LayoutItem | undefined =>
    items.find((item) => item.category === category);
  const [top, bottom, outerwear] = [findFirst('top'), findFirst('bottom'), findFirst('outerwear')];
  const mainItem = top ?? bottom;
  if (!mainItem) {
    return placeInGrid(
      [...items],
      { centerX: 0.5, centerY: 0.5, width: 0.94, height: 0.94 },
      Math.min(items.length, 2),
      0.7,
    );
  }

  const smallItems = items
    .filter((item) => item !== top && item !== bottom && item !== outerwear)
    .sort((first, second) => Number(second.category === 'shoes') - Number(first.category === 'shoes'));
  const centerX = outerwear ? 0.265 : smallItems.length > 0 ? 0.33 : 0.5;
  const leftColumn =
    top && bottom
      ? placeTopOverBottom(top, bottom, centerX)
      : [placeInBox(mainItem, { centerX, centerY: 0.5, width: 0.5, height: 0.92 })];
  return [...placeRightColumn(outerwear, smallItems), ...leftColumn];
}
