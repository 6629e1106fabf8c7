import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share from 'lucide-react-native/icons/share';
import Shirt from 'lucide-react-native/icons/shirt';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { describeItem } from '../../domain/garments';
import { capitalizeFirst } from '../../domain/text';
import { useApp } from '../../hooks/useApp';
import { useOutfitItems } from '../../hooks/useOutfitItems';
import { useSaveAction } from '../../hooks/useSaveAction';
import { showEarlierOutfit, toggleKeptItem } from '../../stores/suggestionActions';
import type { ReadyOutfit } from '../../stores/todayOutfit';
import { RADIUS } from '../../styles/metrics';
import { createThemedStyles } from '../../styles/theme';
import type { Item } from '../../types/item';
import type { Outfit } from '../../types/outfit';
import { useActionSheet } from '../common/DialogProvider';
import { Icon } from '../common/Icon';
import { FlatLay } from '../outfit/FlatLay';
import { OutfitPager } from './OutfitPager';
import { ShareSheet } from './ShareSheet';
import { SwapSheet } from './SwapSheet';
import { TileButton } from './TileButton';

interface OutfitPageProps {
  outfit: Outfit;
  keptItemIds: readonly string[];
  onPressItem: (item: Item) => void;
}

function OutfitPage({ outfit, keptItemIds, onPressItem }: OutfitPageProps): ReactElement {
  const styles = useStyles();
  return (
    <FlatLay
      items={useOutfitItems(outfit.itemIds)}
      placements={outfit.placements}
      isLarge
      onPressItem={onPressItem}
      renderItemOverlay={(item) =>
        keptItemIds.includes(item.id) && (
          <View
            accessible
            role="img"
            aria-label={`Keeping the ${describeItem(item)}`}
            style={styles.keptBadge}
          >
            <Icon icon={Pin} size={14} color="textOnLight" isFilled />
          </View>
        )
      }
      style={styles.flatLay}
    />
  );
}

/** The day's outfits, and the menu that opens, swaps or keeps one of their items. */
export function OutfitBoard({
  outfit,
  shownOutfits,
  keptItemIds,
}: Pick<ReadyOutfit, 'outfit' | 'shownOutfits' | 'keptItemIds'>): ReactElement {
  const styles = useStyles();
  const app = useApp();
  const navigation = useNavigation();
  const showActionSheet = useActionSheet();
  const runSave = useSaveAction();
  const [itemToSwap, setItemToSwap] = useState<Item | null>(null);
  const [isSharing, setIsSharing] = useState(false);

  const openItemMenu = (item: Item): void => {
    const isKept = keptItemIds.includes(item.id);
    showActionSheet({
      title: capitalizeFirst(describeItem(item)),
      actions: [
        {
          label: 'Swap',
          description: 'Pick another from your closet',
          icon: ArrowLeftRight,
          onPress: () => setItemToSwap(item),
        },
        {
          label: isKept ? 'Stop keeping' : 'Keep',
          description: isKept ? 'Regenerate can change it again' : 'Regenerate changes everything else',
          icon: isKept ? PinOff : Pin,
          onPress: () => toggleKeptItem(app, item.id),
        },
        {
          label: 'View item',
          icon: Shirt,
          onPress: () => navigation.navigate('ItemDetail', { itemId: item.id }),
        },
      ],
    });
  };

  return (
    <>
      <OutfitPager
        outfits={shownOutfits}
        currentIndex={shownOutfits.indexOf(outfit)}
        renderOutfit={(pageOutfit) => (
          <OutfitPage
            outfit={pageOutfit}
            keptItemIds={keptItemIds}
            // A press at the end of a swipe belongs to the page that has just left.
            onPressItem={(item) => pageOutfit === outfit && openItemMenu(item)}
          />
        )}
        onSelect={({ id }) => runSave(showEarlierOutfit(app, id))}
      >
        <TileButton
          icon={Share}
          label="Share outfit"
          position={styles.shareButton}
          onPress={() => setIsSharing(true)}
        />
      </OutfitPager>
      {isSharing && <ShareSheet outfit={outfit} onClose={() => setIsSharing(false)} />}
      {itemToSwap && <SwapSheet item={itemToSwap} onClose={() => setItemToSwap(null)} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  flatLay: { flex: 1 },
  shareButton: { top: 0, right: 0 },
  keptBadge: {
    position: 'absolute',
    top: '30%',
    right: -4,
    padding: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.garmentTile,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
