import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { useApp, useSession } from '../../hooks/useApp';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useWeatherState } from '../../hooks/useWeather';
import { refreshWeather, switchToDeviceLocation } from '../../stores/weatherActions';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { TextLink } from '../common/TextLink';

const SEASON_ONLY_MESSAGE = 'Outfits go by the season for now.';

/** Shown while there is neither a position nor a manual city. */
export function CityPrompt({ hasForecast }: { hasForecast: boolean }): ReactElement {
  const app = useApp();
  const navigation = useNavigation();
  const runSave = useSaveAction();
  const permission = useWeatherState((state) => state.locationPermission);
  const cause = permission === 'granted' ? "Togs can't find your location." : 'Location is off.';
  return (
    <Card style={styles.prompt}>
      <View style={styles.titleRow}>
        <Icon icon={MapPinOff} />
        <AppText role="heading" variant="heading" style={styles.title}>
          Which city are you in?
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary">
        {`${cause} ${hasForecast ? "The forecast won't update." : SEASON_ONLY_MESSAGE}`}
      </AppText>
      <View style={styles.actions}>
        <Button
          label="Choose a city"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('CitySearch')}
        />
        {permission === 'blocked' ? (
          <TextLink label="Open settings" onPress={() => void Linking.openSettings()} />
        ) : (
          <TextLink label="Use my location" onPress={() => void runSave(switchToDeviceLocation(app))} />
        )}
      </View>
    </Card>
  );
}

/**
 * Shown when a refresh failed and no cached forecast covers the current time and city.
 * `previousCityName` is set when the forecast on screen is still that of the previous city.
 */
export function NoForecastBanner({ previousCityName }: { previousCityName?: string }): ReactElement {
  const app = useApp();
  const isOnline = useSession((session) => session.isOnline);
  const isRefreshing = useWeatherState((state) => state.isRefreshing);
  const message = previousCityName
    ? `This is still the forecast for ${previousCityName}.`
    : SEASON_ONLY_MESSAGE;
  if (!isOnline) {
    return <Banner icon={WifiOff} tone="neutral" title="You're offline." message={message} />;
  }
  return (
    <Banner
      icon={CloudOff}
      tone="neutral"
      title="Couldn't get the weather."
      message={message}
      action={{ label: isRefreshing ? 'Retrying…' : 'Retry', onPress: () => void refreshWeather(app) }}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.xs, paddingVertical: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, marginTop: SPACING.xs },
});
