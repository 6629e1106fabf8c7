import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemTile } from '../components/closet/ItemTile';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { FloatingButton } from '../components/common/FloatingButton';
import { Grid } from '../components/common/Grid';
import { TabHeader } from '../components/common/Headers';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SegmentedControl } from '../components/common/SegmentedControl';
import { OutfitCard } from '../components/outfit/OutfitCard';
import { EMPTY_FILTER, filterItems } from '../domain/closetFilter';
import { compareNewestFirst } from '../domain/records';
import { getSavedOutfits } from '../domain/savedOutfits';
import { useData } from '../hooks/useApp';
import { useOpenItem } from '../hooks/useOpenItem';
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../styles/metrics';
import type { TabScreenProps } from '../types/navigation';

const SEGMENTS = [
  { value: 'saved', label: 'Saved' },
  { value: 'favorites', label: 'Favourites' },
] as const;

export function OutfitsScreen({ navigation }: TabScreenProps<'Outfits'>): ReactElement {
  const [segment, setSegment] = useState<'saved' | 'favorites'>('saved');
  const outfits = useData((data) => data.outfits);
  const items = useData((data) => data.items);
  const openItem = useOpenItem();
  const savedOutfits = useMemo(() => getSavedOutfits(outfits), [outfits]);
  const favoriteItems = useMemo(
    () => filterItems([...items.values()], { ...EMPTY_FILTER, favoritesOnly: true }).sort(compareNewestFirst),
    [items],
  );

  const header = (
    <TabHeader title="Outfits">
      <IconButton icon={CalendarDays} label="Calendar" onPress={() => navigation.navigate('Calendar')} />
    </TabHeader>
  );

  return (
    <Screen isTab header={header}>
      <View style={styles.segments}>
        <SegmentedControl options={SEGMENTS} selectedValue={segment} onChange={setSegment} />
      </View>
      {segment === 'saved' && (
        <>
          <Grid
            entries={savedOutfits}
            columnCount={2}
            bottomPadding={FLOATING_BUTTON_CLEARANCE}
            renderEntry={(outfit) => (
              <OutfitCard
                outfit={outfit}
                onPress={() => navigation.navigate('OutfitDetail', { outfitId: outfit.id })}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                illustrations={['olive-sweater', 'dark-jeans', 'brown-boots']}
                title="No saved outfits yet"
                message="Save a suggestion you like on Today, or tap + to put one together yourself."
              />
            }
          />
          <FloatingButton label="New outfit" onPress={() => navigation.navigate('OutfitCanvas')} />
        </>
      )}
      {segment === 'favorites' && (
        <Grid
          entries={favoriteItems}
          columnCount={3}
          renderEntry={(item) => <ItemTile item={item} onPress={openItem} />}
          ListEmptyComponent={
            <EmptyState
              illustrations={['burgundy-beanie', 'blue-dress', 'denim-jacket']}
              title="No favourites yet"
              message="Tap the heart on the clothes you love. Togs will suggest them a little more often."
            >
              <Button
                label="Go to Closet"
                variant="secondary"
                onPress={() => navigation.navigate('Closet')}
              />
            </EmptyState>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingBottom: SPACING.sm } });
