import { ServerUnreachableError } from '../../src/api/errors';
import type {
  AnalyzeResponse,
  PhotoFile,
  SuggestRequest,
  SuggestResponse,
  WardrobeApi,
} from '../../src/api/wardrobeApi';

/** A navy shape on a transparent background. */
const CUTOUT_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAACAAAAAgCAMAAABEpIrGAAAABlBMVEVMaXEfOl9TW9dMAAAAAXRSTlMAQObYZgAAAAlwSFlzAAALEwAACxMBAJqcGAAAACFJREFUOI1jYBgUgBEPGFUAAXiCi4FQeDKMKhjR4UA2AABv5gINjUfElgAAAABJRU5ErkJggg==';

export const SHIRT_ANALYSIS: AnalyzeResponse = {
  cutoutPng: CUTOUT_PNG,
  category: 'top',
  type: 'shirt',
  alternativeTypes: ['blouse', 'jacket'],
  colors: ['#1F3A5F'],
  seasons: ['spring', 'summer', 'autumn', 'winter'],
  warmth: 2,
  formality: 4,
};

/** `unavailable` (503) and `timeout` fail at once, as if the retries had ended. `deferred` waits for `sendResponses`. */
export type FakeApiBehavior = 'success' | 'unavailable' | 'timeout' | 'deferred';

interface FakeWardrobeApi extends WardrobeApi {
  behavior: FakeApiBehavior;
  analysis: AnalyzeResponse;
  /** Null picks the first candidate of each category. */
  suggestion: SuggestResponse | null;
  analyzedPhotos: PhotoFile[];
  suggestRequests: SuggestRequest[];
  /** Answers the requests that are waiting under `deferred`. */
  sendResponses(): void;
}

function pickFirstCandidates({ items }: SuggestRequest): SuggestResponse {
  const itemIds = ['top', 'bottom', 'shoes', 'outerwear']
    .map((category) => items.find((item) => item.category === category)?.id)
    .filter((id) => id !== undefined);
  return { itemIds, reason: 'Easy colours that suit the weather.' };
}

export function createFakeWardrobeApi(): FakeWardrobeApi {
  const deferredResolvers: (() => void)[] = [];

  async function waitForResponse(signal?: AbortSignal): Promise<void> {
    if (api.behavior === 'unavailable') throw new Error('Request failed with status code 503');
    if (api.behavior === 'timeout') throw new ServerUnreachableError('The request timed out');
    if (api.behavior !== 'deferred') return;
    await new Promise<void>((resolve, reject) => {
      deferredResolvers.push(resolve);
      signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
    });
  }

  const api: FakeWardrobeApi = {
    behavior: 'success',
    analysis: SHIRT_ANALYSIS,
    suggestion: null,
    analyzedPhotos: [],
    suggestRequests: [],
    sendResponses: () => deferredResolvers.splice(0).forEach((resolve) => resolve()),
    async analyzePhoto(photo, options) {
      api.analyzedPhotos.push(photo);
      await waitForResponse(options?.signal);
      options?.onUploadComplete?.();
      return api.analysis;
    },
    async suggestOutfit(request, signal) {
      api.suggestRequests.push(request);
      await waitForResponse(signal);
      return api.suggestion ?? pickFirstCandidates(request);
    },
  };
  return api;
}
