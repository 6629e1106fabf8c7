import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryChips } from '../components/closet/CategoryChips';
import { ClosetAddButton } from '../components/closet/ClosetAddButton';
import { ClosetFilterSheet } from '../components/closet/ClosetFilterSheet';
import { ClosetHeader } from '../components/closet/ClosetHeader';
import { ClosetNotices } from '../components/closet/ClosetNotices';
import { FilterChips } from '../components/closet/FilterChips';
import { ItemTile } from '../components/closet/ItemTile';
import { SelectionActions } from '../components/closet/SelectionActions';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Grid } from '../components/common/Grid';
import { TabHeader } from '../components/common/Headers';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { EMPTY_FILTER, toggleValue } from '../domain/closetFilter';
import { useClosetView } from '../hooks/useClosetView';
import { useOpenItem } from '../hooks/useOpenItem';
import { playImpactHaptic } from '../services/haptics';
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../styles/metrics';
import type { Item } from '../types/item';

export function ClosetScreen(): ReactElement {
  const {
    allItems,
    matchingItems,
    visibleItems,
    filter,
    category,
    sortOrder,
    changeFilter,
    setCategory,
    setSortOrder,
  } = useClosetView();
  const openItem = useOpenItem();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  // Only visible items count as selected, so that an action never affects an item that a filter hides.
  const selectedItems = visibleItems.filter((item) => selectedIds.includes(item.id));
  const isSelecting = selectedItems.length > 0;
  // Once a filter hides the whole selection, it must not return with the next filter.
  if (!isSelecting && selectedIds.length > 0) setSelectedIds([]);
  const isEmpty = allItems.length === 0;
  const { query, ...chipFilter } = filter;
  const changeQuery = useCallback((text: string) => changeFilter({ query: text }), [changeFilter]);
  const openFilter = useCallback(() => setIsFilterOpen(true), []);
  const clearSelection = useCallback(() => setSelectedIds([]), []);
  const toggleSelection = useCallback((item: Item) => setSelectedIds((ids) => toggleValue(ids, item.id)), []);
  const startSelection = useCallback((item: Item) => {
    playImpactHaptic();
    setSelectedIds([item.id]);
  }, []);
  const clearFilters = (): void => {
    changeFilter(EMPTY_FILTER);
    setCategory(null);
  };

  const header = isSelecting ? (
    <TabHeader title={`${selectedItems.length} selected`}>
      <IconButton icon={X} label="Cancel selection" onPress={clearSelection} />
    </TabHeader>
  ) : (
    <ClosetHeader
      itemCount={allItems.length}
      hasCustomSortOrder={sortOrder !== 'newest'}
      onOpenFilter={openFilter}
    />
  );

  const emptyState = isEmpty ? (
    <EmptyState
      illustrations={['striped-shirt', 'dark-jeans', 'white-sneakers']}
      title="Your closet starts here"
      message="Tap + and photograph your clothes on a bed, floor or hanger. Togs cuts them out and tags them for you."
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title="Nothing matches"
      message="Try another search, or clear the filters. Archived items have their own filter."
    >
      <Button label="Clear filters" variant="secondary" onPress={clearFilters} />
    </EmptyState>
  );

  return (
    <View style={styles.root}>
      <Screen
        isTab
        header={header}
        footer={isSelecting && <SelectionActions selectedItems={selectedItems} onDone={clearSelection} />}
      >
        {!isEmpty && (
          <View style={styles.controls}>
            <SearchField
              placeholder="Search by type, brand or tag"
              value={query}
              onChangeText={changeQuery}
            />
            <View>
              <CategoryChips items={matchingItems} selectedCategory={category} onSelect={setCategory} />
              <FilterChips {...chipFilter} items={allItems} onChangeFilter={changeFilter} />
            </View>
          </View>
        )}
        <Grid
          entries={visibleItems}
          columnCount={3}
          scrollResetKey={JSON.stringify([filter, category, sortOrder])}
          bottomPadding={FLOATING_BUTTON_CLEARANCE}
          renderEntry={(item) =>
            isSelecting ? (
              // Without `onLongPress`, releasing the press that began the selection would count as a tap.
              <ItemTile
                item={item}
                isSelected={selectedIds.includes(item.id)}
                onPress={toggleSelection}
                onLongPress={toggleSelection}
              />
            ) : (
              <ItemTile item={item} onPress={openItem} onLongPress={startSelection} />
            )
          }
          ListHeaderComponent={<ClosetNotices items={allItems} />}
          ListEmptyComponent={emptyState}
        />
      </Screen>
      {!isSelecting && <ClosetAddButton />}
      {isFilterOpen && (
        <ClosetFilterSheet
          items={allItems}
          matchCount={visibleItems.length}
          filter={filter}
          sortOrder={sortOrder}
          onChangeFilter={changeFilter}
          onChangeSortOrder={setSortOrder}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  controls: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
