import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatShortDate } from '../../domain/dates';
import { formatTemperature, type WeatherOutlook } from '../../domain/weather';
import { useData, useSession } from '../../hooks/useApp';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Skeleton } from '../common/Skeleton';
import { Touchable } from '../common/Touchable';
import { WeatherSymbol } from './WeatherSymbol';

function ConditionsSummary({ outlook }: { outlook: WeatherOutlook }): ReactElement {
  const navigation = useNavigation();
  const unit = useData((data) => data.settings.unit);
  const cityName = useData((data) => data.weatherSnapshot?.cityName);
  const today = useSession((session) => session.today);
  const summary = `${outlook.conditions} · feels like ${formatTemperature(outlook.feelsLikeC, unit)}`;
  return (
    <Touchable
      aria-label={`${summary}, ${cityName}. Change city`}
      onPress={() => navigation.navigate('CitySearch')}
      style={styles.summary}
    >
      <View style={styles.line}>
        <WeatherSymbol icon={outlook.icon} size={18} />
        <AppText variant="bodyStrong" style={styles.text}>
          {summary}
        </AppText>
      </View>
      <View style={styles.line}>
        <Icon icon={MapPin} size={14} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {`${cityName} · ${formatShortDate(today)}`}
        </AppText>
      </View>
    </Touchable>
  );
}

function HeaderPlaceholder({ isLoading }: { isLoading: boolean }): ReactElement {
  const today = useSession((session) => session.today);
  if (isLoading) {
    return (
      <>
        <Skeleton style={styles.temperatureSkeleton} />
        <View accessible aria-label="Loading the weather" style={styles.summary}>
          <Skeleton style={[styles.textSkeleton, { width: '70%' }]} />
          <Skeleton style={[styles.textSkeleton, { width: '50%' }]} />
        </View>
      </>
    );
  }
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="title">
        {formatShortDate(today)}
      </AppText>
    </View>
  );
}

interface WeatherHeaderProps {
  outlook: WeatherOutlook | null;
  isLoading: boolean;
}

export function WeatherHeader({ outlook, isLoading }: WeatherHeaderProps): ReactElement {
  const navigation = useNavigation();
  const unit = useData((data) => data.settings.unit);
  const isLargeText = useIsLargeText();
  const summary = outlook && <ConditionsSummary outlook={outlook} />;
  return (
    <>
      <View style={styles.header}>
        {outlook ? (
          <AppText role="heading" variant="temperature">
            {formatTemperature(outlook.tempC, unit)}
          </AppText>
        ) : (
          <HeaderPlaceholder isLoading={isLoading} />
        )}
        {!isLargeText && summary}
        <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
      </View>
      {isLargeText && summary && <View style={styles.header}>{summary}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  temperatureSkeleton: { width: 56, height: 44 },
  textSkeleton: { height: 14, marginVertical: 3 },
});
