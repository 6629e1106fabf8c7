import { Image } from 'expo-image';
import Bell from 'lucide-react-native/icons/bell';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { ILLUSTRATIONS, type IllustrationName } from '../../data/illustrations';
import { formatTemperature } from '../../domain/weather';
import { useData } from '../../hooks/useApp';
import { FLOATING_SHADOW, RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { WeatherSymbol } from '../weather/WeatherSymbol';

const EXAMPLE_TEMP_C = 8;

/** `left`, `top`, `width` and `height` as percentages of the square board. Back to front. */
type GarmentBox = [name: IllustrationName, left: number, top: number, width: number, height: number];

const CLOSET_BOXES: GarmentBox[] = [
  ['striped-shirt', 4, 3, 48, 50],
  ['blue-dress', 57, 3, 38, 58],
  ['denim-jacket', 5, 58, 46, 39],
  ['white-sneakers', 58, 68, 36, 26],
];
const OUTFIT_BOXES: GarmentBox[] = [
  ['dark-jeans', 11, 39, 34, 59],
  ['beige-coat', 53, 3, 45, 60],
  ['olive-sweater', 3, 2, 50, 42],
  ['brown-boots', 50, 68, 26, 26],
  ['burgundy-beanie', 79, 68, 18, 18],
];
const MORNING_BOXES: GarmentBox[] = [
  ['dark-jeans', 10, 38, 34, 60],
  ['striped-shirt', 3, 0, 48, 45],
  ['denim-jacket', 52, 8, 47, 48],
  ['white-sneakers', 56, 66, 38, 28],
];

interface ArtworkProps extends PropsWithChildren {
  boxes: GarmentBox[];
  header?: ReactNode;
}

/** Takes the spare height of a slide. Decorative. */
function Artwork({ boxes, header, children }: ArtworkProps): ReactElement {
  const styles = useStyles();
  const [boardSize, setBoardSize] = useState(0);
  return (
    <View aria-hidden style={styles.tile}>
      {header}
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setBoardSize(Math.min(layout.width, layout.height) - SPACING.lg)
        }
        style={styles.center}
      >
        <View style={{ position: 'absolute', width: boardSize, height: boardSize }}>
          {boxes.map(([name, left, top, width, height]) => (
            <Image
              key={name}
              source={ILLUSTRATIONS[name]}
              contentFit="contain"
              style={{
                position: 'absolute',
                left: `${left}%`,
                top: `${top}%`,
                width: `${width}%`,
                height: `${height}%`,
              }}
            />
          ))}
        </View>
      </View>
      {children}
    </View>
  );
}

function Tag({
  icon,
  label,
  position,
}: {
  icon: ReactNode;
  label: string;
  position: ViewStyle;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tag, position]}>
      {icon}
      <AppText variant="captionStrong" allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

function useExampleTemperature(): string {
  return useData((data) => formatTemperature(EXAMPLE_TEMP_C, data.settings.unit));
}

export function ClosetArtwork(): ReactElement {
  const icon = <Icon icon={Sparkles} size={15} />;
  return (
    <Artwork boxes={CLOSET_BOXES}>
      <Tag icon={icon} label="Striped shirt" position={{ left: SPACING.sm, top: '40%' }} />
      <Tag icon={icon} label="Blue dress" position={{ right: SPACING.sm, top: '48%' }} />
    </Artwork>
  );
}

export function WeatherArtwork(): ReactElement {
  return (
    <Artwork boxes={OUTFIT_BOXES}>
      <Tag
        icon={<WeatherSymbol icon="rain" size={18} />}
        label={useExampleTemperature()}
        position={{ right: SPACING.md, bottom: SPACING.md }}
      />
    </Artwork>
  );
}

export function NotificationArtwork(): ReactElement {
  const styles = useStyles();
  const temperature = useExampleTemperature();
  const notification = (
    <View style={styles.notification}>
      <View style={styles.notificationIcon}>
        <Icon icon={Bell} color="textOnLight" />
      </View>
      <View style={styles.notificationText}>
        <AppText variant="bodyStrong" allowFontScaling={false} numberOfLines={1}>
          Your outfit is ready
        </AppText>
        <AppText variant="caption" color="textSecondary" allowFontScaling={false} numberOfLines={1}>
          {`Take a coat. Feels like ${temperature}.`}
        </AppText>
      </View>
    </View>
  );
  return <Artwork boxes={MORNING_BOXES} header={notification} />;
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexGrow: 1, minHeight: 200, borderRadius: RADIUS.card, backgroundColor: colors.garmentTile },
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  tag: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    margin: SPACING.md,
    marginBottom: 0,
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.background,
    boxShadow: FLOATING_SHADOW,
  },
  notificationIcon: { padding: SPACING.sm + 1, borderRadius: RADIUS.small, backgroundColor: colors.accent },
  notificationText: { flex: 1 },
}));
