import { useNavigation } from '@react-navigation/native';

import { useToast } from '../components/common/ToastProvider';
import type { PickedPhoto } from '../services/photoService';
import { resumeAnalysis } from '../stores/analysisQueue';
import { addDraft, addDrafts, countRemainingItemSlots } from '../stores/draftActions';
import { useApp } from './useApp';
import { usePaywall } from './usePaywall';
import { PHOTO_FAILED_MESSAGE, usePhotoPicker } from './usePhotoPicker';

/** At the free limit, the three ways to add open the Paywall and continue after a purchase. */
interface AddItemActions {
  openAddMenu(): void;
  takePhoto(): void;
  choosePhotos(): void;
  /** Returns true when another item fits. Otherwise opens the Paywall and returns false. */
  checkItemLimit(actionAfterPurchase: () => void): boolean;
}

export function useAddItem(): AddItemActions {
  const app = useApp();
  const navigation = useNavigation();
  const openPaywall = usePaywall();
  const showToast = useToast();
  const picker = usePhotoPicker();

  function checkItemLimit(actionAfterPurchase: () => void): boolean {
    if (countRemainingItemSlots(app) > 0) return true;
    openPaywall('itemLimit', actionAfterPurchase);
    return false;
  }

  async function reviewPhotos(photos: PickedPhoto[]): Promise<void> {
    const [firstPhoto] = photos;
    if (!firstPhoto) return;
    if (photos.length > 1) {
      void addDrafts(app, photos);
      navigation.navigate('BulkAdd');
      return;
    }
    try {
      resumeAnalysis(app);
      navigation.navigate('AddItem', { draftId: await addDraft(app, firstPhoto) });
    } catch {
      showToast(PHOTO_FAILED_MESSAGE);
    }
  }

  function takePhoto(): void {
    if (checkItemLimit(takePhoto)) void picker.pickFromCamera().then(reviewPhotos);
  }

  function choosePhotos(): void {
    if (checkItemLimit(choosePhotos))
      void picker.pickFromLibrary({ allowsMultiple: true }).then(reviewPhotos);
  }

  function openAddMenu(): void {
    if (!checkItemLimit(openAddMenu)) return;
    picker.openSourceMenu({
      title: 'Add clothes',
      libraryLabel: 'Choose photos',
      onCamera: takePhoto,
      onLibrary: choosePhotos,
    });
  }

  return { openAddMenu, takePhoto, choosePhotos, checkItemLimit };
}
