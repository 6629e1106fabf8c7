import { DETECTED_FIELDS, MAX_COLOR_COUNT, SEASONS, type DetectedField, type Item } from '../types/item';
import { findNamedColor } from './colors';
import { fillUneditedFields } from './detection';
import { findGarmentType, GARMENT_TYPES } from './garments';
import { normalizeSearchText } from './text';

export const MAX_BRAND_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

const TYPE_SUGGESTION_COUNT = 3;

/** One change in the form. Edits are replayed on the stored item, which detection can change meanwhile. */
export type ItemEdit = Partial<
  Pick<Item, DetectedField | 'sportsOverride' | 'price' | 'brand' | 'notes' | 'tags'>
>;

/** A catalog type decides the category, and the other defaults that the user has not edited. */
function applyTypeDefaults(item: Item): Item {
  const garmentType = findGarmentType(item.type);
  return garmentType ? { ...fillUneditedFields(item, garmentType), category: garmentType.category } : item;
}

/** A detected type is wrong once the user corrects the category. A type that the user chose stays. */
function applyCategoryDefaults(item: Item): Item {
  const isTypeWrong =
    !item.editedFields.includes('type') && findGarmentType(item.type)?.category !== item.category;
  const seasons = item.seasons.length > 0 ? item.seasons : [...SEASONS];
  return fillUneditedFields(item, { type: isTypeWrong ? '' : item.type, seasons });
}

function applyItemEdit(item: Item, edit: ItemEdit): Item {
  const editedFields = DETECTED_FIELDS.filter((field) => field in edit || item.editedFields.includes(field));
  const edited = { ...item, ...edit, editedFields };
  if (edit.type !== undefined) return applyTypeDefaults(edited);
  return edit.category !== undefined && edit.category !== item.category
    ? applyCategoryDefaults(edited)
    : edited;
}

export function applyItemEdits(item: Item, edits: readonly ItemEdit[]): Item {
  return edits.reduce(applyItemEdit, item);
}

/**
 * Returns the field that must be filled in before `edited` is saved. `isDetectionPending` excuses the fields that
 * detection will supply. An item that is already stored with a category and no color stays editable.
 */
export function findMissingField(
  stored: Item,
  edited: Item,
  isDetectionPending: boolean,
): 'category' | 'colors' | null {
  if (edited.category === null && !isDetectionPending) return 'category';
  const isColorPending = isDetectionPending && !edited.editedFields.includes('colors');
  const isStoredWithoutColor = stored.category !== null && stored.colors.length === 0;
  return edited.colors.length > 0 || isColorPending || isStoredWithoutColor ? null : 'colors';
}

/** Returns the catalog's name for `text` when it has one ("T-Shirt " is "t-shirt"), else the trimmed text. */
export function normalizeTypeName(text: string): string {
  const name = text.trim().replace(/\s+/g, ' ');
  return findGarmentType(normalizeSearchText(name))?.name ?? name;
}

/** Returns the one-tap types: the detected guesses, then catalog types of the category. Includes `edited.type`. */
export function getTypeSuggestions(stored: Item, edited: Item): string[] {
  const guesses = [stored.type, ...stored.alternativeTypes].filter(Boolean);
  const categoryTypes = GARMENT_TYPES.filter(({ category }) => category === edited.category).map(
    ({ name }) => name,
  );
  const candidates = edited.type === '' ? categoryTypes : [...guesses, ...categoryTypes];
  const suggestions = [...new Set(candidates)].slice(0, TYPE_SUGGESTION_COUNT);
  if (edited.type === '' || suggestions.includes(edited.type)) return suggestions;
  return [edited.type, ...suggestions.slice(0, -1)];
}

/** Colors are compared by name, so a palette swatch also removes the detected shade that it stands for. */
export function toggleColor(colors: readonly string[], hex: string): string[] {
  const { name } = findNamedColor(hex);
  const otherColors = colors.filter((color) => findNamedColor(color).name !== name);
  return otherColors.length < colors.length ? otherColors : [...colors, hex].slice(0, MAX_COLOR_COUNT);
}
