import Shirt from 'lucide-react-native/icons/shirt';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/metrics';
import type { Category, Item } from '../../types/item';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Grid } from '../common/Grid';
import { Sheet } from '../common/Sheet';
import { CategoryChips } from './CategoryChips';
import { ItemTile } from './ItemTile';

interface ItemPickerSheetProps {
  title: string;
  message?: string;
  items: readonly Item[];
  /** Pass for multiple choice; `onPick` then toggles. */
  selectedIds?: readonly string[];
  emptyMessage?: string;
  footer?: ReactNode;
  onPick: (item: Item) => void;
  onClose: () => void;
}

export function ItemPickerSheet({
  title,
  message,
  items,
  selectedIds,
  emptyMessage = 'Add more clothes to your closet to choose from.',
  footer,
  onPick,
  onClose,
}: ItemPickerSheetProps): ReactElement {
  const [category, setCategory] = useState<Category | null>(null);
  const hasSeveralCategories = items.some((item) => item.category !== items[0]?.category);
  return (
    <Sheet title={title} footer={footer} onClose={onClose} isFullHeight>
      <View style={styles.controls}>
        {message ? (
          <AppText color="textSecondary" maxFontSizeMultiplier={1.4}>
            {message}
          </AppText>
        ) : null}
        {hasSeveralCategories && (
          <CategoryChips items={items} selectedCategory={category} onSelect={setCategory} />
        )}
      </View>
      <Grid
        scrollResetKey={category}
        entries={items.filter((item) => category === null || item.category === category)}
        columnCount={3}
        renderEntry={(item) => (
          <ItemTile item={item} isSelected={selectedIds?.includes(item.id)} onPress={onPick} />
        )}
        ListEmptyComponent={<EmptyState icon={Shirt} title="Nothing to choose" message={emptyMessage} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ controls: { gap: SPACING.sm, paddingBottom: SPACING.xs } });
