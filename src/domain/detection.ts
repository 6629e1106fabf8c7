import { DETECTED_FIELDS, type DetectedField, type Item } from '../types/item';

type DetectedValues = Pick<Item, DetectedField>;

/** Every field is null or empty when no garment was found. */
interface Detection extends Pick<Item, 'category' | 'alternativeTypes' | 'colors' | 'seasons'> {
  type: string | null;
  warmth: number | null;
  formality: number | null;
}

export const UNDETECTED_VALUES: DetectedValues = {
  category: null,
  type: '',
  colors: [],
  seasons: [],
  warmth: 3,
  formality: 3,
};

/** Copies `values` into the fields of `item` that the user has not edited. Skips null and missing values. */
export function fillUneditedFields(
  item: Item,
  values: { [Field in DetectedField]?: Item[Field] | null },
): Item {
  const entries = DETECTED_FIELDS.filter((field) => !item.editedFields.includes(field)).map(
    (field) => [field, values[field] ?? item[field]] as const,
  );
  return { ...item, ...Object.fromEntries(entries) };
}

/** Resets what detection supplied, so that a new photo is tagged from the start. */
export function clearDetection(item: Item): Item {
  const isCategoryChosen = item.editedFields.includes('category') || item.editedFields.includes('type');
  if (isCategoryChosen) return fillUneditedFields(item, { colors: [] });
  return { ...fillUneditedFields(item, UNDETECTED_VALUES), category: null, alternativeTypes: [] };
}

/** Detection can arrive after the user has edited or saved the item, so it supplies only what is unknown. */
export function mergeDetection(item: Item, detection: Detection): Item {
  if (detection.category === null) return { ...item, aiStatus: 'failed' };

  const colors = item.colors.length > 0 ? item.colors : detection.colors;
  // Warmth, formality and seasons follow from the detected type, so they apply only together with it.
  const acceptsType = item.category === null || (item.type === '' && item.category === detection.category);
  const merged = fillUneditedFields(item, acceptsType ? { ...detection, colors } : { colors });
  const guesses = [detection.type, ...detection.alternativeTypes].filter((type) => type !== null);
  return { ...merged, alternativeTypes: guesses.filter((type) => type !== merged.type), aiStatus: 'done' };
}
