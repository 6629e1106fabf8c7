import { ServerUnreachableError } from '../api/errors';
import type { AnalyzeOptions, AnalyzeResponse } from '../api/wardrobeApi';
import { mergeDetection } from '../domain/detection';
import { updateItemAndReasons } from '../domain/drafts';
import type { Item } from '../types/item';
import type { AppContext } from './appContext';
import { getImageFormat, runImageTransaction, writeCutout, writeThumbnail } from './imageActions';

const FAILED_ANALYSIS: AnalyzeResponse = {
  cutoutPng: null,
  category: null,
  type: null,
  alternativeTypes: [],
  colors: [],
  seasons: [],
  warmth: null,
  formality: null,
};

async function requestAnalysis(
  { services }: AppContext,
  fileName: string,
  options: AnalyzeOptions,
): Promise<AnalyzeResponse> {
  const photo = {
    uri: services.images.getUri(fileName),
    name: fileName,
    type: `image/${getImageFormat(fileName)}`,
  };
  try {
    return await services.api.analyzePhoto(photo, options);
  } catch (error) {
    // React Native reports a missing file as a network error, which would keep the item pending forever.
    const isTransient =
      error instanceof ServerUnreachableError && (await services.images.listFileNames()).includes(fileName);
    if (isTransient) throw error;
    return FAILED_ANALYSIS;
  }
}

/**
 * Uploads the photo of a pending `item` and stores the outcome as `done` or `failed`.
 * Rejects, and leaves the item pending, when the server is unreachable or the outcome cannot be stored.
 */
export async function analyzeItem(app: AppContext, item: Item, options: AnalyzeOptions): Promise<void> {
  const { cutoutPng, ...detection } = await requestAnalysis(app, item.imageOriginalPath, options);
  if (options.signal?.aborted) return;

  await runImageTransaction(app, item.id, async (transaction) => {
    const images =
      cutoutPng && !item.imageCutoutPath
        ? await writeThumbnail(transaction, {
            ...item,
            imageCutoutPath: await writeCutout(transaction, cutoutPng),
          })
        : {};
    await app.data.update((data) =>
      updateItemAndReasons(data, item.id, (current) =>
        current.imageOriginalPath === item.imageOriginalPath
          ? { ...mergeDetection(current, detection), ...images }
          : current,
      ),
    );
  });
}
