import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { createPhonePhotoService } from './photoService';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const photos = createPhonePhotoService();
const HEIC_ASSET = { uri: 'file:///a.heic', mimeType: 'image/heic' };

function mockDecodedImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/out' })),
    release: jest.fn(),
  };
  const context = {
    rotate: jest.fn(),
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

describe('picking', () => {
  it('stores HEIC and JPEG as JPEG, and formats with transparency as PNG', async () => {
    const assets = ['image/heic', 'image/jpeg', undefined, 'image/png', 'image/webp'].map((mimeType) => ({
      mimeType,
    }));
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

    const picked = await photos.choosePhotos({ allowsMultiple: true });

    expect(picked.map(({ format }) => format)).toEqual(['jpeg', 'jpeg', 'jpeg', 'png', 'png']);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
    });
  });

  it('returns no photo when the camera is cancelled', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.takePhoto()).toEqual([]);
  });

  it('reports a camera permission that cannot be requested again as blocked', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain: false,
    });
    expect(await photos.requestCameraPermission()).toBe('blocked');
  });

  it.each([
    ['a photo', { canceled: false, assets: [HEIC_ASSET] }, [{ uri: HEIC_ASSET.uri, format: 'jpeg' }]],
    ['an error object', { code: 'E_FAILED', message: 'Failed' }, []],
    ['null', null, []],
  ])('handles a pending result that is %s', async (_name, result, expected) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await photos.recoverPendingPhotos()).toEqual(expected);
  });
});

describe('renderImage', () => {
  it.each([
    [4032, 3024, { width: 1024 }],
    [3024, 4032, { height: 1024 }],
  ])('limits the long edge of a %d x %d image', async (width, height, expectedSize) => {
    const { context } = mockDecodedImage(width, height);
    await photos.renderImage('file:///a', { format: 'jpeg', maxEdge: 1024 });
    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('re-encodes a small image without enlarging it', async () => {
    const { context, image } = mockDecodedImage(600, 800);
    await photos.renderImage('file:///a', { format: 'png', maxEdge: 1024 });
    expect(context.resize).not.toHaveBeenCalled();
    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
  });

  it('rotates', async () => {
    const { context } = mockDecodedImage(600, 800);
    await photos.renderImage('file:///a', { format: 'jpeg', maxEdge: 1024, rotation: 90 });
    expect(context.rotate).toHaveBeenCalledWith(90);
  });

  it('releases the native bitmaps when saving fails', async () => {
    const { context, image } = mockDecodedImage(600, 800);
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(photos.renderImage('file:///a', { format: 'jpeg', maxEdge: 1024 })).rejects.toThrow(
      'ENOSPC',
    );
    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});

it('deletes a temporary file', async () => {
  const deletedUris = [];
  File.mockImplementation((uri) => ({ delete: () => deletedUris.push(uri) }));
  await photos.removeTemporaryFile('file:///cache/a.jpg');
  expect(deletedUris).toEqual(['file:///cache/a.jpg']);
});
