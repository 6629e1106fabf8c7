import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatClockTime, formatHour } from '../../domain/dates';
import { CONDITION_LABELS, formatTemperature, type WeatherOutlook } from '../../domain/weather';
import { useApp, useData } from '../../hooks/useApp';
import { SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import type { HourlyForecast } from '../../types/weather';
import { AppText } from '../common/AppText';
import { WeatherSymbol } from './WeatherSymbol';

/** Lower probabilities would clutter the strip without changing what anyone wears. */
const MIN_VISIBLE_PRECIP_PROB = 30;
const COLUMN_WIDTH = 50;

function HourColumn({ hour, isCurrent }: { hour: HourlyForecast; isCurrent: boolean }): ReactElement {
  const { uses24HourClock } = useApp().services.locale;
  const unit = useData((data) => data.settings.unit);
  const minWidth = COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, 1.6);
  const temperature = formatTemperature(hour.tempC, unit);
  const probability = hour.precipProb >= MIN_VISIBLE_PRECIP_PROB ? `${Math.round(hour.precipProb)}%` : null;
  const accessibilityLabel = [
    isCurrent ? 'Now' : formatClockTime(hour.time, uses24HourClock),
    CONDITION_LABELS[hour.icon],
    temperature,
    probability && `${probability} chance of ${hour.icon === 'snow' ? 'snow' : 'rain'}`,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View accessible role="listitem" aria-label={accessibilityLabel} style={[styles.column, { minWidth }]}>
      <AppText
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? 'textPrimary' : 'textSecondary'}
      >
        {isCurrent ? 'Now' : formatHour(hour.time, uses24HourClock)}
      </AppText>
      <WeatherSymbol icon={hour.icon} />
      <AppText variant="bodyStrong">{temperature}</AppText>
      {probability && (
        <AppText variant="caption" color="precipitation" style={styles.probability}>
          {probability}
        </AppText>
      )}
    </View>
  );
}

/** The next 12 hours. The first column repeats the current readings, so that it agrees with the header. */
export function HourlyStrip({ outlook }: { outlook: WeatherOutlook }): ReactElement {
  const { hours, tempC, icon } = outlook;
  return (
    <ScrollView
      horizontal
      role="list"
      aria-label="Hourly forecast"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {hours.map((hour, index) => (
        <HourColumn
          key={hour.time}
          hour={index === 0 ? { ...hour, tempC, icon } : hour}
          isCurrent={index === 0}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { paddingHorizontal: SPACING.sm },
  column: { alignItems: 'center', gap: 1, paddingHorizontal: SPACING.xs },
  probability: { marginTop: -3 },
});
