import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Occasion } from '../types/outfit';

/** The state of Today's outfit card that is not stored. */
export interface SuggestionState {
  /** The occasion of the user's request in progress, or null when there is none. */
  pendingOccasion: Occasion | null;
  /** The selected occasion when the closet has no outfit for it. */
  unmetOccasion: Occasion | null;
  /** Items that the next outfit keeps. Only those in the outfit on screen apply. */
  keptItemIds: string[];
  /** True when the last attempt to store the daily outfit failed. */
  hasSaveFailed: boolean;
}

export type SuggestionStore = StoreApi<SuggestionState>;

export function createSuggestionStore(): SuggestionStore {
  return createStore<SuggestionState>(() => ({
    pendingOccasion: null,
    unmetOccasion: null,
    keptItemIds: [],
    hasSaveFailed: false,
  }));
}
