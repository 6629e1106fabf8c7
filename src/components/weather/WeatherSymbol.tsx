import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import type { ColorToken } from '../../styles/colors';
import type { WeatherIcon } from '../../types/weather';
import { Icon } from '../common/Icon';

const GLYPHS: Record<WeatherIcon, LucideIcon> = {
  'clear-day': Sun,
  'clear-night': Moon,
  'partly-cloudy-day': CloudSun,
  'partly-cloudy-night': CloudMoon,
  cloudy: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};

interface WeatherSymbolProps {
  icon: WeatherIcon;
  size?: number;
  color?: ColorToken;
}

export function WeatherSymbol({ icon, size, color }: WeatherSymbolProps): ReactElement {
  return <Icon icon={GLYPHS[icon]} size={size} color={color} />;
}
