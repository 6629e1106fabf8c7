import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FORMALITY_LABELS, SEASON_LABELS, WARMTH_LABELS } from '../../data/labels';
import { toggleValue } from '../../domain/closetFilter';
import { suitsSports } from '../../domain/garments';
import { MAX_BRAND_LENGTH, MAX_NOTES_LENGTH } from '../../domain/itemEdits';
import { useApp } from '../../hooks/useApp';
import type { ItemFormState } from '../../hooks/useItemForm';
import type { PickedPhoto } from '../../services/photoService';
import { SPACING } from '../../styles/metrics';
import { SEASONS, type Season } from '../../types/item';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipRow';
import { LevelRow } from '../common/LevelRow';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { AnalysisBanner } from './AnalysisBanner';
import { CategoryField } from './CategoryField';
import { ColorField } from './ColorField';
import { PhotoEditor } from './PhotoEditor';
import { TagField } from './TagField';
import { TypeField } from './TypeField';

interface ItemFormProps {
  form: ItemFormState;
  onReplacePhoto: (photo: PickedPhoto) => void;
}

/** Every editable field of an item. The parent scrolls it and supplies the save button. */
export function ItemForm({ form, onReplacePhoto }: ItemFormProps): ReactElement {
  const { currencyCode } = useApp().services.locale;
  const { editedItem, texts, errors, editFields, setText } = form;

  function toggleSeason(season: Season): void {
    const selectedSeasons = toggleValue(editedItem.seasons, season);
    editFields({ seasons: SEASONS.filter((other) => selectedSeasons.includes(other)) });
  }

  return (
    <View>
      <PhotoEditor form={form} onReplace={onReplacePhoto} />
      {!form.photoEdits.replacement && <AnalysisBanner item={form.storedItem} />}
      <TypeField form={form} />
      <CategoryField category={editedItem.category} onChange={(category) => editFields({ category })} />
      <ColorField colors={editedItem.colors} onChange={(colors) => editFields({ colors })} />
      <LevelRow
        label="Warmth"
        level={editedItem.warmth}
        levelLabels={WARMTH_LABELS}
        onChange={(warmth) => editFields({ warmth })}
      />
      <LevelRow
        label="Formality"
        level={editedItem.formality}
        levelLabels={FORMALITY_LABELS}
        onChange={(formality) => editFields({ formality })}
      />
      <View style={styles.seasons}>
        <ChipGroup>
          {SEASONS.map((season) => (
            <Chip
              key={season}
              role="checkbox"
              label={SEASON_LABELS[season]}
              isSelected={editedItem.seasons.includes(season)}
              onPress={() => toggleSeason(season)}
            />
          ))}
        </ChipGroup>
      </View>
      <SwitchRow
        label="Good for sports"
        isOn={suitsSports(editedItem)}
        onChange={(sportsOverride) => editFields({ sportsOverride })}
      />

      <SectionHeader title="Optional details" />
      <View style={styles.details}>
        <TextField
          label={currencyCode ? `Price (${currencyCode})` : 'Price'}
          placeholder="What you paid"
          value={texts.price}
          error={errors.price}
          onChangeText={(text) => setText('price', text)}
          onBlur={form.validatePrice}
          inputMode="decimal"
        />
        <TextField
          label="Brand"
          placeholder="Who makes it"
          value={texts.brand}
          onChangeText={(text) => setText('brand', text)}
          maxLength={MAX_BRAND_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TagField form={form} />
        <TextField
          label="Notes"
          placeholder="Size, fit, how to wash it"
          value={texts.notes}
          onChangeText={(text) => setText('notes', text)}
          maxLength={MAX_NOTES_LENGTH}
          error={
            texts.notes.length >= MAX_NOTES_LENGTH ? `Notes end at ${MAX_NOTES_LENGTH} characters.` : null
          }
          multiline
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  seasons: { paddingTop: SPACING.sm },
  details: { gap: SPACING.md },
});
