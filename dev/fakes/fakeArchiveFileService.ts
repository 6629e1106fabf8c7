import type { ArchiveFileService } from '../../src/services/archiveFileService';

interface FakeArchiveFileService extends ArchiveFileService {
  /** The content of the last finished export. */
  exportedBytes: Uint8Array | null;
  /** The file that the picker returns. Null cancels the picker. */
  pickedBytes: Uint8Array | null;
  isDiskFull: boolean;
  openFileCount: number;
}

export function createFakeArchiveFileService(): FakeArchiveFileService {
  const service: FakeArchiveFileService = {
    exportedBytes: null,
    pickedBytes: null,
    isDiskFull: false,
    openFileCount: 0,

    createArchive(fileName) {
      const chunks: Uint8Array[] = [];
      service.exportedBytes = null;
      service.openFileCount += 1;
      return {
        appendBytes(bytes) {
          if (service.isDiskFull) throw new Error('ENOSPC: no space left on device');
          chunks.push(bytes);
        },
        finish() {
          service.openFileCount -= 1;
          service.exportedBytes = concatenateChunks(chunks);
          return `file:///cache/exports/${fileName}`;
        },
        discard() {
          service.openFileCount -= 1;
        },
      };
    },

    async pickArchive() {
      const bytes = service.pickedBytes;
      if (!bytes) return null;
      service.openFileCount += 1;
      return {
        byteCount: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        close() {
          service.openFileCount -= 1;
        },
      };
    },

    async clearCaches() {
      service.exportedBytes = null;
    },
  };
  return service;
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
