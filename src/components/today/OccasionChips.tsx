import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { View, type ScrollView } from 'react-native';

import { OCCASION_LABELS } from '../../data/labels';
import { useSuggestionRequest } from '../../hooks/useSuggestionRequest';
import { selectOccasion } from '../../stores/suggestionActions';
import { OCCASIONS, type Occasion } from '../../types/outfit';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';

export function OccasionChips({ selectedOccasion }: { selectedOccasion: Occasion }): ReactElement {
  const requestSuggestion = useSuggestionRequest();
  const rowRef = useRef<ScrollView>(null);

  // The row is slightly wider than a phone, so one of its two ends always shows the selected chip.
  const scrollToSelectedChip = useCallback(() => {
    if (OCCASIONS.indexOf(selectedOccasion) > OCCASIONS.length / 2)
      rowRef.current?.scrollToEnd({ animated: false });
    else rowRef.current?.scrollTo({ x: 0, animated: false });
  }, [selectedOccasion]);
  useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

  return (
    <View onLayout={scrollToSelectedChip}>
      <ChipRow ref={rowRef}>
        {OCCASIONS.map((occasion) => (
          <Chip
            key={occasion}
            label={OCCASION_LABELS[occasion]}
            isSelected={occasion === selectedOccasion}
            onPress={() => requestSuggestion((app) => selectOccasion(app, occasion))}
          />
        ))}
      </ChipRow>
    </View>
  );
}
