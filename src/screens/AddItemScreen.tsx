import { StackActions, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';

import { Button } from '../components/common/Button';
import { StackHeader } from '../components/common/Headers';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { useToast } from '../components/common/ToastProvider';
import { AnalysisProgress } from '../components/itemForm/AnalysisProgress';
import { ItemForm } from '../components/itemForm/ItemForm';
import { findItemOrDraft } from '../domain/drafts';
import { useAnalysisPauseReason } from '../hooks/useAnalysisStatus';
import { useApp, useData } from '../hooks/useApp';
import { useDiscardWarning } from '../hooks/useDiscardWarning';
import { useItemForm } from '../hooks/useItemForm';
import { useContinuousCapture } from '../hooks/useContinuousCapture';
import { PHOTO_FAILED_MESSAGE } from '../hooks/usePhotoPicker';
import { useSaveAction } from '../hooks/useSaveAction';
import { useSaveDrafts } from '../hooks/useSaveDrafts';
import type { PickedPhoto } from '../services/photoService';
import { discardDrafts } from '../stores/draftActions';
import { removeTemporaryFile } from '../stores/imageActions';
import { saveItemChanges } from '../stores/itemEditActions';
import type { Item } from '../types/item';
import type { StackScreenProps } from '../types/navigation';

const TITLE = 'New item';

function DraftReview({ draft }: { draft: Item }): ReactElement {
  const app = useApp();
  const navigation = useNavigation();
  const showToast = useToast();
  const runSave = useSaveAction();
  const capturePhotos = useContinuousCapture();
  const pauseReason = useAnalysisPauseReason();
  const form = useItemForm(draft);
  const disableRemovalGuard = useDiscardWarning({
    hasChanges: true,
    title: 'Discard this item?',
    message: "It isn't in your closet yet, so the photo and its details will be removed.",
    onDiscard: () => runSave(discardDrafts(app, [draft.id])),
  });
  const saveDrafts = useSaveDrafts(disableRemovalGuard);
  // An automatic retry must not replace the form, which may hold typed text.
  const [hasPaused, setHasPaused] = useState(false);
  if (pauseReason && !hasPaused) setHasPaused(true);
  const showsProgress = form.storedItem.aiStatus === 'pending' && !hasPaused && !form.hasChanges;

  async function saveToCloset(): Promise<void> {
    if (await form.saveChanges()) await saveDrafts([draft.id]);
  }

  async function replacePhoto(replacement: PickedPhoto): Promise<void> {
    try {
      await saveItemChanges(app, draft.id, { fieldEdits: [], photoEdits: { replacement } });
      form.setPhotoEdits({});
      setHasPaused(false);
    } catch {
      showToast(PHOTO_FAILED_MESSAGE);
      await removeTemporaryFile(app, replacement.uri);
    }
  }

  async function switchToBulkAdd(): Promise<void> {
    if (form.hasChanges && !(await form.saveChanges())) return;
    disableRemovalGuard();
    navigation.dispatch(StackActions.replace('BulkAdd'));
    await capturePhotos();
  }

  return (
    <Screen
      isScrollable
      header={
        <StackHeader title={TITLE} isModal>
          <IconButton icon={Camera} label="Keep shooting" onPress={switchToBulkAdd} />
        </StackHeader>
      }
      footer={
        <Button
          label={showsProgress ? 'Save now, finish later' : 'Save to closet'}
          variant={showsProgress ? 'secondary' : 'primary'}
          isLoading={form.isSaving}
          onPress={saveToCloset}
        />
      }
    >
      {showsProgress ? (
        <AnalysisProgress item={draft} />
      ) : (
        <ItemForm form={form} onReplacePhoto={replacePhoto} />
      )}
    </Screen>
  );
}

export function AddItemScreen({ route }: StackScreenProps<'AddItem'>): ReactElement {
  const draft = useData((data) => findItemOrDraft(data, route.params.draftId));
  // A discarded draft is gone before the closing transition ends.
  return draft ? <DraftReview draft={draft} /> : <Screen header={<StackHeader title={TITLE} isModal />} />;
}
