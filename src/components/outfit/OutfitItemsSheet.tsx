import { useMemo, useState, type ReactElement } from 'react';

import { toggleValue } from '../../domain/closetFilter';
import { compareNewestFirst } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useData } from '../../hooks/useApp';
import type { Item } from '../../types/item';
import { MAX_OUTFIT_SIZE } from '../../types/outfit';
import { ItemPickerSheet } from '../closet/ItemPickerSheet';
import { Button } from '../common/Button';

interface OutfitItemsSheetProps {
  title: string;
  initialItemIds: string[];
  onDone: (itemIds: string[]) => void;
  onClose: () => void;
}

/** Chooses up to six items from the closet. */
export function OutfitItemsSheet({
  title,
  initialItemIds,
  onDone,
  onClose,
}: OutfitItemsSheetProps): ReactElement {
  const allItems = useData((data) => data.items);
  const [selectedIds, setSelectedIds] = useState(() => initialItemIds.filter((id) => allItems.has(id)));
  const items = useMemo(
    () =>
      [...allItems.values()]
        .filter((item) => !item.isArchived || initialItemIds.includes(item.id))
        .sort(compareNewestFirst),
    [allItems, initialItemIds],
  );
  const isFull = selectedIds.length >= MAX_OUTFIT_SIZE;

  const toggleItem = ({ id }: Item): void => {
    if (!isFull || selectedIds.includes(id)) setSelectedIds(toggleValue(selectedIds, id));
  };

  return (
    <ItemPickerSheet
      title={title}
      message={
        isFull
          ? `That's ${MAX_OUTFIT_SIZE}, the most an outfit holds.`
          : `Choose up to ${MAX_OUTFIT_SIZE} items.`
      }
      items={items}
      selectedIds={selectedIds}
      footer={
        <Button
          label="Done"
          detail={formatCount(selectedIds.length, 'item')}
          isDisabled={selectedIds.length === 0}
          onPress={() => onDone(selectedIds)}
        />
      }
      onPick={toggleItem}
      onClose={onClose}
    />
  );
}
