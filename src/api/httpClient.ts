import { create, isCancel, type AxiosError, type AxiosInstance } from 'axios';
import axiosRetry, { retryAfter } from 'axios-retry';

const RETRY_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_AFTER_MS = 30_000;
const RETRYABLE_STATUSES = [429, 502, 503, 504];

function isRetryable(error: AxiosError): boolean {
  if (error.response) return RETRYABLE_STATUSES.includes(error.response.status);
  return !isCancel(error);
}

/** Returns 1 s, 2 s and 4 s for `retryNumber` 1 to 3, or a 429's capped `Retry-After` when that is longer. */
function getRetryDelayMs(retryNumber: number, error: AxiosError): number {
  const backoffMs = FIRST_RETRY_DELAY_MS * 2 ** (retryNumber - 1);
  if (error.response?.status !== 429) return backoffMs;
  return Math.max(backoffMs, Math.min(retryAfter(error), MAX_RETRY_AFTER_MS));
}

/** `timeoutMs` applies to each attempt. POST is retried too, because no endpoint has side effects. */
export function createHttpClient(baseUrl: string, timeoutMs: number): AxiosInstance {
  const client = create({ baseURL: baseUrl, timeout: timeoutMs });
  axiosRetry(client, {
    retries: RETRY_COUNT,
    retryCondition: isRetryable,
    retryDelay: getRetryDelayMs,
    shouldResetTimeout: true,
  });
  return client;
}
