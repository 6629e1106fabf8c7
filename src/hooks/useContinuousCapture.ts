import { addDrafts } from '../stores/draftActions';
import { useApp } from './useApp';
import { usePhotoPicker } from './usePhotoPicker';

/** Returns a function that reopens the camera after each photo until the user cancels, and adds each as a draft. */
export function useContinuousCapture(): () => Promise<void> {
  const app = useApp();
  const picker = usePhotoPicker();
  return async function capturePhotos() {
    let photos = await picker.pickFromCamera();
    while (photos.length > 0) {
      void addDrafts(app, photos);
      photos = await picker.pickFromCamera();
    }
  };
}
