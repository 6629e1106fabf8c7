import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { ReactElement } from 'react';

import { getOuterwearAdvice } from '../../domain/outerwearAdvice';
import { getExpectedPrecipitation } from '../../domain/weather';
import { useApp, useData } from '../../hooks/useApp';
import { useWeatherOutlook } from '../../hooks/useWeather';
import { Banner } from '../common/Banner';

/** Renders nothing unless the outerwear alert fires. `coatName` is a coat that the outfit leaves out. */
export function OuterwearBanner({ coatName }: { coatName?: string }): ReactElement | null {
  const { uses24HourClock } = useApp().services.locale;
  const unit = useData((data) => data.settings.unit);
  const outlook = useWeatherOutlook();
  const advice = getOuterwearAdvice(outlook, { unit, uses24HourClock, coatName });
  if (!outlook || !advice) return null;
  const precipitation = getExpectedPrecipitation(outlook);
  const isRainExpected = precipitation !== null && precipitation.kind !== 'snow';
  return (
    <Banner
      icon={isRainExpected ? Umbrella : ThermometerSnowflake}
      title={advice.title}
      message={advice.detail}
    />
  );
}
