import type { Category, Item } from '../../types/item';
import { isOnePiece } from '../garments';

export const MAX_SUGGESTION_SIZE = 5;
export const MAX_ACCESSORY_COUNT = 2;

export function isValidOutfit(items: readonly Item[], isOuterwearRequired: boolean): boolean {
  const countItems = (category: Category | null): number =>
    items.filter((item) => item.category === category).length;
  return (
    items.length <= MAX_SUGGESTION_SIZE &&
    new Set(items.map((item) => item.id)).size === items.length &&
    countItems(null) === 0 &&
    countItems('top') === 1 &&
    countItems('bottom') === (items.some(isOnePiece) ? 0 : 1) &&
    countItems('shoes') === 1 &&
    countItems('outerwear') <= 1 &&
    countItems('outerwear') >= (isOuterwearRequired ? 1 : 0) &&
    countItems('accessory') <= MAX_ACCESSORY_COUNT
  );
}
