import { coalesceRuns } from './coalescedRuns';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

it('runs once more for any number of requests during a run', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const requestRun = coalesceRuns(task, jest.fn());

  requestRun();
  requestRun();
  requestRun();
  await flushPromises();

  expect(task).toHaveBeenCalledTimes(2);
});

it('drops the requests made during a failed run', async () => {
  const task = jest.fn().mockRejectedValue(new Error('storage is full'));
  const requestRun = coalesceRuns(task, jest.fn());

  requestRun();
  requestRun();
  await flushPromises();

  expect(task).toHaveBeenCalledTimes(1);
});

it('reports each failure and accepts the next request', async () => {
  const onFailure = jest.fn();
  const requestRun = coalesceRuns(jest.fn().mockRejectedValue(new Error('storage is full')), onFailure);

  requestRun();
  await flushPromises();
  requestRun();
  await flushPromises();

  expect(onFailure).toHaveBeenCalledTimes(2);
});
