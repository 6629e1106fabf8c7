import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PermissionState } from '../types/permission';
import { toPermissionState } from './permissions';

export type ImageFormat = 'jpeg' | 'png';

/** A temporary file from the camera or the library. */
export interface PickedPhoto {
  uri: string;
  /** The format to store it in: `png` for a source format that can be transparent. */
  format: ImageFormat;
}

export interface RenderOptions {
  format: ImageFormat;
  /** In pixels. A smaller image is not enlarged. */
  maxEdge: number;
  /** Clockwise, in degrees. */
  rotation?: number;
}

export interface RenderedImage {
  uri: string;
  width: number;
  height: number;
}

/** The pickers resolve to an empty list when the user cancels. */
export interface PhotoService {
  requestCameraPermission(): Promise<PermissionState>;
  takePhoto(): Promise<PickedPhoto[]>;
  choosePhotos(options: { allowsMultiple: boolean }): Promise<PickedPhoto[]>;
  /** Returns the photos of a picker that was open when Android destroyed the activity. */
  recoverPendingPhotos(): Promise<PickedPhoto[]>;
  /** Re-encodes to a temporary file, which applies the EXIF orientation and drops all metadata. */
  renderImage(uri: string, options: RenderOptions): Promise<RenderedImage>;
  removeTemporaryFile(uri: string): Promise<void>;
}

const JPEG_QUALITY = 0.85;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };
/** Transparent pixels saved as JPEG can turn black. */
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp'];

function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, mimeType }) => ({
    uri,
    format: TRANSPARENT_MIME_TYPES.includes(mimeType ?? '') ? 'png' : 'jpeg',
  }));
}

async function renderImage(
  uri: string,
  { format, maxEdge, rotation }: RenderOptions,
): Promise<RenderedImage> {
  const context = ImageManipulator.manipulate(uri);
  try {
    if (rotation) context.rotate(rotation);
    // The picker's width and height can precede the EXIF orientation, so the decoded image is measured.
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxEdge) {
      context.resize(image.width >= image.height ? { width: maxEdge } : { height: maxEdge });
      image.release();
      image = await context.renderAsync();
    }
    return await image
      .saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY })
      .finally(() => image.release());
  } finally {
    // The garbage collector does not see the size of a native bitmap, and a bulk add decodes many.
    context.release();
  }
}

export function createPhonePhotoService(): PhotoService {
  return {
    requestCameraPermission: async () => toPermissionState(await ImagePicker.requestCameraPermissionsAsync()),
    takePhoto: async () => toPickedPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] })),
    choosePhotos: async ({ allowsMultiple }) =>
      toPickedPhotos(
        await ImagePicker.launchImageLibraryAsync({
          mediaTypes: ['images'],
          allowsMultipleSelection: allowsMultiple,
        }),
      ),
    async recoverPendingPhotos() {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? toPickedPhotos(result) : [];
    },
    renderImage,
    removeTemporaryFile: async (uri) => new File(uri).delete(),
  };
}
