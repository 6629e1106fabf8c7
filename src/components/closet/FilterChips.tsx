import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { memo, useMemo, type ReactElement } from 'react';

import { getColorFamily } from '../../data/colorFamilies';
import { countOccurrences, hasStatus, toggleValue, type ClosetFilter } from '../../domain/closetFilter';
import type { Item } from '../../types/item';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { STATUS_LABELS } from './ClosetFilterSheet';

interface FilterChipsProps extends Omit<ClosetFilter, 'query'> {
  items: readonly Item[];
  onChangeFilter: (changes: Partial<ClosetFilter>) => void;
}

/** The active filters, each removable, followed by the closet's tags. Memoized, so a search does not render it. */
export const FilterChips = memo(function FilterChips({
  items,
  status,
  favoritesOnly,
  colorFamilies,
  tags,
  onChangeFilter,
}: FilterChipsProps): ReactElement | null {
  const tagCounts = useMemo(
    () =>
      new Map(countOccurrences(items.filter((item) => hasStatus(item, status)).flatMap((item) => item.tags))),
    [items, status],
  );
  // A selected tag keeps its chip after its last item has lost it, so that it can be deselected.
  const shownTags = [...new Set([...tagCounts.keys(), ...tags])];

  const activeFilters: { label: string; removal: Partial<ClosetFilter> }[] = colorFamilies.map((family) => ({
    label: getColorFamily(family).label,
    removal: { colorFamilies: toggleValue(colorFamilies, family) },
  }));
  if (favoritesOnly) activeFilters.unshift({ label: 'Favourites', removal: { favoritesOnly: false } });
  if (status !== 'active')
    activeFilters.unshift({ label: STATUS_LABELS[status], removal: { status: 'active' } });

  if (activeFilters.length === 0 && shownTags.length === 0) return null;
  return (
    <ChipRow>
      {activeFilters.map(({ label, removal }) => (
        <Chip
          key={label}
          role="checkbox"
          label={label}
          icon={X}
          isSelected
          onPress={() => onChangeFilter(removal)}
        />
      ))}
      {shownTags.map((tag) => (
        <Chip
          key={`tag-${tag}`}
          role="checkbox"
          label={tag}
          icon={Tag}
          count={tagCounts.get(tag) ?? 0}
          isSelected={tags.includes(tag)}
          onPress={() => onChangeFilter({ tags: toggleValue(tags, tag) })}
        />
      ))}
    </ChipRow>
  );
});
