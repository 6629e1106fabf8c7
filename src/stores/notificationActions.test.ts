import { SUMMARY_CLOSET } from '../../dev/testing/summaryData';
import { createTestApp, restartTestApp } from '../../dev/testing/testApp';
import {
  requestNotificationPermission,
  rescheduleNotifications,
  startNotificationScheduling,
} from './notificationActions';
import { updateSettings } from './settingsActions';

const BEFORE_NOTIFY_TIME = new Date(2027, 0, 12, 7, 0);
const AFTER_NOTIFY_TIME = new Date(2027, 0, 12, 8, 0);

async function createScheduledApp(permission = 'granted', settings = {}) {
  const app = await createTestApp({ items: SUMMARY_CLOSET, now: BEFORE_NOTIFY_TIME, settings });
  app.services.notifications.permission = permission;
  await rescheduleNotifications(app);
  return app;
}

const getNextTime = (app) => new Date(app.services.notifications.scheduled[0].time);

it('schedules nothing before onboarding completes', async () => {
  const app = await createScheduledApp('granted', { hasCompletedOnboarding: false });

  expect(app.services.notifications.scheduled).toEqual([]);
});

it('schedules a week once the permission is granted', async () => {
  const app = await createScheduledApp('undetermined');
  expect(app.services.notifications.scheduled).toEqual([]);

  await expect(requestNotificationPermission(app)).resolves.toBe('granted');

  expect(app.services.notifications.scheduled).toHaveLength(7);
});

it('reschedules when the time changes', async () => {
  const app = await createScheduledApp();
  const stopScheduling = startNotificationScheduling(app);
  await updateSettings(app, { notifyTime: '09:00' });
  await new Promise((resolve) => setImmediate(resolve));
  stopScheduling();

  expect(getNextTime(app)).toEqual(new Date(2027, 0, 12, 9, 0));
});

it("sends no second notification when the time moves later after today's has fired, also after a restart", async () => {
  const { services } = await createScheduledApp();
  services.setNow(AFTER_NOTIFY_TIME);
  await rescheduleNotifications(await restartTestApp(services));
  const app = await restartTestApp(services);
  await updateSettings(app, { notifyTime: '09:00' });
  await rescheduleNotifications(app);

  expect(getNextTime(app)).toEqual(new Date(2027, 0, 13, 9, 0));
});

it('does not count a time that passed without the permission as fired', async () => {
  const app = await createScheduledApp('denied');
  app.services.setNow(AFTER_NOTIFY_TIME);
  await updateSettings(app, { notifyTime: '09:00' });
  await requestNotificationPermission(app);

  expect(getNextTime(app)).toEqual(new Date(2027, 0, 12, 9, 0));
});
