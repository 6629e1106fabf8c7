import type { ReactElement } from 'react';

import { OCCASION_LABELS } from '../../data/labels';
import { useSuggestionRequest } from '../../hooks/useSuggestionRequest';
import { selectOccasion } from '../../stores/suggestionActions';
import { OCCASIONS, type Occasion } from '../../types/outfit';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

export function OccasionChips({ selectedOccasion }: { selectedOccasion: Occasion }): ReactElement {
  const requestSuggestion = useSuggestionRequest();
  return (
    <ChipRow>
      {OCCASIONS.map((occasion) => (
        <Chip
          key={occasion}
          label={OCCASION_LABELS[occasion]}
          isSelected={occasion === selectedOccasion}
          onPress={() => requestSuggestion((app) => selectOccasion(app, occasion))}
        />
      ))}
    </ChipRow>
  );
}
