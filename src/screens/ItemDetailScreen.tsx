import Archive from 'lucide-react-native/icons/archive';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GarmentImage } from '../components/closet/GarmentImage';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { StackHeader } from '../components/common/Headers';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { SwitchRow } from '../components/common/SwitchRow';
import { ItemStatusBanner } from '../components/itemDetail/ItemStatusBanner';
import { ItemFields } from '../components/itemDetail/ItemFields';
import { ItemOutfits } from '../components/itemDetail/ItemOutfits';
import { WearFigures } from '../components/itemDetail/WearFigures';
import { CATEGORY_LABELS } from '../data/labels';
import { describeItem } from '../domain/garments';
import { capitalizeFirst } from '../domain/text';
import { useApp, useData } from '../hooks/useApp';
import { useDeleteItems } from '../hooks/useDeleteItems';
import { useRetainedRecord } from '../hooks/useRetainedRecord';
import { useSaveAction } from '../hooks/useSaveAction';
import { updateItems } from '../stores/itemActions';
import { RADIUS, SPACING } from '../styles/metrics';
import { createThemedStyles } from '../styles/theme';
import { SEASONS, type Item } from '../types/item';
import type { StackScreenProps } from '../types/navigation';

function formatSubtitle({ category, seasons }: Item): string {
  const seasonText =
    seasons.length === SEASONS.length
      ? 'All year'
      : capitalizeFirst(SEASONS.filter((season) => seasons.includes(season)).join(', '));
  return [category ? CATEGORY_LABELS[category] : 'No category yet', seasonText].filter(Boolean).join(' · ');
}

export function ItemDetailScreen({ navigation, route }: StackScreenProps<'ItemDetail'>): ReactElement | null {
  const { itemId } = route.params;
  const styles = useStyles();
  const app = useApp();
  const runSave = useSaveAction();
  const deleteItems = useDeleteItems();
  const item = useRetainedRecord(useData((data) => data.items.get(itemId)));
  if (!item) return null;

  const applyChanges = (changes: Partial<Item>): Promise<boolean> =>
    runSave(updateItems(app, [itemId], changes));
  const openEditor = (): void => navigation.navigate('EditItem', { itemId });
  const styleItem = (): void =>
    navigation.popTo('Tabs', { screen: 'Today', params: { styledItemId: itemId } });

  const header = (
    <StackHeader>
      <IconButton
        icon={Heart}
        isFilled={item.favorite}
        label={item.favorite ? 'Remove from favourites' : 'Add to favourites'}
        onPress={() => applyChanges({ favorite: !item.favorite })}
      />
      <IconButton icon={Pencil} label="Edit" onPress={openEditor} />
      <IconButton icon={Trash} label="Delete" onPress={() => deleteItems([itemId])} />
    </StackHeader>
  );

  const renderMainAction = (): ReactElement => {
    if (item.isArchived)
      return <Button label="Restore to closet" onPress={() => applyChanges({ isArchived: false })} />;
    if (item.category === null) return <Button label="Add tags" icon={Pencil} onPress={openEditor} />;
    if (item.isInLaundry)
      return (
        <Button
          label="Mark clean"
          icon={WashingMachine}
          onPress={() => applyChanges({ isInLaundry: false })}
        />
      );
    return <Button label="Style this" icon={Sparkles} onPress={styleItem} />;
  };

  return (
    <Screen isScrollable header={header} footer={renderMainAction()}>
      <View style={styles.summary}>
        <View accessible role="img" aria-label={describeItem(item)} style={styles.imageTile}>
          <GarmentImage images={item} isFullSize />
        </View>
        <ItemStatusBanner item={item} />
        <View>
          <AppText role="heading" variant="title">
            {capitalizeFirst(describeItem(item))}
          </AppText>
          <AppText color="textSecondary">{formatSubtitle(item)}</AppText>
        </View>
        <WearFigures item={item} />
      </View>
      <ItemOutfits itemId={itemId} />
      <ItemFields item={item} />
      <SectionHeader title="Suggestions" />
      <SwitchRow
        icon={WashingMachine}
        label="In the wash"
        description="Left out until it's clean"
        isOn={item.isInLaundry}
        onChange={(isInLaundry) => applyChanges({ isInLaundry })}
      />
      <SwitchRow
        icon={EyeOff}
        label="Don't suggest this"
        description="Stays in your closet"
        isOn={item.isExcludedFromSuggestions}
        onChange={(isExcludedFromSuggestions) => applyChanges({ isExcludedFromSuggestions })}
      />
      <SwitchRow
        icon={Archive}
        label="Archived"
        description="Hidden, with its history kept"
        isOn={item.isArchived}
        onChange={(isArchived) => applyChanges({ isArchived })}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: SPACING.md },
  imageTile: {
    aspectRatio: 1.2,
    padding: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.garmentTile,
  },
}));
