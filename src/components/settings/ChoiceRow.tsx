import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { FieldRow } from '../common/FieldRow';
import { Icon } from '../common/Icon';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceRowProps<Value> {
  label: string;
  icon: LucideIcon;
  /** Shown above the choices. */
  explanation: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected choice and opens a sheet with all of them. */
export function ChoiceRow<Value>({
  label,
  icon,
  explanation,
  choices,
  selectedValue,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = choices.find((choice) => choice.value === selectedValue);

  function selectValue(value: Value): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <FieldRow label={label} icon={icon} value={selectedChoice?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <AppText color="textSecondary">{explanation}</AppText>
          <View role="radiogroup" style={styles.choices}>
            {choices.map((choice) => (
              <Touchable
                key={choice.label}
                role="radio"
                aria-checked={choice === selectedChoice}
                onPress={() => selectValue(choice.value)}
              >
                <FieldRow label={choice.label} description={choice.description}>
                  {choice === selectedChoice && <Icon icon={Check} />}
                </FieldRow>
              </Touchable>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { marginTop: SPACING.sm } });
