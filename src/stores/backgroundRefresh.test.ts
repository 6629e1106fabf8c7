import { buildSnapshot } from '../../dev/testing/records';
import { SUMMARY_CLOSET } from '../../dev/testing/summaryData';
import { createTestApp } from '../../dev/testing/testApp';
import { createAppContext } from './appContext';
import { defineBackgroundRefresh } from './backgroundRefresh';

const NEXT_NIGHT = new Date(2027, 0, 13, 3, 0);

/** Returns the services of a process that the system started at night, with nothing loaded. */
async function startBackgroundProcess(settings = {}) {
  const weatherSnapshot = buildSnapshot({ tempC: 20 });
  const { services } = await createTestApp({ items: SUMMARY_CLOSET, weatherSnapshot, settings });
  services.notifications.permission = 'granted';
  services.setNow(NEXT_NIGHT);
  defineBackgroundRefresh(createAppContext(services));
  return services;
}

it('registers the task', async () => {
  expect((await startBackgroundProcess()).backgroundTask.isRegistered).toBe(true);
});

it("publishes the new forecast and the day's outfit to the widget and the schedule", async () => {
  const services = await startBackgroundProcess();
  await services.backgroundTask.runTask();

  expect(services.widget.payload).toMatchObject({ date: '2027-01-13', temperatureLabel: '8°' });
  expect(services.widget.payload.outfitThumbPaths).toContain('coat-thumbnail.png');
  expect(services.notifications.scheduled[0].body).toContain('Black coat');
});

it("does not access the phone's location", async () => {
  const services = await startBackgroundProcess();
  const getPosition = jest.spyOn(services.location, 'getPosition');
  await services.backgroundTask.runTask();

  expect(getPosition).not.toHaveBeenCalled();
});

it('uses the stored forecast when the weather source is unreachable', async () => {
  const services = await startBackgroundProcess();
  services.weather.isUnreachable = true;
  await services.backgroundTask.runTask();

  expect(services.widget.payload).toMatchObject({ temperatureLabel: '20°', staleLabel: 'Updated 08:00' });
});

it('publishes nothing before onboarding completes', async () => {
  const services = await startBackgroundProcess({ hasCompletedOnboarding: false });
  await services.backgroundTask.runTask();

  expect(services.widget.payload).toBeNull();
});

it('fails without touching the widget when the stored data cannot be read', async () => {
  const services = await startBackgroundProcess();
  const clearWidget = jest.spyOn(services.widget, 'clear');
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('Storage is locked'));

  await expect(services.backgroundTask.runTask()).rejects.toThrow('failed to load');
  expect(clearWidget).not.toHaveBeenCalled();
});
