import { AxiosError } from 'axios';

import { createHttpClient } from './httpClient';

const TIMEOUT_MS = 500;

/** Posts through an adapter that always fails, and returns when each attempt started. */
async function getAttemptTimes({ code = undefined, status = undefined, headers = {} }, signal = undefined) {
  const startTime = Date.now();
  const attemptTimes = [];
  const adapter = async (config) => {
    attemptTimes.push(Date.now() - startTime);
    expect(config.timeout).toBe(TIMEOUT_MS);
    throw new AxiosError('Request failed', code, config, {}, status && { status, headers, config });
  };
  const request = createHttpClient('http://server.test', TIMEOUT_MS).post('/', {}, { adapter, signal });
  await Promise.all([expect(request).rejects.toBeInstanceOf(AxiosError), jest.runAllTimersAsync()]);
  return attemptTimes;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['a network failure', { code: AxiosError.ERR_NETWORK }],
  ['a timeout', { code: AxiosError.ECONNABORTED }],
  ['502', { status: 502 }],
  ['503', { status: 503 }],
  ['504', { status: 504 }],
  ['429 without Retry-After', { status: 429 }],
])('retries %s after 1 s, 2 s and 4 s', async (_name, failure) => {
  expect(await getAttemptTimes(failure)).toEqual([0, 1000, 3000, 7000]);
});

it.each([400, 404, 413, 422, 500])('does not retry %d', async (status) => {
  expect(await getAttemptTimes({ status })).toEqual([0]);
});

it('waits for the Retry-After of a 429', async () => {
  const attemptTimes = await getAttemptTimes({ status: 429, headers: { 'retry-after': '10' } });
  expect(attemptTimes).toEqual([0, 10_000, 20_000, 30_000]);
});

it('caps Retry-After at 30 s', async () => {
  const attemptTimes = await getAttemptTimes({ status: 429, headers: { 'retry-after': '86400' } });
  expect(attemptTimes).toEqual([0, 30_000, 60_000, 90_000]);
});

it('stops retrying once the request is aborted', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 1500);
  expect(await getAttemptTimes({ status: 503 }, controller.signal)).toEqual([0, 1000]);
});

it('rejects without waiting for the retry delay once the request is aborted', async () => {
  const controller = new AbortController();
  const onRejected = jest.fn();
  const adapter = (config) =>
    Promise.reject(new AxiosError('Request failed', AxiosError.ERR_NETWORK, config));
  createHttpClient('http://server.test', TIMEOUT_MS)
    .post('/', {}, { adapter, signal: controller.signal })
    .catch(onRejected);
  await jest.advanceTimersByTimeAsync(100);

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ code: AxiosError.ERR_CANCELED }));
});
