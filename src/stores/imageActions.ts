import { findItemOrDraft } from '../domain/drafts';
import { getDisplayedImagePath, getImagePaths } from '../domain/garments';
import type { ImageFormat, PickedPhoto, RenderOptions } from '../services/photoService';
import type { ItemImages, SourceImages } from '../types/item';
import type { AppContext } from './appContext';
import { removeImageFiles } from './itemActions';

const PHOTO_EDGE = 1024;
const THUMBNAIL_EDGE = 384;
const MAX_UPLOAD_BYTES = 4_000_000;
const FILE_EXTENSIONS = { jpeg: 'jpg', png: 'png' };

/** The scope of `runImageTransaction`. `fileNames` collects every file that may need removal at its end. */
export interface ImageTransaction {
  app: AppContext;
  fileNames: string[];
}

export function getImageFormat(fileName: string): ImageFormat {
  return fileName.endsWith('.png') ? 'png' : 'jpeg';
}

/**
 * Runs `task`, which writes image files and then the record `itemId`. Afterwards, also on failure, removes
 * the previous and the new files that the record does not name. So a record never names a missing file.
 */
export async function runImageTransaction<Result>(
  app: AppContext,
  itemId: string,
  task: (transaction: ImageTransaction) => Promise<Result>,
): Promise<Result> {
  const getReferencedFileNames = (): string[] => {
    const item = findItemOrDraft(app.data.getState(), itemId);
    return item ? getImagePaths(item) : [];
  };
  const fileNames = getReferencedFileNames();
  try {
    return await task({ app, fileNames });
  } finally {
    const referencedFileNames = getReferencedFileNames();
    await removeImageFiles(
      app,
      fileNames.filter((fileName) => !referencedFileNames.includes(fileName)),
    );
  }
}

/** Never rejects: the system clears the cache directory when a file stays. */
export async function removeTemporaryFile(app: AppContext, uri: string): Promise<void> {
  await app.services.photos.removeTemporaryFile(uri).catch(() => undefined);
}

function createFileName({ app, fileNames }: ImageTransaction, format: ImageFormat): string {
  const fileName = `${app.services.createId()}.${FILE_EXTENSIONS[format]}`;
  fileNames.push(fileName);
  return fileName;
}

async function writeRenderedImage(
  transaction: ImageTransaction,
  sourceUri: string,
  options: RenderOptions,
): Promise<{ fileName: string; aspectRatio: number }> {
  const { photos, images } = transaction.app.services;
  const { uri, width, height } = await photos.renderImage(sourceUri, options);
  const fileName = createFileName(transaction, options.format);
  await images.copyFrom(uri, fileName).finally(() => removeTemporaryFile(transaction.app, uri));
  return { fileName, aspectRatio: width / height };
}

/** Writes `photo` at upload size: as PNG when it is one and fits the upload limit, otherwise as JPEG. */
export async function writePhoto(
  transaction: ImageTransaction,
  { uri, format }: PickedPhoto,
  rotation = 0,
): Promise<SourceImages> {
  const { fileName } = await writeRenderedImage(transaction, uri, { format, rotation, maxEdge: PHOTO_EDGE });
  if (
    format === 'png' &&
    (await transaction.app.services.images.readBytes(fileName)).length > MAX_UPLOAD_BYTES
  ) {
    return writePhoto(transaction, { uri, format: 'jpeg' }, rotation);
  }
  return { imageOriginalPath: fileName, imageCutoutPath: null, prefersOriginalImage: false };
}

export async function writeCutout(transaction: ImageTransaction, base64: string): Promise<string> {
  const fileName = createFileName(transaction, 'png');
  await transaction.app.services.images.writeBase64(fileName, base64);
  return fileName;
}

export async function writeRotatedImages(
  transaction: ImageTransaction,
  { imageOriginalPath, imageCutoutPath, prefersOriginalImage }: SourceImages,
  rotation: number,
): Promise<SourceImages> {
  const writeRotatedImage = async (fileName: string): Promise<string> => {
    const uri = transaction.app.services.images.getUri(fileName);
    const options = { format: getImageFormat(fileName), maxEdge: PHOTO_EDGE, rotation };
    return (await writeRenderedImage(transaction, uri, options)).fileName;
  };
  return {
    imageOriginalPath: await writeRotatedImage(imageOriginalPath),
    imageCutoutPath: imageCutoutPath && (await writeRotatedImage(imageCutoutPath)),
    prefersOriginalImage,
  };
}

/** Writes the thumbnail of the displayed image and returns the complete image fields of a record. */
export async function writeThumbnail(
  transaction: ImageTransaction,
  { imageOriginalPath, imageCutoutPath, prefersOriginalImage }: SourceImages,
): Promise<ItemImages> {
  const sources = { imageOriginalPath, imageCutoutPath, prefersOriginalImage };
  const displayedPath = getDisplayedImagePath(sources);
  const { fileName, aspectRatio } = await writeRenderedImage(
    transaction,
    transaction.app.services.images.getUri(displayedPath),
    { format: getImageFormat(displayedPath), maxEdge: THUMBNAIL_EDGE },
  );
  return { ...sources, imageThumbnailPath: fileName, imageAspectRatio: aspectRatio };
}
