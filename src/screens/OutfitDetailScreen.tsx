import Check from 'lucide-react-native/icons/check';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemTile } from '../components/closet/ItemTile';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Columns } from '../components/common/Columns';
import { useConfirm } from '../components/common/DialogProvider';
import { StackHeader } from '../components/common/Headers';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { OutfitDetailsSheet } from '../components/outfit/OutfitDetailsSheet';
import { ShareableFlatLay } from '../components/outfit/ShareableFlatLay';
import { OCCASION_LABELS } from '../data/labels';
import { formatLongDate, toLocalDate } from '../domain/dates';
import { formatCount } from '../domain/text';
import { isOutfitWorn } from '../domain/wear';
import { useApp, useData, useSession } from '../hooks/useApp';
import { useOpenItem } from '../hooks/useOpenItem';
import { useOutfitItems } from '../hooks/useOutfitItems';
import { useRetainedRecord } from '../hooks/useRetainedRecord';
import { useSaveAction } from '../hooks/useSaveAction';
import { useShareImage } from '../hooks/useShareImage';
import { playImpactHaptic, playSuccessHaptic } from '../services/haptics';
import { deleteOutfit, updateOutfitDetails, type OutfitDetails } from '../stores/outfitActions';
import { markOutfitWorn, unmarkOutfitWorn } from '../stores/wearActions';
import { SPACING } from '../styles/metrics';
import type { StackScreenProps } from '../types/navigation';

export function OutfitDetailScreen({
  navigation,
  route,
}: StackScreenProps<'OutfitDetail'>): ReactElement | null {
  const { outfitId } = route.params;
  const app = useApp();
  const runSave = useSaveAction();
  const confirm = useConfirm();
  const openItem = useOpenItem();
  const today = useSession((session) => session.today);
  const isWornToday = useData((data) => isOutfitWorn(data.wearRecords.get(today), outfitId));
  const storedOutfit = useData((data) => data.outfits.get(outfitId));
  const outfit = useRetainedRecord(storedOutfit?.saved ? storedOutfit : undefined);
  const items = useOutfitItems(outfit?.itemIds ?? []);
  const flatLayRef = useRef<View>(null);
  const shareImage = useShareImage(flatLayRef);
  const [isRenaming, setIsRenaming] = useState(false);
  if (!outfit) return null;

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: 'Delete this outfit?',
      message: 'The clothes stay in your closet, and the days you wore it stay in your calendar.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    playImpactHaptic();
    await runSave(deleteOutfit(app, outfitId));
  };
  const saveDetails = async (details: OutfitDetails): Promise<void> => {
    if (await runSave(updateOutfitDetails(app, outfitId, details))) setIsRenaming(false);
  };
  const wearToday = async (): Promise<void> => {
    if (await runSave(markOutfitWorn(app, outfit, today))) playSuccessHaptic();
  };

  const header = (
    <StackHeader>
      <IconButton icon={Share} label="Share as image" onPress={shareImage} />
      <IconButton
        icon={LayoutDashboard}
        label="Edit on canvas"
        onPress={() => navigation.navigate('OutfitCanvas', { outfitId })}
      />
      <IconButton icon={Trash} label="Delete" onPress={confirmDeletion} />
    </StackHeader>
  );
  const footer = isWornToday ? (
    <Button
      label="Worn today"
      detail="Undo"
      icon={Check}
      variant="secondary"
      onPress={() => runSave(unmarkOutfitWorn(app, outfitId, today))}
    />
  ) : (
    <Button label="Wear today" onPress={wearToday} />
  );

  return (
    <Screen isScrollable header={header} footer={footer}>
      <ShareableFlatLay ref={flatLayRef} outfit={outfit} />
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {outfit.name}
          </AppText>
          <AppText color="textSecondary">{`${OCCASION_LABELS[outfit.occasion]} · ${formatLongDate(toLocalDate(outfit.createdAt))}`}</AppText>
        </View>
        <IconButton icon={Pencil} label="Rename" onPress={() => setIsRenaming(true)} />
      </View>
      {outfit.reason !== null && <AppText style={styles.reason}>{outfit.reason}</AppText>}
      <SectionHeader title={formatCount(items.length, 'item')} />
      <Columns columnCount={items.length === 4 ? 4 : 3}>
        {items.map((item) => (
          <ItemTile key={item.id} item={item} onPress={openItem} />
        ))}
      </Columns>
      {isRenaming && (
        <OutfitDetailsSheet
          title="Rename outfit"
          initialDetails={outfit}
          onSave={saveDetails}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.md },
  titles: { flex: 1 },
  reason: { marginTop: SPACING.sm },
});
