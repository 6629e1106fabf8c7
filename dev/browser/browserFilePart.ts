import type { PhotoFile } from '../../src/api/wardrobeApi';

/** A browser's `FormData` takes the file's content, not its URI. */
export async function createBrowserFilePart({ uri, name, type }: PhotoFile): Promise<Blob> {
  return new File([await (await fetch(uri)).blob()], name, { type });
}
