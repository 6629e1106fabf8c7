import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Shirt from 'lucide-react-native/icons/shirt';
import Thermometer from 'lucide-react-native/icons/thermometer';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OCCASION_LABELS } from '../../data/labels';
import { useData } from '../../hooks/useApp';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import { useWeatherState } from '../../hooks/useWeather';
import { OCCASIONS } from '../../types/outfit';
import type { TemperatureUnit, WarmthOffset } from '../../types/settings';
import { FieldRow } from '../common/FieldRow';
import { SectionHeader } from '../common/SectionHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { ChoiceRow, type Choice } from './ChoiceRow';

const UNIT_CHOICES: Choice<TemperatureUnit>[] = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
];

const OCCASION_CHOICES = OCCASIONS.map((occasion) => ({ value: occasion, label: OCCASION_LABELS[occasion] }));

const WARMTH_CHOICES: Choice<WarmthOffset>[] = [
  { value: 1, label: 'I run cold', description: 'Outfits are one step warmer' },
  { value: 0, label: 'Just right', description: 'Outfits follow the forecast' },
  { value: -1, label: 'I run warm', description: 'Outfits are one step lighter' },
];

export function SuggestionSettings(): ReactElement {
  const navigation = useNavigation();
  const saveSettings = useSaveSettings();
  const settings = useData((data) => data.settings);
  const canUseLocation = useWeatherState((weather) => weather.locationPermission === 'granted');

  return (
    <>
      <SectionHeader title="Weather and outfits" />
      <FieldRow label="Temperature" icon={Thermometer}>
        <View style={styles.unitControl}>
          <SegmentedControl
            options={UNIT_CHOICES}
            selectedValue={settings.unit}
            onChange={(unit) => saveSettings({ unit })}
          />
        </View>
      </FieldRow>
      <FieldRow
        label="City"
        icon={MapPin}
        value={settings.manualCity?.name ?? (canUseLocation ? 'Current location' : 'Not set')}
        onPress={() => navigation.navigate('CitySearch')}
      />
      <ChoiceRow
        label="Default occasion"
        icon={Shirt}
        explanation="Each day's first outfit is chosen for this occasion."
        choices={OCCASION_CHOICES}
        selectedValue={settings.defaultOccasion}
        onChange={(defaultOccasion) => saveSettings({ defaultOccasion })}
      />
      <ChoiceRow
        label="Personal fit"
        icon={UserRound}
        explanation="Do you feel the cold more than others, or less?"
        choices={WARMTH_CHOICES}
        selectedValue={settings.warmthOffset}
        onChange={(warmthOffset) => saveSettings({ warmthOffset })}
      />
    </>
  );
}

const styles = StyleSheet.create({ unitControl: { width: 112 } });
