import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClockTime, formatShortDate, toLocalDate } from '../../domain/dates';
import { isSnapshotExpired } from '../../domain/weatherRefresh';
import { useApp, useSession } from '../../hooks/useApp';
import { useWeatherState } from '../../hooks/useWeather';
import { SPACING } from '../../styles/metrics';
import type { WeatherSnapshot } from '../../types/weather';
import { AppText } from '../common/AppText';

/** The credit that the data's licence requires and, when the snapshot may be stale, its fetch time. */
export function ForecastCaption({ snapshot }: { snapshot: WeatherSnapshot }): ReactElement {
  const { uses24HourClock } = useApp().services.locale;
  const today = useSession((session) => session.today);
  const isOnline = useSession((session) => session.isOnline);
  const isExpired = useSession((session) => isSnapshotExpired(snapshot, session.now));
  const hasFailed = useWeatherState((state) => state.outcome === 'failed');

  const fetchDate = toLocalDate(snapshot.fetchedAt);
  const datePrefix = fetchDate === today ? '' : `${formatShortDate(fetchDate)}, `;
  const fetchTime = `Updated ${datePrefix}${formatClockTime(snapshot.fetchedAt, uses24HourClock)}`;
  return (
    <View style={styles.row}>
      {(!isOnline || hasFailed || isExpired) && (
        <AppText variant="captionStrong" style={styles.text}>
          {isOnline ? fetchTime : `Offline · ${fetchTime}`}
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" style={[styles.text, styles.credit]}>
        Open-Meteo · CC BY 4.0
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  text: { fontSize: 11, lineHeight: 14 },
  credit: { marginLeft: 'auto' },
});
