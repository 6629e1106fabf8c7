import type { FakeServices } from '../fakes/fakeServices';

/** `kill` fails the write and all later ones, as when the process is terminated. `error` fails that write only. */
type WriteFault = 'kill' | 'error';

interface InjectedFault {
  hasTriggered(): boolean;
  remove(): void;
}

/**
 * Fails the write with index `failingWriteIndex`. Each row and each file operation counts as one write,
 * so a batch can stop part-way, as it can on iOS. A failed file write leaves a truncated file.
 */
export function injectWriteFault(
  { storage, images }: FakeServices,
  fault: WriteFault,
  failingWriteIndex: number,
): InjectedFault {
  const originalStorage = { ...storage };
  const originalImages = { ...images };
  let writeCount = 0;

  function countWrite(fileName?: string): void {
    const writeIndex = writeCount++;
    if (writeIndex === failingWriteIndex && fileName) images.files.set(fileName, new Uint8Array());
    if (writeIndex === failingWriteIndex || (fault === 'kill' && writeIndex > failingWriteIndex)) {
      throw new Error(`injected ${fault} at write ${writeIndex}`);
    }
  }

  storage.multiSet = async (rows) => {
    for (const [key, value] of rows) {
      countWrite();
      storage.rows.set(key, value);
    }
  };
  storage.multiRemove = async (keys) => {
    for (const key of keys) {
      countWrite();
      storage.rows.delete(key);
    }
  };
  images.copyFrom = async (sourceUri, fileName) => {
    countWrite(fileName);
    await originalImages.copyFrom(sourceUri, fileName);
  };
  images.writeBase64 = async (fileName, base64) => {
    countWrite(fileName);
    await originalImages.writeBase64(fileName, base64);
  };
  images.writeBytes = async (fileName, bytes) => {
    countWrite(fileName);
    await originalImages.writeBytes(fileName, bytes);
  };
  images.remove = async (fileName) => {
    countWrite();
    await originalImages.remove(fileName);
  };

  return {
    hasTriggered: () => writeCount > failingWriteIndex,
    remove() {
      Object.assign(storage, originalStorage);
      Object.assign(images, originalImages);
    },
  };
}
