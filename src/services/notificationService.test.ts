import * as Notifications from 'expo-notifications';

import { createPhoneNotificationService } from './notificationService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'denied', granted: false, canAskAgain: false })),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const NOW = new Date('2027-01-12T07:35:00.000Z');
const NOTIFICATION = { time: '2027-01-13T09:00:00.000Z', title: 'Take a coat', body: 'Feels like 8°.' };
const service = createPhoneNotificationService();

afterEach(() => jest.clearAllMocks());

it('creates the Android channel before it requests the permission', async () => {
  await expect(service.requestPermission()).resolves.toBe('blocked');

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('schedules a notification under its trigger time', async () => {
  await service.replaceSchedule([NOTIFICATION], NOW);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: NOTIFICATION.time,
    content: { title: 'Take a coat', body: 'Feels like 8°.', sound: true },
    trigger: { type: 'date', date: new Date(NOTIFICATION.time), channelId: 'daily-outfit' },
  });
});

it('cancels an outdated notification and keeps one whose delivery is late', async () => {
  const [lateTime, outdatedTime] = ['2027-01-12T07:30:00.000Z', '2027-01-13T07:30:00.000Z'];
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce(
    [lateTime, outdatedTime, NOTIFICATION.time].map((identifier) => ({ identifier })),
  );
  await service.replaceSchedule([NOTIFICATION], NOW);

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([[outdatedTime]]);
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  service.subscribeToTaps(listener);
  expect(listener).not.toHaveBeenCalled();

  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({});

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports and clears the tap that started the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({});
  service.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
