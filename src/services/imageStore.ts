import { Directory, File, Paths } from 'expo-file-system';

/** Item images, addressed by relative file name. A file is never rewritten: a changed image gets a new name. */
export interface ImageStore {
  getUri(fileName: string): string;
  copyFrom(sourceUri: string, fileName: string): Promise<void>;
  writeBase64(fileName: string, base64: string): Promise<void>;
  writeBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  readBytes(fileName: string): Promise<Uint8Array>;
  listFileNames(): Promise<string[]>;
  /** Ignores a file that does not exist. */
  remove(fileName: string): Promise<void>;
}

export function createPhoneImageStore(): ImageStore {
  const directory = new Directory(Paths.document, 'images/');
  directory.create({ idempotent: true });
  const directoryUri = directory.uri;
  const getFile = (fileName: string): File => new File(directory, fileName);

  return {
    // Constructing a File parses a URL in JavaScript, which is too slow for each render or each listed file.
    getUri: (fileName) => directoryUri + fileName,
    listFileNames: async () => directory.info().files ?? [],
    copyFrom: async (sourceUri, fileName) => new File(sourceUri).copy(getFile(fileName)),
    writeBase64: async (fileName, base64) => getFile(fileName).write(base64, { encoding: 'base64' }),
    writeBytes: async (fileName, bytes) => getFile(fileName).write(bytes),
    readBytes: (fileName) => getFile(fileName).bytes(),
    async remove(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
  };
}
