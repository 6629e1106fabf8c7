import dayjs from 'dayjs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { IconButton } from '../../src/components/common/IconButton';
import type { TimePickerProps } from '../../src/services/timePicker';
import { SPACING } from '../../src/styles/metrics';

/** Steppers in place of the native wheel, which exists only on a phone. */
export function FakeTimePicker({ time, onChangeTime }: TimePickerProps): ReactElement {
  const renderStepper = (unit: 'hour' | 'minute', step: number, format: string): ReactElement => {
    const addToTime = (amount: number): void => onChangeTime(dayjs(time).add(amount, unit).toDate());
    return (
      <View style={styles.stepper}>
        <IconButton icon={ChevronUp} label={`Later ${unit}`} onPress={() => addToTime(step)} />
        <AppText variant="temperature">{dayjs(time).format(format)}</AppText>
        <IconButton icon={ChevronDown} label={`Earlier ${unit}`} onPress={() => addToTime(-step)} />
      </View>
    );
  };
  return (
    <View style={styles.picker}>
      {renderStepper('hour', 1, 'HH')}
      <AppText variant="temperature">:</AppText>
      {renderStepper('minute', 5, 'mm')}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stepper: { minWidth: 72, alignItems: 'center', gap: SPACING.sm },
});
