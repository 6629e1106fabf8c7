import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Layers from 'lucide-react-native/icons/layers';
import Shirt from 'lucide-react-native/icons/shirt';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { RADIUS, SPACING } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import type { TabRoutes } from '../types/navigation';

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Today: Sun,
  Closet: Shirt,
  Outfits: Layers,
  Stats: ChartPie,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - SPACING.sm, SPACING.xs) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'textPrimary' : 'textSecondary';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={TAB_ICONS[name as keyof TabRoutes]} size={22} color={color} />
            </View>
            <AppText
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: SPACING.sm },
  indicator: {
    paddingHorizontal: SPACING.lg + 1,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.accentSubtle },
  label: { fontSize: 12 },
}));
