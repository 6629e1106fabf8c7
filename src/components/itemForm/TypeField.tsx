import { useState, type ReactElement } from 'react';

import { getTypeSuggestions } from '../../domain/itemEdits';
import { capitalizeFirst } from '../../domain/text';
import type { ItemFormState } from '../../hooks/useItemForm';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipRow';
import { Sheet } from '../common/Sheet';
import { TypePicker } from './TypePicker';

export function TypeField({ form }: { form: ItemFormState }): ReactElement {
  const { storedItem, editedItem, editFields } = form;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const suggestions = getTypeSuggestions(storedItem, editedItem);

  function selectType(type: string): void {
    setIsPickerOpen(false);
    if (type !== editedItem.type) editFields({ type });
  }

  const typeChips = suggestions.map((type) => (
    <Chip
      key={type}
      label={capitalizeFirst(type)}
      isSelected={type === editedItem.type}
      onPress={() => selectType(type)}
    />
  ));

  return (
    <>
      <ChipGroup>
        {typeChips.slice(0, -1)}
        {/* The inner group wraps as a unit, so that "More…" is not alone on a line. */}
        <ChipGroup>
          {typeChips.at(-1)}
          <Chip
            role="button"
            label={suggestions.length > 0 ? 'More…' : 'Choose a type…'}
            accessibilityLabel={suggestions.length > 0 ? 'More types' : 'Choose a type'}
            onPress={() => setIsPickerOpen(true)}
          />
        </ChipGroup>
      </ChipGroup>
      {isPickerOpen && (
        <Sheet title="Type" isFullHeight onClose={() => setIsPickerOpen(false)}>
          <TypePicker item={editedItem} onSelect={selectType} />
        </Sheet>
      )}
    </>
  );
}
