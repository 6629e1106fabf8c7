import { createTestApp } from '../../dev/testing/testApp';
import { refreshClock } from './clockActions';
import { updateSettings } from './settingsActions';
import { startSynchronization } from './synchronization';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function startTestSynchronization(synchronize = jest.fn(async () => undefined)) {
  const app = await createTestApp();
  const stopSynchronization = startSynchronization(app, synchronize);
  await flushPromises();
  return { app, synchronize, stopSynchronization };
}

function advanceClock(app, time) {
  app.services.setNow(time);
  refreshClock(app);
  return flushPromises();
}

afterEach(() => jest.restoreAllMocks());

it('ignores a clock tick within the same date', async () => {
  const { app, synchronize } = await startTestSynchronization();
  await advanceClock(app, new Date(2027, 0, 12, 8, 1));

  expect(synchronize).toHaveBeenCalledTimes(1);
});

it('runs again on a new date', async () => {
  const { app, synchronize } = await startTestSynchronization();
  await advanceClock(app, new Date(2027, 0, 13, 0, 0));

  expect(synchronize).toHaveBeenCalledTimes(2);
});

it('runs again after a time zone change', async () => {
  const { app, synchronize } = await startTestSynchronization();
  const offsetMinutes = app.services.getNow().getTimezoneOffset();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes + 60);
  await advanceClock(app, new Date(2027, 0, 12, 8, 1));

  expect(synchronize).toHaveBeenCalledTimes(2);
});

it('runs once more for any number of changes during a run', async () => {
  let finishRun;
  const synchronize = jest.fn().mockReturnValueOnce(new Promise((resolve) => (finishRun = resolve)));
  const { app } = await startTestSynchronization(synchronize);
  await updateSettings(app, { unit: 'F' });
  await updateSettings(app, { notifyTime: '09:00' });
  expect(synchronize).toHaveBeenCalledTimes(1);

  finishRun();
  await flushPromises();

  expect(synchronize).toHaveBeenCalledTimes(2);
});

it('retries a failed run at the next clock tick', async () => {
  const { app, synchronize } = await startTestSynchronization(jest.fn().mockRejectedValueOnce(new Error()));
  await advanceClock(app, new Date(2027, 0, 12, 8, 1));

  expect(synchronize).toHaveBeenCalledTimes(2);
});

it('does not run after it is stopped', async () => {
  const { app, synchronize, stopSynchronization } = await startTestSynchronization();
  stopSynchronization();
  await updateSettings(app, { unit: 'F' });

  expect(synchronize).toHaveBeenCalledTimes(1);
});
