import { useState, type ReactElement } from 'react';

import { CATEGORY_LABELS } from '../../data/labels';
import { CATEGORIES, type Category } from '../../types/item';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipRow';
import { FieldRow } from '../common/FieldRow';
import { Sheet } from '../common/Sheet';

interface CategoryFieldProps {
  category: Category | null;
  onChange: (category: Category) => void;
}

export function CategoryField({ category, onChange }: CategoryFieldProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectCategory(selected: Category): void {
    setIsPickerOpen(false);
    onChange(selected);
  }

  return (
    <>
      <FieldRow
        label="Category"
        value={category ? CATEGORY_LABELS[category] : 'Choose'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet title="Category" onClose={() => setIsPickerOpen(false)}>
          <ChipGroup>
            {CATEGORIES.map((option) => (
              <Chip
                key={option}
                label={CATEGORY_LABELS[option]}
                isSelected={option === category}
                onPress={() => selectCategory(option)}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </>
  );
}
