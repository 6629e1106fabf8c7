import type { Category, Season } from '../types/item';
import type { Occasion } from '../types/outfit';

export const CATEGORY_LABELS: Record<Category, string> = {
  top: 'Top',
  bottom: 'Bottom',
  shoes: 'Shoes',
  outerwear: 'Outerwear',
  accessory: 'Accessory',
};

export const CATEGORY_PLURAL_LABELS: Record<Category, string> = {
  top: 'Tops',
  bottom: 'Bottoms',
  shoes: 'Shoes',
  outerwear: 'Outerwear',
  accessory: 'Accessories',
};

export const SEASON_LABELS: Record<Season, string> = {
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
};

export const OCCASION_LABELS: Record<Occasion, string> = {
  everyday: 'Everyday',
  work: 'Work',
  sports: 'Sports',
  date: 'Date',
  party: 'Party',
};

/** Level 1 is at index 0. */
export const WARMTH_LABELS = ['Very light', 'Light', 'Medium', 'Warm', 'Very warm'] as const;
export const FORMALITY_LABELS = ['Relaxed', 'Casual', 'Smart casual', 'Dressy', 'Formal'] as const;
