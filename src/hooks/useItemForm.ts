import { useMemo, useRef, useState } from 'react';

import { useToast } from '../components/common/ToastProvider';
import { countOccurrences } from '../domain/closetFilter';
import { applyItemEdits, findMissingField, type ItemEdit } from '../domain/itemEdits';
import { formatPriceInput, parsePrice } from '../domain/priceInput';
import { addTags } from '../domain/tags';
import { saveItemChanges, type PhotoEdits } from '../stores/itemEditActions';
import type { Item } from '../types/item';
import { useApp, useData } from './useApp';
import { useSaveAction } from './useSaveAction';

/** The content of the text inputs. `tag` is text that is not a tag yet. */
type FormTexts = Record<'price' | 'brand' | 'notes' | 'tag', string>;
type FormErrors = Partial<Record<'price' | 'tag', string>>;

const MISSING_FIELD_MESSAGES = {
  category: 'Choose a category first, so Togs can use this in outfits.',
  colors: 'Choose a colour first, so Togs can match this with your other clothes.',
};

export interface ItemFormState {
  storedItem: Item;
  /** `storedItem` with the unsaved edits. */
  editedItem: Item;
  photoEdits: PhotoEdits;
  texts: FormTexts;
  errors: FormErrors;
  /** Every tag in the closet, most used first. */
  closetTags: string[];
  hasChanges: boolean;
  isSaving: boolean;
  editFields(edit: ItemEdit): void;
  setPhotoEdits(edits: PhotoEdits): void;
  setText(name: keyof FormTexts, text: string): void;
  validatePrice(): void;
  commitTagText(): void;
  /** Validates and stores the changes. Resolves to false, with the form unchanged, after showing what failed. */
  saveChanges(): Promise<boolean>;
}

export function useItemForm(item: Item): ItemFormState {
  const app = useApp();
  const { locale } = app.services;
  const showToast = useToast();
  const runSave = useSaveAction();
  const items = useData((data) => data.items);
  const closetTags = useMemo(
    () => countOccurrences([...items.values()].flatMap(({ tags }) => tags)).map(([tag]) => tag),
    [items],
  );

  const [fieldEdits, setFieldEdits] = useState<ItemEdit[]>([]);
  const [photoEdits, setPhotoEdits] = useState<PhotoEdits>({});
  const [typedTexts, setTypedTexts] = useState<Partial<FormTexts>>({});
  const [errors, setErrors] = useState<FormErrors>({});
  // Shown during a save, when `item` already has the edits that the form still applies.
  const [itemBeforeSave, setItemBeforeSave] = useState<Item | null>(null);
  // State changes one render too late to stop a double tap.
  const isSaveRunning = useRef(false);

  const storedItem = itemBeforeSave ?? item;
  const editedItem = applyItemEdits(storedItem, fieldEdits);
  const { brand, notes, price } = storedItem;
  const storedTexts = { price: formatPriceInput(price, locale), brand, notes, tag: '' };
  const texts = { ...storedTexts, ...typedTexts };
  const parsedPrice = parsePrice(texts.price, locale);
  const parsedTags = addTags(editedItem.tags, texts.tag, closetTags);

  const hasPhotoChanges =
    Boolean(photoEdits.replacement || photoEdits.rotation) ||
    photoEdits.prefersOriginalImage === !storedItem.prefersOriginalImage;
  const serializeValues = (values: Item, inputTexts: FormTexts): string =>
    JSON.stringify([{ ...values, editedFields: null }, inputTexts]);
  const hasChanges =
    hasPhotoChanges || serializeValues(editedItem, texts) !== serializeValues(storedItem, storedTexts);

  function editFields(edit: ItemEdit): void {
    setFieldEdits((edits) => [...edits, edit]);
  }

  function setText(name: keyof FormTexts, text: string): void {
    setTypedTexts((current) => ({ ...current, [name]: text }));
    setErrors((current) => ({ ...current, [name]: undefined }));
  }

  function commitTagText(): void {
    if (parsedTags.error !== undefined) return setErrors({ ...errors, tag: parsedTags.error });
    editFields({ tags: parsedTags.tags });
    setText('tag', '');
  }

  async function saveChanges(): Promise<boolean> {
    if (isSaveRunning.current) return false;
    if (parsedPrice.error !== undefined || parsedTags.error !== undefined) {
      setErrors({ price: parsedPrice.error, tag: parsedTags.error });
      // The field can be scrolled out of view.
      showToast(
        parsedPrice.error !== undefined
          ? 'Check the price, then save again.'
          : 'Check the tags, then save again.',
      );
      return false;
    }
    const isDetectionPending = storedItem.aiStatus === 'pending' || Boolean(photoEdits.replacement);
    const missingField = findMissingField(storedItem, editedItem, isDetectionPending);
    if (missingField) {
      showToast(MISSING_FIELD_MESSAGES[missingField]);
      return false;
    }

    const textEdit = {
      price: parsedPrice.amount,
      tags: parsedTags.tags,
      brand: texts.brand.trim(),
      notes: texts.notes.trim(),
    };
    isSaveRunning.current = true;
    setItemBeforeSave(item);
    const isSaved = await runSave(
      saveItemChanges(app, item.id, { fieldEdits: [...fieldEdits, textEdit], photoEdits }),
    );
    if (isSaved) {
      setFieldEdits([]);
      setPhotoEdits({});
      setTypedTexts({});
    }
    setItemBeforeSave(null);
    isSaveRunning.current = false;
    return isSaved;
  }

  return {
    storedItem,
    editedItem,
    photoEdits,
    texts,
    errors,
    closetTags,
    hasChanges,
    isSaving: itemBeforeSave !== null,
    editFields,
    setPhotoEdits,
    setText,
    validatePrice: () => setErrors({ ...errors, price: parsedPrice.error }),
    commitTagText,
    saveChanges,
  };
}
