import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { getColorFamily } from '../../data/colorFamilies';
import {
  countOccurrences,
  EMPTY_FILTER,
  getColorFamilies,
  hasStatus,
  toggleValue,
  type ClosetFilter,
  type ClosetSortOrder,
  type ClosetStatus,
} from '../../domain/closetFilter';
import { formatCount } from '../../domain/text';
import type { Item } from '../../types/item';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipRow';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { TextLink } from '../common/TextLink';

const SORT_OPTIONS: { value: ClosetSortOrder; label: string }[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'mostWorn', label: 'Most worn' },
  { value: 'leastWorn', label: 'Least worn' },
];

export const STATUS_LABELS = {
  inLaundry: 'In the wash',
  notSuggested: 'Not suggested',
  archived: 'Archived',
} as const;

interface ClosetFilterSheetProps {
  items: readonly Item[];
  matchCount: number;
  filter: ClosetFilter;
  sortOrder: ClosetSortOrder;
  onChangeFilter: (changes: Partial<ClosetFilter>) => void;
  onChangeSortOrder: (order: ClosetSortOrder) => void;
  onClose: () => void;
}

export function ClosetFilterSheet({
  items,
  matchCount,
  filter,
  sortOrder,
  onChangeFilter,
  onChangeSortOrder,
  onClose,
}: ClosetFilterSheetProps): ReactElement {
  const familyCounts = countOccurrences(
    items.filter((item) => hasStatus(item, filter.status)).flatMap(getColorFamilies),
  );
  const footer = (
    <>
      <Button label={`Show ${formatCount(matchCount, 'item')}`} onPress={onClose} />
      <TextLink label="Clear filters" onPress={() => onChangeFilter(EMPTY_FILTER)} />
    </>
  );

  return (
    <Sheet title="Filter and sort" footer={footer} onClose={onClose}>
      <SegmentedControl options={SORT_OPTIONS} selectedValue={sortOrder} onChange={onChangeSortOrder} />
      <SectionHeader title="Show only" />
      <ChipGroup>
        <Chip
          role="checkbox"
          label="Favourites"
          icon={Heart}
          isSelected={filter.favoritesOnly}
          onPress={() => onChangeFilter({ favoritesOnly: !filter.favoritesOnly })}
        />
        {(Object.entries(STATUS_LABELS) as [ClosetStatus, string][]).map(([status, label]) => (
          <Chip
            key={status}
            role="checkbox"
            label={label}
            count={items.filter((item) => hasStatus(item, status)).length}
            isSelected={filter.status === status}
            onPress={() => onChangeFilter({ status: filter.status === status ? 'active' : status })}
          />
        ))}
      </ChipGroup>
      {familyCounts.length > 0 && <SectionHeader title="Colour" />}
      <ChipGroup>
        {familyCounts.map(([family, count]) => (
          <Chip
            key={family}
            role="checkbox"
            label={getColorFamily(family).label}
            swatchHex={getColorFamily(family).hex}
            count={count}
            isSelected={filter.colorFamilies.includes(family)}
            onPress={() => onChangeFilter({ colorFamilies: toggleValue(filter.colorFamilies, family) })}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
