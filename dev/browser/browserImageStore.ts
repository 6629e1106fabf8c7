import { createStore, del, entries, get, set } from 'idb-keyval';

import type { ImageStore } from '../../src/services/imageStore';

/** Keeps images in IndexedDB, because expo-file-system does not run in a browser. */
export async function createBrowserImageStore(): Promise<ImageStore> {
  const database = createStore('togs-images', 'images');
  // `getUri` is synchronous, so every file gets its object URL in advance.
  const objectUrls = new Map<string, string>();
  for (const [fileName, blob] of await entries<string, Blob>(database)) {
    objectUrls.set(fileName, URL.createObjectURL(blob));
  }

  async function writeBlob(fileName: string, blob: Blob): Promise<void> {
    await set(fileName, blob, database);
    objectUrls.set(fileName, URL.createObjectURL(blob));
  }

  const copyFrom = async (sourceUri: string, fileName: string): Promise<void> =>
    writeBlob(fileName, await (await fetch(sourceUri)).blob());

  return {
    getUri: (fileName) => objectUrls.get(fileName) ?? `blob:missing/${fileName}`,
    copyFrom,
    writeBase64: (fileName, base64) => copyFrom(`data:;base64,${base64}`, fileName),
    writeBytes: (fileName, bytes) => writeBlob(fileName, new Blob([new Uint8Array(bytes)])),
    async readBytes(fileName) {
      const blob = await get<Blob>(fileName, database);
      if (!blob) throw new Error(`No image has fileName "${fileName}"`);
      return new Uint8Array(await blob.arrayBuffer());
    },
    listFileNames: async () => [...objectUrls.keys()],
    async remove(fileName) {
      await del(fileName, database);
      URL.revokeObjectURL(objectUrls.get(fileName) ?? '');
      objectUrls.delete(fileName);
    },
  };
}
