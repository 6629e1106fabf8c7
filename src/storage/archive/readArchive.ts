import { strFromU8 } from 'fflate';

import { getImagePaths } from '../../domain/garments';
import type { ArchiveReader } from '../../services/archiveFileService';
import type { Backup } from '../../types/backup';
import { ArchiveError } from './archiveError';
import { IMAGE_DIRECTORY, MANIFEST_FILE_NAME, MAX_ARCHIVE_GIGABYTES, parseManifest } from './archiveFormat';
import { checkZipEntry, readZipEntries, readZipEntry, type ZipEntry } from './zipReader';

const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_GIGABYTES * 1024 ** 3;
/** An absolute path, a drive letter, or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface Archive {
  backup: Backup;
  /** File names of the images that the backup's items refer to and the archive holds. */
  imagePaths: ReadonlySet<string>;
  readImage(path: string): Promise<Uint8Array>;
}

function checkArchiveSize(byteCount: number): void {
  if (byteCount > MAX_ARCHIVE_BYTES) {
    throw new ArchiveError('archiveTooLarge', `size is ${byteCount}; the maximum is ${MAX_ARCHIVE_BYTES}`);
  }
}

/** The manifest can be at any depth, because macOS and Windows add a parent directory when they zip one. */
function findManifestEntry(entries: readonly ZipEntry[]): ZipEntry {
  const [entry, ...others] = entries.filter(({ path }) => `/${path}`.endsWith(`/${MANIFEST_FILE_NAME}`));
  if (!entry) throw new ArchiveError('unknownFormat', `the archive has no ${MANIFEST_FILE_NAME}`);
  if (others.length > 0) {
    throw new ArchiveError('multipleBackups', `the archive has ${others.length + 1} manifests`);
  }
  return entry;
}

/** Validates the archive's structure and records. Images are read, and their checksums verified, on demand. */
export async function readArchive(file: ArchiveReader): Promise<Archive> {
  checkArchiveSize(file.byteCount);
  const entries = await readZipEntries(file);
  const unsafeEntry = entries.find(({ path }) => UNSAFE_PATH_PATTERN.test(path));
  if (unsafeEntry)
    throw new ArchiveError('unsafePath', `entry "${unsafeEntry.path}" is absolute or has a ".." segment`);
  checkArchiveSize(entries.reduce((byteCount, entry) => byteCount + entry.size, 0));

  const manifestEntry = findManifestEntry(entries);
  const backup = parseManifest(strFromU8(await readZipEntry(file, manifestEntry)));

  const imageDirectory = manifestEntry.path.slice(0, -MANIFEST_FILE_NAME.length) + IMAGE_DIRECTORY;
  const entriesByPath = new Map(entries.map((entry) => [entry.path, entry]));
  const imageEntries = new Map<string, ZipEntry>();
  for (const path of [...backup.items.values()].flatMap(getImagePaths)) {
    const entry = entriesByPath.get(imageDirectory + path);
    if (entry) imageEntries.set(path, entry);
  }
  imageEntries.forEach(checkZipEntry);

  return {
    backup,
    imagePaths: new Set(imageEntries.keys()),
    async readImage(path) {
      const entry = imageEntries.get(path);
      if (!entry) throw new Error(`path "${path}" is not in imagePaths`);
      return readZipEntry(file, entry);
    },
  };
}
