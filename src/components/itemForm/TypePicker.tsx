import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CATEGORY_PLURAL_LABELS } from '../../data/labels';
import { findGarmentType, GARMENT_TYPES } from '../../domain/garments';
import { normalizeTypeName } from '../../domain/itemEdits';
import { capitalizeFirst, normalizeSearchText } from '../../domain/text';
import { SPACING } from '../../styles/metrics';
import { CATEGORIES, MAX_TYPE_LENGTH, type Item } from '../../types/item';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipRow';
import { SectionHeader } from '../common/SectionHeader';
import { TextField } from '../common/TextField';

interface TypePickerProps {
  item: Pick<Item, 'category' | 'type'>;
  onSelect: (type: string) => void;
}

/** The catalog by category, the item's own first, under a field that searches it or names another type. */
export function TypePicker({ item, onSelect }: TypePickerProps): ReactElement {
  const [text, setText] = useState('');
  const typedName = normalizeTypeName(text);
  const matches = GARMENT_TYPES.filter(({ name }) => name.includes(normalizeSearchText(typedName)));
  const sections = [...CATEGORIES]
    .sort((first, second) => Number(second === item.category) - Number(first === item.category))
    .map((category) => ({ category, types: matches.filter((type) => type.category === category) }))
    .filter(({ types }) => types.length > 0);

  return (
    <>
      <TextField
        label="Search, or type your own"
        placeholder="Kimono, clogs, tie…"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => typedName && onSelect(typedName)}
        maxLength={MAX_TYPE_LENGTH}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <ScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
        {typedName !== '' && !findGarmentType(typedName) && (
          <View style={styles.customType}>
            <Chip
              role="button"
              isSelected
              icon={Plus}
              label={`Use “${typedName}”`}
              onPress={() => onSelect(typedName)}
            />
          </View>
        )}
        {sections.map(({ category, types }) => (
          <View key={category}>
            <SectionHeader title={CATEGORY_PLURAL_LABELS[category]} />
            <ChipGroup>
              {types.map(({ name }) => (
                <Chip
                  key={name}
                  label={capitalizeFirst(name)}
                  isSelected={name === item.type}
                  onPress={() => onSelect(name)}
                />
              ))}
            </ChipGroup>
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ customType: { flexDirection: 'row', marginTop: SPACING.md } });
