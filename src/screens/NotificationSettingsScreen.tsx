import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Shirt from 'lucide-react-native/icons/shirt';
import Umbrella from 'lucide-react-native/icons/umbrella';
import { useState, type ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { FieldRow } from '../components/common/FieldRow';
import { StackHeader } from '../components/common/Headers';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { SwitchRow } from '../components/common/SwitchRow';
import { NextNotificationCard } from '../components/notification/NextNotificationCard';
import { NotifyTimeSheet } from '../components/notification/NotifyTimeSheet';
import { combineDateAndTime, formatClockTime } from '../domain/dates';
import { formatTemperature, OUTERWEAR_FEELS_LIKE_C } from '../domain/weather';
import { useApp, useData, useSession } from '../hooks/useApp';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useSaveSettings } from '../hooks/useSaveSettings';
import { SPACING } from '../styles/metrics';

export function NotificationSettingsScreen(): ReactElement {
  const app = useApp();
  const saveSettings = useSaveSettings();
  const settings = useData((data) => data.settings);
  const today = useSession((session) => session.today);
  const { permission, requestPermission } = useNotificationPermission();
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);

  const isBlocked = permission === 'blocked';
  const needsPermission = permission !== null && permission !== 'granted';
  const notifyTime = combineDateAndTime(today, settings.notifyTime);
  const coldTemperature = formatTemperature(OUTERWEAR_FEELS_LIKE_C, settings.unit);

  const permissionButton = isBlocked ? (
    <Button label="Open settings" onPress={() => void Linking.openSettings()} />
  ) : (
    <Button label="Allow notifications" onPress={requestPermission} />
  );

  return (
    <Screen
      isScrollable
      header={<StackHeader title="Notifications" />}
      footer={needsPermission && permissionButton}
    >
      {needsPermission && (
        <Banner
          icon={BellOff}
          title="Notifications are off."
          message={
            isBlocked
              ? "Turn them on for Togs in your phone's settings."
              : 'Allow them to get your outfit each morning.'
          }
        />
      )}
      <SwitchRow
        icon={Shirt}
        label="Daily outfit"
        description="What to wear, with the day's weather"
        isOn={settings.dailyOutfitAlerts}
        onChange={(dailyOutfitAlerts) => saveSettings({ dailyOutfitAlerts })}
      />
      <SwitchRow
        icon={Umbrella}
        label="Outerwear alert"
        description={`When it feels below ${coldTemperature} or rain is likely`}
        isOn={settings.outerwearAlerts}
        onChange={(outerwearAlerts) => saveSettings({ outerwearAlerts })}
      />
      <FieldRow
        icon={Clock}
        label="Time"
        value={formatClockTime(notifyTime, app.services.locale.uses24HourClock)}
        onPress={() => setIsTimeSheetOpen(true)}
      />
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        The outfit and the alert arrive together, so you get one notification a day at most.
      </AppText>

      <SectionHeader title={needsPermission ? 'What you would get' : 'Up next'} />
      <NextNotificationCard />
      {isTimeSheetOpen && <NotifyTimeSheet onClose={() => setIsTimeSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { marginTop: SPACING.md } });
