import type { ReactElement } from 'react';
import DatePicker from 'react-native-date-picker';

import type { TimePickerProps } from './timePicker';

/** Only an entry point may import this: the library throws on import where its native view is missing. */
export function PhoneTimePicker({ time, onChangeTime, colorScheme }: TimePickerProps): ReactElement {
  return <DatePicker mode="time" date={time} onDateChange={onChangeTime} theme={colorScheme} />;
}
