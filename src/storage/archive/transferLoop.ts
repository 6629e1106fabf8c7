/** Bytes transferred between two yields to the event loop, which allow rendering and the Cancel handler to run. */
const BYTES_PER_YIELD = 2 * 1024 ** 2;

export interface TransferOptions {
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Transfers `files` one at a time, and rejects once `signal` aborts. `transferFile` resolves to a byte count. */
export async function transferFiles<FileReference>(
  files: readonly FileReference[],
  transferFile: (file: FileReference) => Promise<number>,
  { signal, onProgress }: TransferOptions,
): Promise<void> {
  let bytesSinceYield = 0;
  for (const [index, file] of files.entries()) {
    bytesSinceYield += await transferFile(file);
    if (bytesSinceYield >= BYTES_PER_YIELD) {
      bytesSinceYield = 0;
      onProgress?.((index + 1) / files.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    if (signal?.aborted) throw new Error(`transfer aborted after ${index + 1} of ${files.length} files`);
  }
  onProgress?.(1);
}
