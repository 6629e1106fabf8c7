import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS } from '../../data/labels';
import { describeItem, isOnePiece } from '../../domain/garments';
import type { ClosetGap, RequiredCategory } from '../../domain/suggestion/eligibility';
import { RADIUS, SPACING } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { Item } from '../../types/item';
import { GarmentImage } from '../closet/GarmentImage';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const SLOT_CATEGORIES: RequiredCategory[] = ['top', 'bottom', 'shoes'];

interface OutfitSlotsProps {
  gap: ClosetGap;
  laundryItems: readonly Item[];
  onPressEmptySlot: (category: RequiredCategory) => void;
}

function findSlotItem(items: readonly Item[], category: RequiredCategory): Item | undefined {
  const onePiece = category === 'bottom' ? items.find(isOnePiece) : undefined;
  return items.find((item) => item.category === category) ?? onePiece;
}

function FilledSlot({ item, label }: { item: Item; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${describeItem(item)}${item.isInLaundry ? ', in the wash' : ''}`}
      style={[styles.tile, styles.filledTile]}
    >
      <View style={[styles.imageFrame, item.isInLaundry && styles.dimmed]}>
        <GarmentImage images={item} />
      </View>
      <View style={styles.badge}>
        <Icon icon={item.isInLaundry ? WashingMachine : CircleCheck} size={18} color="textOnLight" />
      </View>
    </View>
  );
}

/** The three slots that an outfit needs, each with an item that fills it or a button to fill it. */
export function OutfitSlots({ gap, laundryItems, onPressEmptySlot }: OutfitSlotsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SLOT_CATEGORIES.map((category) => {
        const label = CATEGORY_LABELS[category];
        const item = findSlotItem(gap.qualifyingItems, category) ?? findSlotItem(laundryItems, category);
        return (
          <View key={category} style={styles.slot}>
            {item ? (
              <FilledSlot item={item} label={label} />
            ) : (
              <Touchable
                aria-label={`${label} missing`}
                onPress={() => onPressEmptySlot(category)}
                style={[styles.tile, styles.emptyTile]}
              >
                <Icon icon={Plus} size={24} color="textSecondary" />
              </Touchable>
            )}
            <AppText aria-hidden variant="caption" color="textSecondary" isCentered>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  slot: { flex: 1, gap: SPACING.xs },
  tile: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
  filledTile: { backgroundColor: colors.garmentTile },
  emptyTile: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.borderStrong },
  imageFrame: { position: 'absolute', inset: '11%' },
  dimmed: { opacity: 0.45 },
  badge: { position: 'absolute', top: 6, right: 6 },
}));
