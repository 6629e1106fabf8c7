import { Image } from 'expo-image';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { WidgetPayload } from '../../types/widget';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { WeatherSymbol } from '../weather/WeatherSymbol';

export type WidgetSize = 'small' | 'medium';

const WIDGET_HEIGHT = 158;
const MEDIUM_WIDGET_WIDTH = 338;

/** The preview has a widget's fixed height, so its text cannot grow. */
function WidgetText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} numberOfLines={1} variant="caption" {...props} />;
}

function OutfitRow({ payload }: { payload: WidgetPayload }): ReactElement {
  const styles = useStyles();
  const { images } = useApp().services;
  if (payload.outfitThumbPaths.length === 0) {
    return (
      <View style={styles.message}>
        <Icon icon={Shirt} />
        <WidgetText variant="captionStrong" numberOfLines={3} isCentered>
          {payload.outfitLabel}
        </WidgetText>
      </View>
    );
  }
  return (
    <View style={styles.tiles}>
      {payload.outfitThumbPaths.map((path) => (
        <View key={path} style={styles.tile}>
          <Image
            testID={`widget-${path}`}
            source={{ uri: images.getUri(path) }}
            cachePolicy="memory"
            contentFit="contain"
            style={styles.fill}
          />
        </View>
      ))}
    </View>
  );
}

/** Draws the payload's current entry as the native widgets do. */
export function WidgetPreview({ payload, size }: { payload: WidgetPayload; size: WidgetSize }): ReactElement {
  const styles = useStyles();
  const { temperatureLabel, conditions, icon, itemCountLabel, staleLabel, outfitLabel } = payload;
  const isMedium = size === 'medium';
  const details = [temperatureLabel, conditions, itemCountLabel, staleLabel, isMedium && outfitLabel];
  const staleText = staleLabel && (
    <WidgetText color="textSecondary" style={styles.stale}>
      {staleLabel}
    </WidgetText>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Widget preview: ${details.filter(Boolean).join(', ')}`}
      style={[styles.widget, isMedium && styles.mediumWidget]}
    >
      <View style={isMedium ? styles.weatherColumn : styles.fill}>
        <View style={styles.headerRow}>
          {icon ? <WeatherSymbol icon={icon} size={24} /> : <Icon icon={Shirt} size={24} />}
          {!isMedium && staleText}
        </View>
        <WidgetText variant="temperature" style={styles.temperature}>
          {temperatureLabel}
        </WidgetText>
        <WidgetText variant="captionStrong" style={styles.fill}>
          {conditions}
        </WidgetText>
        <WidgetText color="textSecondary">{itemCountLabel}</WidgetText>
      </View>
      {isMedium && (
        <View style={styles.outfitColumn}>
          <View style={styles.headerRow}>
            <WidgetText color="textSecondary" style={styles.fill}>
              {staleLabel ? 'Today' : 'Today’s outfit'}
            </WidgetText>
            {staleText}
          </View>
          <OutfitRow payload={payload} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  widget: {
    width: WIDGET_HEIGHT,
    height: WIDGET_HEIGHT,
    flexDirection: 'row',
    padding: 14,
    borderRadius: 22,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  mediumWidget: { width: '100%', maxWidth: MEDIUM_WIDGET_WIDTH },
  fill: { flex: 1 },
  weatherColumn: { width: 94 },
  outfitColumn: { flex: 1, gap: SPACING.xs },
  headerRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  temperature: { fontSize: 40, lineHeight: 50 },
  stale: { fontSize: 11 },
  tiles: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  tile: { flex: 1, padding: 3, borderRadius: RADIUS.small, backgroundColor: colors.garmentTile },
  message: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surface,
  },
}));
