import type { ReactElement } from 'react';

import { CATEGORY_PLURAL_LABELS } from '../../data/labels';
import { countByCategory } from '../../domain/closetFilter';
import { useOptimisticInput } from '../../hooks/useOptimisticInput';
import { CATEGORIES, type Category, type Item } from '../../types/item';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

interface CategoryChipsProps {
  /** The items to count. */
  items: readonly Item[];
  /** Null means all categories. */
  selectedCategory: Category | null;
  onSelect: (category: Category | null) => void;
}

export function CategoryChips({ items, selectedCategory, onSelect }: CategoryChipsProps): ReactElement {
  const [shownCategory, selectCategory] = useOptimisticInput(selectedCategory, onSelect);
  const counts = countByCategory(items);
  return (
    <ChipRow>
      <Chip
        label="All"
        count={items.length}
        isSelected={shownCategory === null}
        onPress={() => selectCategory(null)}
      />
      {CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={CATEGORY_PLURAL_LABELS[category]}
          count={counts[category]}
          isSelected={shownCategory === category}
          onPress={() => selectCategory(category)}
        />
      ))}
    </ChipRow>
  );
}
