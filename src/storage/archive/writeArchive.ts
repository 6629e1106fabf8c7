import { buf as computeChecksum } from 'crc-32';
import { strToU8, Zip, type ZipInputFile } from 'fflate';

import { getImagePaths } from '../../domain/garments';
import type { ArchiveWriter } from '../../services/archiveFileService';
import type { ImageStore } from '../../services/imageStore';
import type { StoredData } from '../../types/storedData';
import { IMAGE_DIRECTORY, MANIFEST_FILE_NAME, serializeManifest } from './archiveFormat';
import { transferFiles, type TransferOptions } from './transferLoop';

interface ArchiveContent {
  data: StoredData;
  images: ImageStore;
  exportedAt: Date;
}

/**
 * Streams a ZIP into `writer`, holding one image in memory at a time. A missing image file is skipped.
 * Entries are stored without compression: JPEG and PNG do not shrink, and deflate is slow on Hermes.
 */
export async function writeArchive(
  writer: ArchiveWriter,
  { data, images, exportedAt }: ArchiveContent,
  options: TransferOptions,
): Promise<void> {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writer.appendBytes(chunk);
  });

  function appendEntry(path: string, bytes: Uint8Array): number {
    // fflate's ZipPassThrough does the same, with a checksum that is about half as fast without a JIT.
    const entry: ZipInputFile = {
      filename: path,
      size: bytes.length,
      crc: computeChecksum(bytes),
      compression: 0,
      mtime: exportedAt,
    };
    zip.add(entry);
    entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
    return bytes.length;
  }

  const storedPaths = new Set(await images.listFileNames());
  const imagePaths = new Set([...data.items.values()].flatMap(getImagePaths));
  appendEntry(MANIFEST_FILE_NAME, strToU8(serializeManifest(data, exportedAt)));
  await transferFiles(
    [...imagePaths].filter((path) => storedPaths.has(path)),
    async (path) => appendEntry(IMAGE_DIRECTORY + path, await images.readBytes(path)),
    options,
  );
  zip.end();
}
