import { getDocumentAsync } from 'expo-document-picker';

import type { ArchiveFileService } from '../../src/services/archiveFileService';

/** Builds an export as a `Blob`, and reads an import from the browser's file chooser. */
export function createBrowserArchiveFileService(): ArchiveFileService {
  let exportUrl: string | null = null;

  function revokeExportUrl(): void {
    if (exportUrl) URL.revokeObjectURL(exportUrl);
    exportUrl = null;
  }

  return {
    createArchive(fileName) {
      revokeExportUrl();
      const parts: Blob[] = [];
      return {
        appendBytes: (bytes) => void parts.push(new Blob([bytes.slice()])),
        finish() {
          exportUrl = URL.createObjectURL(new File(parts, fileName, { type: 'application/zip' }));
          return exportUrl;
        },
        discard: () => undefined,
      };
    },

    async pickArchive() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      if (!file) return null;
      return {
        byteCount: file.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        close: () => undefined,
      };
    },

    clearCaches: async () => revokeExportUrl(),
  };
}
