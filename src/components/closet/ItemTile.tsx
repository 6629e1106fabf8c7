import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { describeItem, showsCutout } from '../../domain/garments';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { Item } from '../../types/item';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { GarmentImage } from './GarmentImage';

interface ItemTileProps {
  item: Item;
  onPress: (item: Item) => void;
  onLongPress?: (item: Item) => void;
  /** Leave undefined outside selection, which hides the check mark. */
  isSelected?: boolean;
}

function getBadge(item: Item): { icon: LucideIcon; label: string } | null {
  if (item.aiStatus === 'pending') return { icon: Clock, label: 'Pending' };
  if (item.category === null) return { icon: CircleAlert, label: 'No tags' };
  if (item.isInLaundry) return { icon: WashingMachine, label: 'In wash' };
  return null;
}

/** A square tile that fills its parent's width. Memoized: pass stable callbacks. */
export const ItemTile = memo(function ItemTile({
  item,
  onPress,
  onLongPress,
  isSelected,
}: ItemTileProps): ReactElement {
  const styles = useStyles();
  const badge = getBadge(item);
  const isSelectable = isSelected !== undefined;
  const isCutout = showsCutout(item);
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[describeItem(item), item.favorite && 'favourite', badge?.label.toLowerCase()]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={styles.tile}
    >
      <GarmentImage
        images={item}
        contentFit={isCutout ? 'contain' : 'cover'}
        isDimmed={item.isInLaundry}
        style={isCutout ? styles.cutout : styles.photo}
      />
      {badge && (
        <View style={styles.badge}>
          <Icon icon={badge.icon} size={12} />
          <AppText
            variant="captionStrong"
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            style={styles.badgeLabel}
          >
            {badge.label}
          </AppText>
        </View>
      )}
      {isSelected && <View style={styles.selectionBorder} />}
      {isSelectable && (
        <View style={[styles.corner, styles.checkCircle, isSelected && styles.checkedCircle]}>
          {isSelected && <Icon icon={Check} size={15} color="textOnLight" />}
        </View>
      )}
      {!isSelectable && item.favorite && (
        <View style={styles.corner}>
          <Icon icon={Heart} size={16} color="textOnLight" isFilled />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
    backgroundColor: colors.garmentTile,
  },
  cutout: { position: 'absolute', inset: '9%' },
  photo: { position: 'absolute', inset: 0 },
  corner: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  checkCircle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.textOnLight,
    backgroundColor: colors.garmentTile,
  },
  checkedCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
  selectionBorder: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.tile,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  badge: {
    position: 'absolute',
    left: SPACING.xs,
    bottom: SPACING.xs,
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  badgeLabel: { flexShrink: 1, fontSize: 11 },
}));
