import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasBoard } from '../components/canvas/CanvasBoard';
import { CanvasToolbar } from '../components/canvas/CanvasToolbar';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { StackHeader } from '../components/common/Headers';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { OutfitDetailsSheet } from '../components/outfit/OutfitDetailsSheet';
import { OutfitItemsSheet } from '../components/outfit/OutfitItemsSheet';
import { placeItems } from '../domain/canvas';
import { arrangeFlatLay } from '../domain/flatLay';
import { getRecords } from '../domain/records';
import { useApp, useData } from '../hooks/useApp';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useDiscardWarning } from '../hooks/useDiscardWarning';
import { useSaveAction } from '../hooks/useSaveAction';
import { playSuccessHaptic } from '../services/haptics';
import { planOutfit, saveCanvasOutfit, type OutfitDetails } from '../stores/outfitActions';
import { SPACING } from '../styles/metrics';
import type { StackScreenProps } from '../types/navigation';
import { MIN_OUTFIT_SIZE, type Placement } from '../types/outfit';

const NEW_OUTFIT_DETAILS: OutfitDetails = { name: 'My outfit', occasion: 'everyday' };

export function OutfitCanvasScreen({ route }: StackScreenProps<'OutfitCanvas'>): ReactElement {
  const app = useApp();
  const runSave = useSaveAction();
  const closeScreen = useCloseScreen();
  const allItems = useData((data) => data.items);
  const [outfitId] = useState(() => route.params?.outfitId ?? app.services.createId());
  const [outfit] = useState(() => app.data.getState().outfits.get(outfitId));
  const [itemIds, setItemIds] = useState(outfit?.itemIds ?? []);
  // Null until the user moves something, so that adding an item rearranges the whole flat lay.
  const [customPlacements, setCustomPlacements] = useState(outfit?.placements ?? null);
  const [hasChanges, setHasChanges] = useState(false);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const [openSheet, setOpenSheet] = useState<'items' | 'details' | null>(outfit ? null : 'items');
  const disableRemovalGuard = useDiscardWarning({ hasChanges });

  const items = useMemo(() => getRecords(allItems, itemIds), [allItems, itemIds]);
  const placements = useMemo(() => customPlacements ?? arrangeFlatLay(items), [customPlacements, items]);
  const selectedItem = items.find((item) => item.id === selectedItemId);
  const canSave = items.length >= MIN_OUTFIT_SIZE;

  const updateCanvas = (nextItemIds: string[], nextPlacements: Placement[] | null): void => {
    setItemIds(nextItemIds);
    setCustomPlacements(nextPlacements);
    setHasChanges(true);
  };
  const changePlacements = (next: Placement[]): void =>
    updateCanvas(
      next.map(({ itemId }) => itemId),
      next,
    );
  const changeItems = (nextItemIds: string[]): void => {
    updateCanvas(
      nextItemIds,
      customPlacements && placeItems(getRecords(allItems, nextItemIds), customPlacements),
    );
    setOpenSheet(null);
  };
  const saveOutfit = async ({ name, occasion }: OutfitDetails): Promise<void> => {
    if (!(await runSave(saveCanvasOutfit(app, outfitId, placements, { name, occasion })))) return;
    const plannedDate = route.params?.plannedDate;
    if (plannedDate && !(await runSave(planOutfit(app, plannedDate, outfitId)))) return;
    playSuccessHaptic();
    disableRemovalGuard();
    closeScreen();
  };

  const header = (
    <StackHeader isModal title={outfit ? outfit.name : 'New outfit'}>
      <IconButton
        icon={WandSparkles}
        label="Tidy up"
        isDisabled={customPlacements === null}
        onPress={() => updateCanvas(itemIds, null)}
      />
    </StackHeader>
  );
  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Items"
        icon={Plus}
        variant="secondary"
        onPress={() => setOpenSheet('items')}
        style={styles.button}
      />
      <Button
        label="Save outfit"
        isDisabled={!canSave}
        onPress={() => (outfit ? saveOutfit(outfit) : setOpenSheet('details'))}
        style={styles.button}
      />
    </View>
  );

  return (
    <Screen isScrollable={items.length === 0} header={header} footer={footer}>
      {items.length === 0 ? (
        <EmptyState
          illustrations={['striped-shirt', 'dark-jeans', 'white-sneakers']}
          title="A blank canvas"
          message="Choose 2 to 6 items from your closet, then arrange them your way."
        />
      ) : (
        <>
          <CanvasBoard
            items={items}
            placements={placements}
            selectedItemId={selectedItemId}
            onSelect={setSelectedItemId}
            onChange={changePlacements}
          />
          <View style={styles.tools}>
            {selectedItem ? (
              <CanvasToolbar item={selectedItem} placements={placements} onChange={changePlacements} />
            ) : (
              <AppText color="textSecondary" isCentered maxFontSizeMultiplier={1.4} style={styles.hint}>
                {canSave
                  ? 'Drag an item to move it. Tap it, then pinch or twist to resize and rotate.'
                  : 'Add one more item to save this outfit.'}
              </AppText>
            )}
          </View>
        </>
      )}
      {openSheet === 'items' && (
        <OutfitItemsSheet
          title="Choose items"
          initialItemIds={itemIds}
          onDone={changeItems}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'details' && (
        <OutfitDetailsSheet
          title="Name your outfit"
          initialDetails={NEW_OUTFIT_DETAILS}
          onSave={saveOutfit}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Reserves the toolbar's height, so the board keeps its size when an item is selected.
  tools: { minHeight: 160 },
  hint: { padding: SPACING.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
