import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ClosetGap, RequiredCategory } from '../../domain/suggestion/eligibility';
import { formatCount, joinWithAnd } from '../../domain/text';
import { useAddItem } from '../../hooks/useAddItem';
import { useApp, useData } from '../../hooks/useApp';
import { useSaveAction } from '../../hooks/useSaveAction';
import { useSuggestionRequest } from '../../hooks/useSuggestionRequest';
import { markLaundryClean } from '../../stores/itemActions';
import { selectOccasion } from '../../stores/suggestionActions';
import { SPACING } from '../../styles/metrics';
import type { Item } from '../../types/item';
import type { Occasion } from '../../types/outfit';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { TextLink } from '../common/TextLink';
import { OutfitSlots } from './OutfitSlots';
import { QualifyItemsSheet } from './QualifyItemsSheet';

const CATEGORY_PHRASES: Record<RequiredCategory, string> = {
  top: 'a top',
  bottom: 'a bottom',
  shoes: 'shoes',
};
const OCCASION_PHRASES: Partial<Record<Occasion, string>> = {
  work: 'for work',
  sports: 'for sports',
  party: 'for a party',
};
/** Index 0 is for one missing category. */
const PROGRESS_TITLES = ['One more to go', 'Two more to go', 'Start your closet'];

function getCardText(
  { occasion, missingCategories }: ClosetGap,
  hasLaundry: boolean,
): { title: string; message: string } {
  const missingPhrase = joinWithAnd(missingCategories.map((category) => CATEGORY_PHRASES[category]));
  const occasionPhrase = OCCASION_PHRASES[occasion];
  if (hasLaundry) {
    return {
      title: 'Laundry day',
      message: `You need ${missingPhrase}. Clothes in the wash stay out of outfits.`,
    };
  }
  if (occasionPhrase) {
    return {
      title: `No outfit ${occasionPhrase} yet`,
      message: `You still need ${missingPhrase}.`,
    };
  }
  return {
    title: PROGRESS_TITLES[missingCategories.length - 1] ?? '',
    message: 'Add at least one top, one bottom and shoes to get suggestions',
  };
}

/** Points to items that are in the closet but do not count toward an outfit. */
function UnusedItemsLink({ gap }: { gap: ClosetGap }): ReactElement | null {
  const navigation = useNavigation();
  const untaggedCount = useData((data) => [...data.items.values()].filter((item) => !item.category).length);
  const hiddenCount = gap.unavailableItems.filter(
    (item) => item.isArchived || item.isExcludedFromSuggestions,
  ).length;
  if (untaggedCount + hiddenCount === 0) return null;
  return (
    <TextLink
      variant="caption"
      label={
        untaggedCount > 0
          ? `${formatCount(untaggedCount, 'item')} waiting for tags`
          : `${formatCount(hiddenCount, 'item')} archived or not suggested`
      }
      onPress={() => navigation.navigate('Tabs', { screen: 'Closet' })}
    />
  );
}

/** Renders instead of the outfit when the closet has none for the occasion, with actions that resolve `gap`. */
export function ClosetGapCard({ gap }: { gap: ClosetGap }): ReactElement {
  const app = useApp();
  const { openAddMenu } = useAddItem();
  const runSave = useSaveAction();
  const requestSuggestion = useSuggestionRequest();
  const [pickerItems, setPickerItems] = useState<Item[] | null>(null);

  const hasLaundry = gap.laundryItems.length > 0;
  const canAdjustItems = gap.adjustableItems.length > 0;
  const { title, message } = getCardText(gap, hasLaundry);

  const fillSlot = (category: RequiredCategory): void => {
    const items = gap.adjustableItems.filter((item) => item.category === category);
    if (items.length > 0) setPickerItems(items);
    else openAddMenu();
  };

  const markAllClean = async (): Promise<void> => {
    const isStored = await runSave(markLaundryClean(app));
    // An everyday gap needs no request: the free daily outfit follows by itself.
    if (isStored && gap.occasion !== 'everyday') requestSuggestion(() => selectOccasion(app, gap.occasion));
  };

  return (
    <Card style={styles.card}>
      <OutfitSlots gap={gap} laundryItems={gap.laundryItems} onPressEmptySlot={fillSlot} />
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        {hasLaundry && (
          <Button label="Mark all clean" icon={WashingMachine} onPress={() => void markAllClean()} />
        )}
        {canAdjustItems && !hasLaundry && (
          <Button label="Choose from my closet" onPress={() => setPickerItems(gap.adjustableItems)} />
        )}
        <Button
          label="Add"
          icon={Camera}
          variant={hasLaundry || canAdjustItems ? 'secondary' : 'primary'}
          onPress={openAddMenu}
        />
        <UnusedItemsLink gap={gap} />
      </View>
      {pickerItems && (
        <QualifyItemsSheet occasion={gap.occasion} items={pickerItems} onClose={() => setPickerItems(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.xs, marginBottom: SPACING.md },
  text: { gap: SPACING.xs },
  actions: { gap: SPACING.sm },
});
