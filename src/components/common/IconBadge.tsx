import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { Icon } from './Icon';

/** A decorative icon on a tinted circle whose diameter is `size`. */
export function IconBadge({ icon, size = 36 }: { icon: LucideIcon; size?: number }): ReactElement {
  return (
    <View style={[useStyles().badge, { width: size, height: size }]}>
      <Icon icon={icon} size={size / 2} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSubtle,
  },
}));
