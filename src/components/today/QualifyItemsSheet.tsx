import { useState, type ReactElement } from 'react';

import { FORMALITY_LABELS, OCCASION_LABELS } from '../../data/labels';
import { toggleValue } from '../../domain/closetFilter';
import { MIN_FORMALITY } from '../../domain/suggestion/eligibility';
import { formatCount } from '../../domain/text';
import { useSuggestionRequest } from '../../hooks/useSuggestionRequest';
import { qualifyItemsForOccasion } from '../../stores/suggestionActions';
import type { Item } from '../../types/item';
import type { Occasion } from '../../types/outfit';
import { ItemPickerSheet } from '../closet/ItemPickerSheet';
import { Button } from '../common/Button';

interface QualifyItemsSheetProps {
  occasion: Occasion;
  items: readonly Item[];
  onClose: () => void;
}

/** Lets the user choose items that do suit `occasion`, then requests the outfit. */
export function QualifyItemsSheet({ occasion, items, onClose }: QualifyItemsSheetProps): ReactElement {
  const requestSuggestion = useSuggestionRequest();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const effect =
    occasion === 'sports'
      ? "They'll be marked as good for sports."
      : `Their formality goes up to ${FORMALITY_LABELS[MIN_FORMALITY[occasion] - 1]}.`;

  const submitSelection = (): void => {
    onClose();
    requestSuggestion((app) => qualifyItemsForOccasion(app, selectedIds, occasion));
  };

  return (
    <ItemPickerSheet
      title={`${OCCASION_LABELS[occasion]} clothes`}
      message={`Choose what you'd wear. ${effect}`}
      items={items}
      selectedIds={selectedIds}
      onPick={(item) => setSelectedIds((ids) => toggleValue(ids, item.id))}
      onClose={onClose}
      footer={
        <Button
          label={selectedIds.length > 0 ? `Use ${formatCount(selectedIds.length, 'item')}` : 'Choose items'}
          isDisabled={selectedIds.length === 0}
          onPress={submitSelection}
        />
      }
    />
  );
}
