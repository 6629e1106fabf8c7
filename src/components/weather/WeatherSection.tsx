import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isSnapshotForLocation } from '../../domain/weatherRefresh';
import { useData } from '../../hooks/useApp';
import { useWeatherOutlook, useWeatherState } from '../../hooks/useWeather';
import { SPACING } from '../../styles/metrics';
import { Skeleton } from '../common/Skeleton';
import { ForecastCaption } from './ForecastCaption';
import { HourlyStrip } from './HourlyStrip';
import { WeatherHeader } from './WeatherHeader';
import { CityPrompt, NoForecastBanner } from './WeatherNotice';

/** The weather on Today in all its states. A cached snapshot renders without waiting for a refresh. */
export function WeatherSection(): ReactElement {
  const outlook = useWeatherOutlook();
  const snapshot = useData((data) => data.weatherSnapshot);
  const outcome = useWeatherState((state) => state.outcome);
  const manualCity = useData((data) => data.settings.manualCity);
  const isLoading = useWeatherState(({ hasSettled, isRefreshing, locationPermission }) => {
    const canLocate = manualCity !== null || locationPermission === 'granted';
    return !outlook && (!hasSettled || (isRefreshing && canLocate && outcome !== 'failed'));
  });
  const hasCityChangeFailed =
    outcome === 'failed' && manualCity && snapshot && !isSnapshotForLocation(snapshot, manualCity);
  const needsCity = outcome === 'noLocation' && !isLoading;
  return (
    <View style={styles.section}>
      <WeatherHeader outlook={outlook} isLoading={isLoading} />
      {outlook && snapshot && (
        <View style={styles.forecast}>
          <HourlyStrip outlook={outlook} />
          <ForecastCaption snapshot={snapshot} />
        </View>
      )}
      {isLoading && <Skeleton style={styles.stripSkeleton} />}
      {outlook && hasCityChangeFailed && <NoForecastBanner previousCityName={snapshot?.cityName} />}
      {needsCity && <CityPrompt hasForecast={outlook !== null} />}
      {!outlook && !isLoading && !needsCity && <NoForecastBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  forecast: { gap: 2 },
  stripSkeleton: { height: 92 },
});
