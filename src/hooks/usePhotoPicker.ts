import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef } from 'react';
import { Linking } from 'react-native';

import { useActionSheet, useConfirm } from '../components/common/DialogProvider';
import { useToast } from '../components/common/ToastProvider';
import type { PickedPhoto } from '../services/photoService';
import { useApp } from './useApp';

export const PHOTO_FAILED_MESSAGE =
  "Couldn't add that photo. It may be damaged, or your phone may be out of space.";

/** The pickers resolve to an empty list after a cancellation, or after telling the user what failed. */
interface PhotoPicker {
  pickFromCamera(): Promise<PickedPhoto[]>;
  pickFromLibrary(options: { allowsMultiple: boolean }): Promise<PickedPhoto[]>;
  openSourceMenu(menu: SourceMenu): void;
}

interface SourceMenu {
  title: string;
  libraryLabel: string;
  onCamera: () => void;
  onLibrary: () => void;
}

export function usePhotoPicker(): PhotoPicker {
  const { photos } = useApp().services;
  const confirm = useConfirm();
  const showToast = useToast();
  const showActionSheet = useActionSheet();
  const isPickerOpen = useRef(false);

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Camera access is off',
      message:
        "Allow the camera in your phone's settings to photograph your clothes. You can still choose photos from your library.",
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await Linking.openSettings();
  }

  async function openCamera(): Promise<PickedPhoto[]> {
    try {
      const permission = await photos.requestCameraPermission();
      if (permission === 'granted') return await photos.takePhoto();
      if (permission === 'blocked') void offerSystemSettings();
      else showToast('Togs needs the camera to take a photo. You can choose one from your library instead.');
    } catch {
      showToast("Couldn't open the camera. Choose a photo from your library instead.");
    }
    return [];
  }

  async function openLibrary(options: { allowsMultiple: boolean }): Promise<PickedPhoto[]> {
    try {
      return await photos.choosePhotos(options);
    } catch {
      showToast("Couldn't load those photos. If they are stored in the cloud, check your connection.");
      return [];
    }
  }

  /** The system shows one picker at a time, so the second tap of a double tap is ignored. */
  async function runExclusively(openPicker: () => Promise<PickedPhoto[]>): Promise<PickedPhoto[]> {
    if (isPickerOpen.current) return [];
    isPickerOpen.current = true;
    const pickedPhotos = await openPicker();
    isPickerOpen.current = false;
    return pickedPhotos;
  }

  return {
    pickFromCamera: () => runExclusively(openCamera),
    pickFromLibrary: (options) => runExclusively(() => openLibrary(options)),
    openSourceMenu: ({ title, libraryLabel, onCamera, onLibrary }) =>
      showActionSheet({
        title,
        actions: [
          { label: 'Take photo', icon: Camera, onPress: onCamera },
          { label: libraryLabel, icon: Images, onPress: onLibrary },
        ],
      }),
  };
}
