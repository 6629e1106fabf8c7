import { ArchiveError, type ArchiveErrorCode } from '../../storage/archive/archiveError';
import { MAX_ARCHIVE_GIGABYTES, MAX_ENTRY_MEGABYTES } from '../../storage/archive/archiveFormat';

const ARCHIVE_ERROR_MESSAGES: Record<ArchiveErrorCode, string> = {
  notZip: "This isn't a ZIP file. Choose the file that Togs exported; its name ends in .zip.",
  truncated: 'This file is incomplete. It may not have finished downloading or copying, so get it again.',
  corrupt: 'Part of this file is damaged. Try another copy, or export again.',
  encrypted: 'This ZIP file has a password. Unzip it, then zip it again without one.',
  unsupportedCompression:
    "This ZIP file uses a kind of compression that Togs can't read. Choose the original export.",
  unsafePath:
    "This ZIP file points to files outside itself, so it isn't safe to open. Choose the original export.",
  unknownFormat: "This ZIP file isn't a Togs export. Choose a file that was made with Export in Settings.",
  multipleBackups:
    'This ZIP file holds more than one export. Zip each one separately, then import them in turn.',
  newerVersion: 'This export comes from a newer version of Togs. Update the app, then try again.',
  archiveTooLarge: `This file holds more than ${MAX_ARCHIVE_GIGABYTES} GB, which is the most that Togs can import.`,
  entryTooLarge: `A file inside this ZIP is larger than ${MAX_ENTRY_MEGABYTES} MB, which is the most that Togs can import.`,
};

const STORAGE_ERROR_MESSAGE =
  "The file couldn't be copied. Check that your phone has free space, then try again.";

export function getImportErrorMessage(error: unknown): string {
  const cause = error instanceof ArchiveError ? ARCHIVE_ERROR_MESSAGES[error.code] : STORAGE_ERROR_MESSAGE;
  return `${cause} Nothing was changed.`;
}
