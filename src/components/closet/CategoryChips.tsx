import { memo, useMemo, type ReactElement } from 'react';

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

interface CategoryChipProps extends Pick<CategoryChipsProps, 'onSelect'> {
  category: Category | null;
  count: number;
  isSelected: boolean;
}

const CategoryChip = memo(function CategoryChip({
  category,
  count,
  isSelected,
  onSelect,
}: CategoryChipProps): ReactElement {
  return (
    <Chip
      label={category ? CATEGORY_PLURAL_LABELS[category] : 'All'}
      count={count}
      isSelected={isSelected}
      onPress={() => onSelect(category)}
    />
  );
});

export function CategoryChips({ items, selectedCategory, onSelect }: CategoryChipsProps): ReactElement {
  const [shownCategory, selectCategory] = useOptimisticInput(selectedCategory, onSelect);
  const counts = useMemo(() => countByCategory(items), [items]);
  return (
    <ChipRow>
      {[null, ...CATEGORIES].map((category) => (
        <CategoryChip
          key={category ?? 'all'}
          category={category}
          count={category ? counts[category] : items.length}
          isSelected={shownCategory === category}
          onSelect={selectCategory}
        />
      ))}
    </ChipRow>
  );
}
