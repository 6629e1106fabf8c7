import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTypeSuggestions } from '../../domain/itemEdits';
import { capitalizeFirst } from '../../domain/text';
import type { ItemFormState } from '../../hooks/useItemForm';
import { SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Sheet } from '../common/Sheet';
import { TypePicker } from './TypePicker';

export function TypeField({ form }: { form: ItemFormState }): ReactElement {
  const { storedItem, editedItem, editFields } = form;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const suggestions = getTypeSuggestions(storedItem, editedItem);

  function selectType(type: string): void {
    setIsPickerOpen(false);
    if (type !== editedItem.type) editFields({ type });
  }

  return (
    <>
      <View style={styles.row}>
        {suggestions.length > 0 && (
          <View style={styles.suggestions}>
            <ChipRow>
              {suggestions.map((type) => (
                <Chip
                  key={type}
                  label={capitalizeFirst(type)}
                  isSelected={type === editedItem.type}
                  onPress={() => selectType(type)}
                />
              ))}
            </ChipRow>
          </View>
        )}
        <Chip
          role="button"
          label={suggestions.length > 0 ? 'More…' : 'Choose a type…'}
          accessibilityLabel={suggestions.length > 0 ? 'More types' : 'Choose a type'}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <Sheet title="Type" isFullHeight onClose={() => setIsPickerOpen(false)}>
          <TypePicker item={editedItem} onSelect={selectType} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  // The suggestions scroll to the left screen edge and are clipped before the last chip, which stays in view.
  suggestions: { flexShrink: 1, marginLeft: -SCREEN_MARGIN, paddingLeft: SCREEN_MARGIN, overflow: 'hidden' },
});
