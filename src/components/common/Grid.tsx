import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/metrics';

type ForwardedProps<Entry> = Pick<
  FlashListProps<Entry>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
>;

interface GridProps<Entry> extends ForwardedProps<Entry> {
  entries: readonly Entry[];
  columnCount: number;
  renderEntry: (entry: Entry) => ReactElement;
  bottomPadding?: number;
}

const CELL_PADDING = SPACING.xs;

/** A virtualized grid with even gaps, aligned to its parent's edges. */
export function Grid<Entry extends { id: string }>({
  entries,
  columnCount,
  renderEntry,
  bottomPadding = SPACING.lg,
  ...listProps
}: GridProps<Entry>): ReactElement {
  return (
    <View style={styles.grid}>
      <FlashList
        data={entries}
        numColumns={columnCount}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <View style={styles.cell}>{renderEntry(item)}</View>}
        contentContainerStyle={{ paddingBottom: bottomPadding }}
        ListHeaderComponentStyle={styles.header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
});
