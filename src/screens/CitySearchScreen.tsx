import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '../components/common/AppText';
import { Banner } from '../components/common/Banner';
import { EmptyState } from '../components/common/EmptyState';
import { FieldRow } from '../components/common/FieldRow';
import { StackHeader } from '../components/common/Headers';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { useToast } from '../components/common/ToastProvider';
import { loadCityTable } from '../data/cityTable';
import { searchCities, type City } from '../domain/cities';
import { useApp, useData } from '../hooks/useApp';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useSaveAction } from '../hooks/useSaveAction';
import { useSaveSettings } from '../hooks/useSaveSettings';
import { useWeatherState } from '../hooks/useWeather';
import { switchToDeviceLocation } from '../stores/weatherActions';
import { SPACING } from '../styles/metrics';

function DeviceLocationOption({ onSelected }: { onSelected: () => void }): ReactElement {
  const app = useApp();
  const showToast = useToast();
  const runSave = useSaveAction();
  const manualCity = useData((data) => data.settings.manualCity);
  const permission = useWeatherState((state) => state.locationPermission);

  const selectDeviceLocation = async (): Promise<void> => {
    if ((await switchToDeviceLocation(app)) === 'granted') onSelected();
    else showToast('Location is off for Togs. Type your city instead.');
  };

  if (permission === 'blocked') {
    return (
      <Banner
        icon={MapPinOff}
        tone="neutral"
        message="Location is off for Togs."
        action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
      />
    );
  }
  return (
    <FieldRow
      icon={LocateFixed}
      label="Use my location"
      description={manualCity ? `Instead of ${manualCity.name}` : 'The forecast follows you'}
      onPress={() => void runSave(selectDeviceLocation())}
    />
  );
}

export function CitySearchScreen(): ReactElement {
  const saveSettings = useSaveSettings();
  const closeScreen = useCloseScreen();
  const [query, setQuery] = useState('');
  const cities = useMemo(() => searchCities(loadCityTable(), query), [query]);
  const hasQuery = query.trim() !== '';

  const selectCity = async ({ name, lat, lon }: City): Promise<void> => {
    if (await saveSettings({ manualCity: { name, lat, lon } })) closeScreen();
  };

  return (
    <Screen header={<StackHeader title="Your city" isModal />}>
      <SearchField placeholder="Search for a city" value={query} onChangeText={setQuery} autoFocus />
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.results}
      >
        {!hasQuery && <DeviceLocationOption onSelected={closeScreen} />}
        {cities.map((city) => (
          <FieldRow
            key={city.id}
            label={city.name}
            description={city.region}
            onPress={() => void selectCity(city)}
          />
        ))}
        {cities.length === 0 && (
          <View>
            {hasQuery ? (
              <EmptyState
                icon={SearchX}
                title="No city found"
                message="Try its local spelling, or the nearest town of 15,000 people or more."
              />
            ) : (
              <EmptyState
                icon={MapPinned}
                title="Find your forecast"
                message="Type a city, and add its region or country if the name is common."
              />
            )}
          </View>
        )}
        <AppText variant="caption" color="textSecondary" isCentered style={styles.credit}>
          Cities from GeoNames · CC BY 4.0
        </AppText>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 1, paddingTop: SPACING.sm },
  credit: { marginTop: 'auto', paddingVertical: SPACING.lg },
});
