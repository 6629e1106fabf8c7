import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { StackHeader } from '../components/common/Headers';
import { Screen } from '../components/common/Screen';
import { ItemForm } from '../components/itemForm/ItemForm';
import { findItemOrDraft } from '../domain/drafts';
import { useApp, useData } from '../hooks/useApp';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useDiscardWarning } from '../hooks/useDiscardWarning';
import { useItemForm } from '../hooks/useItemForm';
import { playSuccessHaptic } from '../services/haptics';
import type { PickedPhoto } from '../services/photoService';
import { removeTemporaryFile } from '../stores/imageActions';
import type { Item } from '../types/item';
import type { StackScreenProps } from '../types/navigation';

const header = <StackHeader title="Edit item" isModal />;

function ItemEditor({ item }: { item: Item }): ReactElement {
  const app = useApp();
  const closeScreen = useCloseScreen();
  const form = useItemForm(item);
  const { replacement } = form.photoEdits;
  const disableRemovalGuard = useDiscardWarning({
    hasChanges: form.hasChanges,
    onDiscard: () => replacement && removeTemporaryFile(app, replacement.uri),
  });

  function replacePhoto(photo: PickedPhoto): void {
    if (replacement) void removeTemporaryFile(app, replacement.uri);
    form.setPhotoEdits({ replacement: photo });
  }

  async function saveAndClose(): Promise<void> {
    if (!(await form.saveChanges())) return;
    playSuccessHaptic();
    disableRemovalGuard();
    closeScreen();
  }

  return (
    <Screen
      isScrollable
      header={header}
      footer={<Button label="Save changes" isLoading={form.isSaving} onPress={saveAndClose} />}
    >
      <ItemForm form={form} onReplacePhoto={replacePhoto} />
    </Screen>
  );
}

/** Edits a closet item, or a draft of a bulk add. */
export function EditItemScreen({ route }: StackScreenProps<'EditItem'>): ReactElement {
  const item = useData((data) => findItemOrDraft(data, route.params.itemId));
  if (item) return <ItemEditor item={item} />;
  return (
    <Screen header={header}>
      <EmptyState icon={SearchX} title="This item is gone" message="It's no longer in your closet." />
    </Screen>
  );
}
