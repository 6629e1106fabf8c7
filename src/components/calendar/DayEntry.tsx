import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeItem } from '../../domain/garments';
import { capitalizeFirst, joinWithAnd } from '../../domain/text';
import { useOutfitItems } from '../../hooks/useOutfitItems';
import { RADIUS, SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { TextLink } from '../common/TextLink';
import { FlatLay } from '../outfit/FlatLay';

interface DayEntryProps {
  title: string;
  itemIds: string[];
  onChange: () => void;
  onRemove: () => void;
}

/** One worn or planned outfit of the selected day. */
export function DayEntry({ title, itemIds, onChange, onRemove }: DayEntryProps): ReactElement {
  const items = useOutfitItems(itemIds);
  return (
    <View style={styles.entry}>
      <FlatLay items={items} style={styles.flatLay} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={3}>
          {capitalizeFirst(joinWithAnd(items.map(describeItem))) || 'These clothes have been deleted.'}
        </AppText>
        <View style={styles.links}>
          <TextLink variant="captionStrong" label="Change" onPress={onChange} />
          <TextLink variant="captionStrong" label="Remove" onPress={onRemove} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.sm },
  flatLay: { width: 104, height: 112, borderRadius: RADIUS.tile },
  text: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginLeft: -SPACING.xs },
});
