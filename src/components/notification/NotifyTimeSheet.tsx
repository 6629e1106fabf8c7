import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { combineDateAndTime, formatClockTime } from '../../domain/dates';
import { useApp, useData, useSession } from '../../hooks/useApp';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { SPACING } from '../../styles/metrics';
import { ColorSchemeContext } from '../../styles/theme';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';

export function NotifyTimeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { TimePicker } = useApp().services;
  const colorScheme = useContext(ColorSchemeContext);
  const saveSettings = useSaveSettings();
  const today = useSession((session) => session.today);
  const notifyTime = useData((data) => data.settings.notifyTime);
  const [time, setTime] = useState(() => combineDateAndTime(today, notifyTime));

  const saveTime = async (): Promise<void> => {
    if (await saveSettings({ notifyTime: formatClockTime(time, true) })) onClose();
  };

  return (
    <Sheet title="Notification time" onClose={onClose} footer={<Button label="Save" onPress={saveTime} />}>
      <View style={styles.picker}>
        <TimePicker time={time} onChangeTime={setTime} colorScheme={colorScheme} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center', paddingVertical: SPACING.sm } });
