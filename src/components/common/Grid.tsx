import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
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
/** Every row beyond the viewport adds to the cost of a filter change, so a grid at its top draws one at most. */
const TOP_DRAW_DISTANCE = 60;
const SCROLLED_DRAW_DISTANCE = 250;

function Cell({ style, ...viewProps }: ComponentProps<typeof View>): ReactElement {
  return <View {...viewProps} style={[style, styles.cell]} />;
}

function GridList<Entry extends { id: string }>({
  entries,
  columnCount,
  renderEntry,
  bottomPadding = SPACING.lg,
  scrollResetKey,
  ...listProps
}: GridProps<Entry>): ReactElement {
  const listRef = useRef<FlashListRef<Entry>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [scrollResetKey]);

  return (
    <View style={styles.grid}>
      <FlashList
        ref={listRef}
        data={entries}
        numColumns={columnCount}
        drawDistance={isScrolled ? SCROLLED_DRAW_DISTANCE : TOP_DRAW_DISTANCE}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => renderEntry(item)}
        CellRendererComponent={Cell}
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
