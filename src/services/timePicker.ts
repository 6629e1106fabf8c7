export interface TimePickerProps {
  /** Only the hour and minute matter. */
  time: Date;
  onChangeTime(time: Date): void;
  colorScheme: 'light' | 'dark';
}
