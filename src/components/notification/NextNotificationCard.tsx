import { Image } from 'expo-image';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { addDays, formatClockTime, formatShortDate, toLocalDate } from '../../domain/dates';
import { buildNotificationSchedule } from '../../domain/notificationSchedule';
import { useApp, useData, useSession } from '../../hooks/useApp';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { LocalDate } from '../../types/calendar';
import type { Settings } from '../../types/settings';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const APP_ICON = require('../../../assets/icon.png');

function formatDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return 'Today';
  return date === addDays(today, 1) ? 'Tomorrow' : formatShortDate(date);
}

function explainEmptySchedule({ dailyOutfitAlerts, outerwearAlerts }: Settings): string {
  if (dailyOutfitAlerts) return 'Your daily outfit starts once your closet has a top, a bottom and shoes.';
  return outerwearAlerts
    ? 'No cold or wet mornings in the forecast. Togs will tell you when one is coming.'
    : 'Both notifications are off.';
}

/** Shows the next notification of the real schedule, or why there is none. */
export function NextNotificationCard(): ReactElement {
  const styles = useStyles();
  const { locale } = useApp().services;
  const data = useData((state) => state);
  const now = useSession((session) => session.now);
  const [next] = buildNotificationSchedule(data, now, locale);

  if (!next) {
    return (
      <View style={styles.card}>
        <Icon icon={BellOff} color="textSecondary" />
        <AppText color="textSecondary" style={styles.text}>
          {explainEmptySchedule(data.settings)}
        </AppText>
      </View>
    );
  }
  const day = formatDay(toLocalDate(next.time), toLocalDate(now));
  return (
    <View accessible style={styles.card}>
      <Image source={APP_ICON} style={styles.appIcon} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong">{next.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {`${day}, ${formatClockTime(next.time, locale.uses24HourClock)}`}
          </AppText>
        </View>
        <AppText>{next.body}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  appIcon: { width: 40, height: 40, borderRadius: 10 },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
