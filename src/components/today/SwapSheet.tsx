import type { ReactElement } from 'react';

import { describeItem } from '../../domain/garments';
import { useApp } from '../../hooks/useApp';
import { useSaveAction } from '../../hooks/useSaveAction';
import { getSwapOptions, swapItem } from '../../stores/suggestionActions';
import type { Item } from '../../types/item';
import { ItemPickerSheet } from '../closet/ItemPickerSheet';

export function SwapSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const app = useApp();
  const runSave = useSaveAction();
  const { suitableItems, otherItems } = getSwapOptions(app, item.id);
  const options = [...suitableItems, ...otherItems];

  const pickReplacement = (replacement: Item): void => {
    onClose();
    void runSave(swapItem(app, item.id, replacement.id));
  };

  return (
    <ItemPickerSheet
      title={`Swap the ${describeItem(item)}`}
      message={options.length > 0 ? "Best for today first. Swapping doesn't use a suggestion." : undefined}
      items={options}
      emptyMessage="Nothing else in your closet can take its place right now."
      onPick={pickReplacement}
      onClose={onClose}
    />
  );
}
