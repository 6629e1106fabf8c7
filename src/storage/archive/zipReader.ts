// fflate's readers either hold the whole file in memory, or find the end of a stored entry by scanning for a
// signature that image data can contain. This reads the central directory. Offsets are those of PKWARE's APPNOTE.
import { buf as computeChecksum } from 'crc-32';
import { inflateSync, strFromU8 } from 'fflate';

import type { ArchiveReader } from '../../services/archiveFileService';
import { ArchiveError } from './archiveError';
import { MAX_ENTRY_MEGABYTES } from './archiveFormat';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_SIZE = 56;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_SIZE = 0xffff;
const COMPRESSION = { stored: 0, deflated: 8 };
const MAX_ENTRY_BYTES = MAX_ENTRY_MEGABYTES * 1024 ** 2;

export interface ZipEntry {
  /** With forward slashes, also where Windows wrote backslashes. */
  path: string;
  compression: number;
  isEncrypted: boolean;
  checksum: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

interface ByteRange {
  offset: number;
  size: number;
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function getBytes(view: DataView, offset = 0, size = view.byteLength): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset + offset, size);
}

async function readRange(file: ArchiveReader, { offset, size }: ByteRange): Promise<DataView> {
  if (offset + size > file.byteCount) {
    throw new ArchiveError('truncated', `byte ${offset + size} is past the file size ${file.byteCount}`);
  }
  const bytes = size > 0 ? await file.readBytes(offset, size) : new Uint8Array();
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

async function hasZipSignature(file: ArchiveReader): Promise<boolean> {
  if (file.byteCount < 4) return false;
  const signature = (await readRange(file, { offset: 0, size: 4 })).getUint32(0, true);
  return signature === LOCAL_HEADER.signature || signature === END_RECORD.signature;
}

/** Image data can contain the signature, so the record and its comment must also end where the file does. */
function isEndRecord(tail: DataView, offset: number): boolean {
  return (
    tail.getUint32(offset, true) === END_RECORD.signature &&
    offset + END_RECORD.size + tail.getUint16(offset + 20, true) === tail.byteLength
  );
}

async function findCentralDirectory(file: ArchiveReader): Promise<ByteRange> {
  const tailSize = Math.min(file.byteCount, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = await readRange(file, { offset: file.byteCount - tailSize, size: tailSize });
  let endOffset = tailSize - END_RECORD.size;
  while (endOffset >= 0 && !isEndRecord(tail, endOffset)) endOffset -= 1;
  if (endOffset < 0) throw new ArchiveError('truncated', 'the end of central directory record is missing');

  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset >= 0 && tail.getUint32(locatorOffset, true) === ZIP64_LOCATOR.signature) {
    const record = await readRange(file, {
      offset: getUint64(tail, locatorOffset + 8),
      size: ZIP64_END_RECORD_SIZE,
    });
    return { size: getUint64(record, 40), offset: getUint64(record, 48) };
  }
  return { size: tail.getUint32(endOffset + 12, true), offset: tail.getUint32(endOffset + 16, true) };
}

/** Replaces each 32-bit placeholder of `entry` with its value from the ZIP64 extra field. */
function applyZip64Values(entry: ZipEntry, directory: DataView, extraFields: ByteRange): void {
  const endOffset = extraFields.offset + extraFields.size;
  for (
    let offset = extraFields.offset;
    offset + 4 <= endOffset;
    offset += 4 + directory.getUint16(offset + 2, true)
  ) {
    if (directory.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID) continue;
    (['size', 'compressedSize', 'headerOffset'] as const)
      .filter((name) => entry[name] === ZIP64_PLACEHOLDER)
      .forEach((name, index) => {
        entry[name] = getUint64(directory, offset + 4 + 8 * index);
      });
  }
}

function parseCentralDirectory(directory: DataView): ZipEntry[] {
  const entries: ZipEntry[] = [];
  for (let offset = 0; offset < directory.byteLength;) {
    if (directory.getUint32(offset, true) !== DIRECTORY_HEADER.signature) {
      throw new RangeError(`no central directory header at offset ${offset}`);
    }
    const pathSize = directory.getUint16(offset + 28, true);
    const extraSize = directory.getUint16(offset + 30, true);
    const commentSize = directory.getUint16(offset + 32, true);
    const pathOffset = offset + DIRECTORY_HEADER.size;
    const entry: ZipEntry = {
      // Latin-1 decodes any code page, and the names that matter are ASCII.
      path: strFromU8(getBytes(directory, pathOffset, pathSize), true).replaceAll('\\', '/'),
      isEncrypted: (directory.getUint16(offset + 8, true) & 1) === 1,
      compression: directory.getUint16(offset + 10, true),
      checksum: directory.getInt32(offset + 16, true),
      compressedSize: directory.getUint32(offset + 20, true),
      size: directory.getUint32(offset + 24, true),
      headerOffset: directory.getUint32(offset + 42, true),
    };
    applyZip64Values(entry, directory, { offset: pathOffset + pathSize, size: extraSize });
    entries.push(entry);
    offset = pathOffset + pathSize + extraSize + commentSize;
  }
  return entries;
}

/** Lists the entries without reading their content. */
export async function readZipEntries(file: ArchiveReader): Promise<ZipEntry[]> {
  if (!(await hasZipSignature(file))) throw new ArchiveError('notZip', 'the file has no ZIP signature');
  const range = await findCentralDirectory(file);
  if (range.size > MAX_ENTRY_BYTES) {
    throw new ArchiveError(
      'unknownFormat',
      `central directory size ${range.size} exceeds ${MAX_ENTRY_BYTES}`,
    );
  }
  const directory = await readRange(file, range);
  try {
    return parseCentralDirectory(directory);
  } catch (error) {
    throw new ArchiveError('corrupt', 'the central directory is invalid', { cause: error });
  }
}

/** Throws an `ArchiveError` when the header of `entry` already shows that it cannot be read. */
export function checkZipEntry({ path, isEncrypted, compression, size, compressedSize }: ZipEntry): void {
  if (isEncrypted) throw new ArchiveError('encrypted', `entry "${path}" is encrypted`);
  if (compression !== COMPRESSION.stored && compression !== COMPRESSION.deflated) {
    throw new ArchiveError('unsupportedCompression', `entry "${path}" has compression method ${compression}`);
  }
  if (Math.max(size, compressedSize) > MAX_ENTRY_BYTES) {
    throw new ArchiveError(
      'entryTooLarge',
      `entry "${path}" has size ${size}; the maximum is ${MAX_ENTRY_BYTES}`,
    );
  }
}

function decompressEntry(entry: ZipEntry, bytes: Uint8Array): Uint8Array {
  if (entry.compression === COMPRESSION.stored) return bytes;
  try {
    // A fixed output buffer bounds the memory, also when the header understates the size.
    return inflateSync(bytes, { out: new Uint8Array(entry.size) });
  } catch (error) {
    throw new ArchiveError('corrupt', `entry "${entry.path}" cannot be inflated`, { cause: error });
  }
}

/** Reads the content of one entry and verifies its checksum. */
export async function readZipEntry(file: ArchiveReader, entry: ZipEntry): Promise<Uint8Array> {
  checkZipEntry(entry);
  const header = await readRange(file, { offset: entry.headerOffset, size: LOCAL_HEADER.size });
  const offset =
    entry.headerOffset + LOCAL_HEADER.size + header.getUint16(26, true) + header.getUint16(28, true);
  const bytes = decompressEntry(
    entry,
    getBytes(await readRange(file, { offset, size: entry.compressedSize })),
  );
  if (computeChecksum(bytes) !== entry.checksum) {
    throw new ArchiveError('corrupt', `entry "${entry.path}" does not match its checksum`);
  }
  return bytes;
}
