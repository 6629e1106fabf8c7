import type { ImageStore } from '../../src/services/imageStore';

interface FakeImageStore extends ImageStore {
  files: Map<string, Uint8Array>;
}

/** A copied or base64 file holds the text of its source, so a test can tell where it came from. */
export function createFakeImageStore(): FakeImageStore {
  const files = new Map<string, Uint8Array>();
  const writeText = async (fileName: string, text: string): Promise<void> => {
    files.set(fileName, new TextEncoder().encode(text));
  };
  return {
    files,
    getUri: (fileName) => `file:///images/${fileName}`,
    copyFrom: (sourceUri, fileName) => writeText(fileName, sourceUri),
    writeBase64: writeText,
    async writeBytes(fileName, bytes) {
      files.set(fileName, bytes);
    },
    async readBytes(fileName) {
      const bytes = files.get(fileName);
      if (!bytes) throw new Error(`fileName "${fileName}" does not exist`);
      return bytes;
    },
    listFileNames: async () => [...files.keys()],
    async remove(fileName) {
      files.delete(fileName);
    },
  };
}
