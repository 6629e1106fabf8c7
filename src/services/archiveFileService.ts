import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Random access to a picked file, which can be larger than memory. */
export interface ArchiveReader {
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface ArchiveWriter {
  appendBytes(bytes: Uint8Array): void;
  /** Closes the file and returns its URI. */
  finish(): string;
  /** Closes and deletes the file. */
  discard(): void;
}

export interface ArchiveFileService {
  /** Creates a temporary file, and deletes the one from the previous export. */
  createArchive(fileName: string): ArchiveWriter;
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickArchive(): Promise<ArchiveReader | null>;
  /** Deletes every temporary file: exports, picked photos and cached images. */
  clearCaches(): Promise<void>;
}

function createArchive(fileName: string): ArchiveWriter {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    appendBytes: (bytes) => handle.writeBytes(bytes),
    finish() {
      handle.close();
      return file.uri;
    },
    discard() {
      handle.close();
      file.delete();
    },
  };
}

async function pickArchive(): Promise<ArchiveReader | null> {
  // No MIME filter: mail apps and cloud drives label ZIP files inconsistently.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets?.[0]) return null;
  const cachedCopy = new File(assets[0].uri);
  const handle = cachedCopy.open(FileMode.ReadOnly);
  return {
    byteCount: cachedCopy.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close() {
      handle.close();
      if (cachedCopy.exists) cachedCopy.delete();
    },
  };
}

async function clearCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  // The iOS cache directory also holds system-owned entries, whose deletion fails.
  await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
}

export function createPhoneArchiveFileService(): ArchiveFileService {
  return { createArchive, pickArchive, clearCaches };
}
