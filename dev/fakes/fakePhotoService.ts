import type { PhotoService, PickedPhoto, RenderOptions } from '../../src/services/photoService';
import type { PermissionState } from '../../src/types/permission';

/** `renderImage` rejects for this photo. */
export const CORRUPT_PHOTO: PickedPhoto = { uri: 'file:///picker/corrupt.jpg', format: 'jpeg' };

export function buildPhoto(name: string): PickedPhoto {
  return { uri: `file:///picker/${name}`, format: name.endsWith('.png') ? 'png' : 'jpeg' };
}

interface FakePhotoService extends PhotoService {
  cameraPermission: PermissionState;
  /** Each `takePhoto` consumes one. When none is left, the user cancels. */
  cameraPhotos: PickedPhoto[];
  libraryPhotos: PickedPhoto[];
  pendingPhotos: PickedPhoto[];
  renderCalls: (RenderOptions & { uri: string })[];
  removedUris: string[];
}

export function createFakePhotoService(): FakePhotoService {
  const service: FakePhotoService = {
    cameraPermission: 'granted',
    cameraPhotos: [buildPhoto('camera.jpg')],
    libraryPhotos: [buildPhoto('shirt.jpg')],
    pendingPhotos: [],
    renderCalls: [],
    removedUris: [],
    requestCameraPermission: async () => service.cameraPermission,
    takePhoto: async () => service.cameraPhotos.splice(0, 1),
    choosePhotos: async ({ allowsMultiple }) =>
      service.libraryPhotos.slice(0, allowsMultiple ? undefined : 1),
    recoverPendingPhotos: async () => service.pendingPhotos.splice(0),
    async renderImage(uri, options) {
      if (uri === CORRUPT_PHOTO.uri) throw new Error(`Could not decode ${uri}`);
      const renderNumber = service.renderCalls.push({ uri, ...options });
      return {
        uri: `file:///cache/${renderNumber}.${options.format}`,
        width: options.maxEdge * 0.75,
        height: options.maxEdge,
      };
    },
    async removeTemporaryFile(uri) {
      service.removedUris.push(uri);
    },
  };
  return service;
}
