import type { Item } from '../types/item';
import type { Placement } from '../types/outfit';
import { arrangeFlatLay } from './flatLay';

export const MIN_PLACEMENT_SIZE = 0.12;
const MAX_PLACEMENT_SIZE = 1;

/** A relative change. Offsets are fractions of the board, and `rotation` is in degrees. */
export interface PlacementChange {
  offsetX?: number;
  offsetY?: number;
  scale?: number;
  rotation?: number;
}

/** Keeps the item's center on the board, so that it can always be reached. Also runs on the UI thread. */
export function transformPlacement(
  placements: Placement[],
  itemId: string | null,
  change: PlacementChange,
): Placement[] {
  'worklet';
  const { offsetX = 0, offsetY = 0, scale = 1, rotation = 0 } = change;
  const clampValue = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));
  return placements.map((placement) =>
    placement.itemId === itemId
      ? {
          itemId,
          centerX: clampValue(placement.centerX + offsetX, 0, 1),
          centerY: clampValue(placement.centerY + offsetY, 0, 1),
          size: clampValue(placement.size * scale, MIN_PLACEMENT_SIZE, MAX_PLACEMENT_SIZE),
          rotation: (placement.rotation + rotation) % 360,
        }
      : placement,
  );
}

/** Moves the item one layer toward the front (1) or the back (-1). */
export function reorderPlacement(placements: Placement[], itemId: string, direction: 1 | -1): Placement[] {
  const index = placements.findIndex((placement) => placement.itemId === itemId);
  const reordered = [...placements];
  reordered.splice(Math.max(0, index + direction), 0, ...reordered.splice(index, 1));
  return reordered;
}

/** Places `items` in flat-lay positions, except those that already have a placement in `keptPlacements`. */
export function placeItems(items: readonly Item[], keptPlacements: readonly Placement[]): Placement[] {
  const kept = keptPlacements.filter(({ itemId }) => items.some((item) => item.id === itemId));
  const added = arrangeFlatLay(items).filter(
    ({ itemId }) => !kept.some((placement) => placement.itemId === itemId),
  );
  return [...kept, ...added];
}
