import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toggleValue } from '../../domain/closetFilter';
import { getTagSuggestions } from '../../domain/tags';
import type { ItemFormState } from '../../hooks/useItemForm';
import { SPACING } from '../../styles/metrics';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipRow';
import { TextField } from '../common/TextField';

export function TagField({ form }: { form: ItemFormState }): ReactElement {
  const { editedItem, texts, errors, closetTags, editFields, setText, commitTagText } = form;
  const { tags } = editedItem;
  const toggleTag = (tag: string): void => editFields({ tags: toggleValue(tags, tag) });

  function addSuggestion(tag: string): void {
    toggleTag(tag);
    setText('tag', '');
  }

  return (
    <View style={styles.field}>
      <TextField
        label="Tags"
        placeholder="Holiday, linen, office"
        value={texts.tag}
        error={errors.tag}
        onChangeText={(text) => setText('tag', text)}
        onSubmitEditing={commitTagText}
        submitBehavior={texts.tag ? 'submit' : 'blurAndSubmit'}
        autoCapitalize="none"
        returnKeyType="done"
      />
      <ChipGroup>
        {tags.map((tag) => (
          <Chip key={tag} role="checkbox" isSelected icon={X} label={tag} onPress={() => toggleTag(tag)} />
        ))}
        {getTagSuggestions(tags, texts.tag, closetTags).map((tag) => (
          <Chip key={tag} role="checkbox" icon={Plus} label={tag} onPress={() => addSuggestion(tag)} />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
