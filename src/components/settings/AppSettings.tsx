import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';

import { combineDateAndTime, formatClockTime } from '../../domain/dates';
import { useApp, useData, useIsPremium, useSession } from '../../hooks/useApp';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { usePaywall } from '../../hooks/usePaywall';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { FieldRow } from '../common/FieldRow';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';

function NotificationsRow(): ReactElement {
  const { locale } = useApp().services;
  const navigation = useNavigation();
  const today = useSession((session) => session.today);
  const { notifyTime, dailyOutfitAlerts, outerwearAlerts } = useData((data) => data.settings);
  const { permission } = useNotificationPermission();

  const isEnabled = dailyOutfitAlerts || outerwearAlerts;
  const lacksPermission = isEnabled && permission !== null && permission !== 'granted';
  const isActive = isEnabled && !lacksPermission;
  return (
    <FieldRow
      label="Notifications"
      icon={isActive ? Bell : BellOff}
      description={lacksPermission ? 'Not allowed on this phone' : undefined}
      value={
        isActive ? formatClockTime(combineDateAndTime(today, notifyTime), locale.uses24HourClock) : 'Off'
      }
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}

function DarkModeRow(): ReactElement {
  const isPremium = useIsPremium();
  const isDarkModeSet = useData((data) => data.settings.darkMode);
  const openPaywall = usePaywall();
  const saveSettings = useSaveSettings();
  const saveDarkMode = (darkMode: boolean): Promise<boolean> => saveSettings({ darkMode });

  return (
    <SwitchRow
      label="Dark mode"
      icon={Moon}
      description={isPremium ? undefined : 'Part of Premium'}
      isOn={isPremium && isDarkModeSet}
      onChange={isPremium ? saveDarkMode : () => openPaywall('darkMode', () => saveDarkMode(true))}
    />
  );
}

export function AppSettings(): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="App" />
      <NotificationsRow />
      <FieldRow
        label="Home screen widget"
        icon={LayoutGrid}
        onPress={() => navigation.navigate('WidgetGuide')}
      />
      <DarkModeRow />
    </>
  );
}
