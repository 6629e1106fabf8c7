import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useMemo, useRef, type ReactElement } from 'react';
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
  /** The grid returns to the top when this changes. */
  scrollResetKey?: string | null;
}

const CELL_PADDING = SPACING.xs;
/** About two rows of tiles. Every row beyond the viewport adds to the cost of a filter change. */
const DRAW_DISTANCE = 250;

function GridList<Entry extends { id: string }>({
  entries,
  columnCount,
  renderEntry,
  bottomPadding = SPACING.lg,
  scrollResetKey,
  ...listProps
}: GridProps<Entry>): ReactElement {
  const listRef = useRef<FlashListRef<Entry>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

  return (
    <View style={styles.grid}>
      <FlashList
        ref={listRef}
        data={entries}
        numColumns={columnCount}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <View style={styles.cell}>{renderEntry(item)}</View>}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: bottomPadding }}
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

/**
 * A virtualized grid with even gaps, aligned to its parent's edges.
 * It updates at low priority, so a keystroke or chip shows at once instead of waiting for the tiles.
 */
export function Grid<Entry extends { id: string }>(props: GridProps<Entry>): ReactElement {
  const deferredProps = useDeferredValue(props);
  return useMemo(() => <GridList {...deferredProps} />, [deferredProps]);
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
});
