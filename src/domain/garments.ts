import garmentTypes from '../api/generated/garmentTypes.json';
import type { Category, Item, ItemImages, Season, SourceImages } from '../types/item';
import { findNamedColor } from './colors';

interface GarmentType {
  name: string;
  category: Category;
  warmth: number;
  formality: number;
  seasons: Season[];
  suitsSports: boolean;
  isOnePiece: boolean;
}

export const GARMENT_TYPES = garmentTypes as readonly GarmentType[];

const garmentTypesByName = new Map(GARMENT_TYPES.map((garmentType) => [garmentType.name, garmentType]));

/** Returns undefined for a free-text type. */
export function findGarmentType(name: string): GarmentType | undefined {
  return garmentTypesByName.get(name);
}

/** A dress or jumpsuit fills the top and bottom slots. */
export function isOnePiece(item: Pick<Item, 'category' | 'type'>): boolean {
  return item.category === 'top' && (findGarmentType(item.type)?.isOnePiece ?? false);
}

export function suitsSports(item: Pick<Item, 'type' | 'sportsOverride'>): boolean {
  return item.sportsOverride ?? findGarmentType(item.type)?.suitsSports ?? false;
}

/** "olive sweater" */
export function describeItem(item: Pick<Item, 'category' | 'type' | 'colors'>): string {
  const noun = item.type || item.category || 'new item';
  const [mainColor] = item.colors;
  return mainColor ? `${findNamedColor(mainColor).name} ${noun}` : noun;
}

export function showsCutout(images: SourceImages): boolean {
  return images.imageCutoutPath !== null && !images.prefersOriginalImage;
}

export function getDisplayedImagePath(images: SourceImages): string {
  return (showsCutout(images) && images.imageCutoutPath) || images.imageOriginalPath;
}

export function getImagePaths(images: ItemImages): string[] {
  return [images.imageOriginalPath, images.imageCutoutPath, images.imageThumbnailPath].filter(
    (path) => path !== null,
  );
}
