import { isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';

import { hexColorSchema, levelSchema } from '../storage/schemas';
import { CATEGORIES, SEASONS } from '../types/item';
import { ServerUnreachableError } from './errors';
import type { components } from './generated/schema';
import { createHttpClient } from './httpClient';

export type AnalyzeResponse = components['schemas']['AnalyzeResponse'];
export type SuggestRequest = components['schemas']['SuggestRequest'];
export type SuggestResponse = components['schemas']['SuggestResponse'];

/** A local file, in the shape that React Native's `FormData` takes. */
export interface PhotoFile {
  uri: string;
  name: string;
  type: string;
}

export interface AnalyzeOptions {
  signal?: AbortSignal;
  onUploadComplete?: () => void;
}

/** Both methods reject as soon as `signal` aborts, and with `ServerUnreachableError` when no response arrives. */
export interface WardrobeApi {
  analyzePhoto(photo: PhotoFile, options?: AnalyzeOptions): Promise<AnalyzeResponse>;
  suggestOutfit(request: SuggestRequest, signal?: AbortSignal): Promise<SuggestResponse>;
}

export type CreateFilePart = (photo: PhotoFile) => Promise<Blob | PhotoFile>;

const ATTEMPT_TIMEOUT_MS = 20_000;

// Detected values are stored, so a response that the storage schema would refuse must be refused here.
const analyzeResponseSchema: v.GenericSchema<AnalyzeResponse> = v.object({
  cutoutPng: v.nullable(v.string()),
  category: v.nullable(v.picklist(CATEGORIES)),
  type: v.nullable(v.string()),
  alternativeTypes: v.array(v.string()),
  colors: v.array(hexColorSchema),
  seasons: v.array(v.picklist(SEASONS)),
  warmth: v.nullable(levelSchema),
  formality: v.nullable(levelSchema),
});

const suggestResponseSchema: v.GenericSchema<SuggestResponse> = v.object({
  itemIds: v.array(v.string()),
  reason: v.string(),
});

export function createHttpWardrobeApi(
  baseUrl: string,
  createFilePart: CreateFilePart = async (photo) => photo,
): WardrobeApi {
  const client = createHttpClient(baseUrl, ATTEMPT_TIMEOUT_MS);

  async function postRequest(path: string, body: unknown, config: AxiosRequestConfig): Promise<unknown> {
    try {
      return (await client.post(path, body, config)).data;
    } catch (error) {
      if (isCancel(error) || !isAxiosError(error) || error.response) throw error;
      throw new ServerUnreachableError(`POST ${path} received no response`, { cause: error });
    }
  }

  return {
    async analyzePhoto(photo, { signal, onUploadComplete } = {}) {
      const form = new FormData();
      // The DOM types do not include React Native's file part.
      form.append('photo', (await createFilePart(photo)) as Blob);
      const body = await postRequest('/v1/analyze', form, {
        signal,
        onUploadProgress: ({ progress }) => progress === 1 && onUploadComplete?.(),
      });
      return v.parse(analyzeResponseSchema, body);
    },
    async suggestOutfit(request, signal) {
      return v.parse(suggestResponseSchema, await postRequest('/v1/suggest', request, { signal }));
    },
  };
}
