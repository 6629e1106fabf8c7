import type { Outfit } from '../types/outfit';
import { compareNewestFirst } from './records';

/** Newest first. */
export function getSavedOutfits(outfits: ReadonlyMap<string, Outfit>): Outfit[] {
  return [...outfits.values()].filter((outfit) => outfit.saved).sort(compareNewestFirst);
}
