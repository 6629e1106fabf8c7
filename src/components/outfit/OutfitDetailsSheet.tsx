import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OCCASION_LABELS } from '../../data/labels';
import type { OutfitDetails } from '../../stores/outfitActions';
import { SPACING } from '../../styles/metrics';
import { MAX_OUTFIT_NAME_LENGTH, OCCASIONS } from '../../types/outfit';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipRow';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface OutfitDetailsFormProps {
  initialDetails: OutfitDetails;
  onSave: (details: OutfitDetails) => void;
}

function OutfitDetailsForm({ initialDetails, onSave }: OutfitDetailsFormProps): ReactElement {
  const [name, setName] = useState(initialDetails.name);
  const [occasion, setOccasion] = useState(initialDetails.occasion);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const trimmedName = name.trim();

  const submitDetails = (): void => {
    setHasSubmitted(true);
    if (trimmedName) onSave({ name: trimmedName, occasion });
  };

  return (
    <View style={styles.form}>
      <TextField
        label="Name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitDetails}
        maxLength={MAX_OUTFIT_NAME_LENGTH}
        selectTextOnFocus
        returnKeyType="done"
        error={hasSubmitted && !trimmedName ? 'Give the outfit a name.' : null}
      />
      <ChipGroup>
        {OCCASIONS.map((option) => (
          <Chip
            key={option}
            label={OCCASION_LABELS[option]}
            isSelected={option === occasion}
            onPress={() => setOccasion(option)}
          />
        ))}
      </ChipGroup>
      <Button label="Save" onPress={submitDetails} />
    </View>
  );
}

export function OutfitDetailsSheet({
  title,
  onClose,
  ...formProps
}: OutfitDetailsFormProps & { title: string; onClose: () => void }): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <OutfitDetailsForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ form: { gap: SPACING.md } });
