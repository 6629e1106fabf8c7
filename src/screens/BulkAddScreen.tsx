import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BatchStatus } from '../components/bulkAdd/BatchStatus';
import { DraftTile, DraftTileSkeleton } from '../components/bulkAdd/DraftTile';
import { Button } from '../components/common/Button';
import { useConfirm } from '../components/common/DialogProvider';
import { EmptyState } from '../components/common/EmptyState';
import { Grid } from '../components/common/Grid';
import { StackHeader } from '../components/common/Headers';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { countRemainingItems } from '../domain/limits';
import { compareNewestFirst } from '../domain/records';
import { formatCount } from '../domain/text';
import { useAnalysis } from '../hooks/useAnalysisStatus';
import { useApp, useData, useIsPremium } from '../hooks/useApp';
import { useContinuousCapture } from '../hooks/useContinuousCapture';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { PHOTO_FAILED_MESSAGE, usePhotoPicker } from '../hooks/usePhotoPicker';
import { useSaveAction } from '../hooks/useSaveAction';
import { useSaveDrafts } from '../hooks/useSaveDrafts';
import { addDrafts, clearFailedImports, discardDrafts } from '../stores/draftActions';
import { SPACING } from '../styles/metrics';
import type { Item } from '../types/item';
import type { StackScreenProps } from '../types/navigation';

function getSaveLabel(photoCount: number, remainingItemCount: number): string {
  if (remainingItemCount === 0) return 'Upgrade to save';
  if (remainingItemCount < photoCount) return `Save ${remainingItemCount} of ${photoCount}`;
  return photoCount === 1 ? 'Save to closet' : `Save all ${photoCount}`;
}

/** Closing this screen keeps the drafts, which the Closet offers to resume. */
export function BulkAddScreen({ navigation }: StackScreenProps<'BulkAdd'>): ReactElement {
  const app = useApp();
  const confirm = useConfirm();
  const runSave = useSaveAction();
  const saveDrafts = useSaveDrafts();
  const columnCount = useIsLargeText() ? 2 : 3;
  const picker = usePhotoPicker();
  const capturePhotos = useContinuousCapture();
  const drafts = [...useData((data) => data.drafts).values()].sort((first, second) =>
    compareNewestFirst(second, first),
  );
  const remainingItemCount = countRemainingItems(
    useData((data) => data.items.size),
    useIsPremium(),
  );
  const importingCount = useAnalysis((state) => state.importingPhotoCount);
  const hasFailedImports = useAnalysis((state) => state.failedImportCount > 0);
  const draftIds = drafts.map(({ id }) => id);
  const photoCount = drafts.length + importingCount;
  const placeholders = Array.from({ length: importingCount }, (_, index) => ({
    id: `placeholder-${drafts.length + index}`,
  }));

  useEffect(() => () => clearFailedImports(app), [app]);

  const confirmDiscard = useCallback(
    async (ids: string[]) => {
      const isConfirmed = await confirm({
        title: ids.length === 1 ? 'Discard this photo?' : `Discard all ${formatCount(ids.length, 'photo')}?`,
        message: 'Nothing in your closet or your photo library changes.',
        confirmLabel: 'Discard',
        isDestructive: true,
      });
      return isConfirmed && runSave(discardDrafts(app, ids));
    },
    [app, confirm, runSave],
  );
  const removeDraft = useCallback(({ id }: Item) => confirmDiscard([id]), [confirmDiscard]);
  const editDraft = useCallback(
    ({ id }: Item) => navigation.navigate('EditItem', { itemId: id }),
    [navigation],
  );

  async function discardAll(): Promise<void> {
    if (await confirmDiscard(draftIds)) navigation.goBack();
  }

  async function choosePhotos(): Promise<void> {
    await addDrafts(app, await picker.pickFromLibrary({ allowsMultiple: true }));
  }

  if (photoCount === 0) {
    return (
      <Screen isScrollable header={<StackHeader title="New items" isModal />}>
        <EmptyState
          illustrations={['striped-shirt', 'olive-sweater', 'dark-jeans']}
          title="No photos to review"
          message={
            hasFailedImports
              ? PHOTO_FAILED_MESSAGE
              : 'Add as many as you like, one piece of clothing in each.'
          }
        >
          <Button label="Choose photos" icon={Images} onPress={choosePhotos} />
          <Button label="Take photos" icon={Camera} variant="secondary" onPress={capturePhotos} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader title="New items" isModal>
          <IconButton icon={Trash} label="Discard all" isDisabled={importingCount > 0} onPress={discardAll} />
        </StackHeader>
      }
      footer={
        <View style={styles.footer}>
          <IconButton icon={Camera} label="Keep shooting" onPress={capturePhotos} />
          <IconButton icon={Images} label="Choose more photos" onPress={choosePhotos} />
          <Button
            label={importingCount > 0 ? 'Adding photos…' : getSaveLabel(photoCount, remainingItemCount)}
            isDisabled={importingCount > 0}
            onPress={() => saveDrafts(draftIds)}
            style={styles.saveButton}
          />
        </View>
      }
    >
      <Grid<Item | { id: string }>
        entries={[...drafts, ...placeholders]}
        columnCount={columnCount}
        ListHeaderComponent={
          <BatchStatus
            photoCount={photoCount}
            analyzedCount={drafts.filter(({ aiStatus }) => aiStatus !== 'pending').length}
            overLimitCount={Math.max(0, photoCount - remainingItemCount)}
          />
        }
        renderEntry={(entry) =>
          'aiStatus' in entry ? (
            <DraftTile draft={entry} onPress={editDraft} onRemove={removeDraft} />
          ) : (
            <DraftTileSkeleton />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  saveButton: { flex: 1 },
});
