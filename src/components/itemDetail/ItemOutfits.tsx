import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { getRecords } from '../../domain/records';
import { getSavedOutfits } from '../../domain/savedOutfits';
import { formatCount } from '../../domain/text';
import { useData } from '../../hooks/useApp';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../styles/metrics';
import { SectionHeader } from '../common/SectionHeader';
import { Touchable } from '../common/Touchable';
import { FlatLay } from '../outfit/FlatLay';

/** The saved outfits that contain the item. */
export function ItemOutfits({ itemId }: { itemId: string }): ReactElement | null {
  const navigation = useNavigation();
  const items = useData((data) => data.items);
  const allOutfits = useData((data) => data.outfits);
  const outfits = useMemo(
    () => getSavedOutfits(allOutfits).filter((outfit) => outfit.itemIds.includes(itemId)),
    [allOutfits, itemId],
  );

  if (outfits.length === 0) return null;
  return (
    <>
      <SectionHeader title={`In ${formatCount(outfits.length, 'outfit')}`} />
      <FlatList
        horizontal
        data={outfits}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: outfit }) => (
          <Touchable
            aria-label={outfit.name}
            onPress={() => navigation.navigate('OutfitDetail', { outfitId: outfit.id })}
          >
            <FlatLay
              items={getRecords(items, outfit.itemIds)}
              placements={outfit.placements}
              style={styles.flatLay}
            />
          </Touchable>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  listContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  flatLay: { width: 114, height: 124, borderRadius: RADIUS.tile },
});
