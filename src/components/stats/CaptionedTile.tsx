import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenItem } from '../../hooks/useOpenItem';
import { SPACING } from '../../styles/metrics';
import type { Item } from '../../types/item';
import { ItemTile } from '../closet/ItemTile';
import { AppText } from '../common/AppText';

export function CaptionedTile({ item, caption }: { item: Item; caption: string }): ReactElement {
  const openItem = useOpenItem();
  return (
    <View style={styles.tile}>
      <ItemTile item={item} onPress={openItem} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { gap: SPACING.xs } });
