import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * For a screen that shows one record: goes back once the record is deleted,
 * and keeps returning its last value so that the screen stays drawn while it slides away.
 */
export function useRetainedRecord<Value>(record: Value | undefined): Value | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [lastRecord, setLastRecord] = useState(record);
  if (record !== undefined && record !== lastRecord) setLastRecord(record);

  const isDeleted = record === undefined;
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);
  return record ?? lastRecord;
}
