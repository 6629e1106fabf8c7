import { buildSnapshot, TEST_NOW, TEST_TODAY, TEST_TOMORROW } from '../../dev/testing/records';
import { buildSummaryData } from '../../dev/testing/summaryData';
import { toLocalDate } from './dates';
import { buildNotificationSchedule } from './notificationSchedule';

const COLD_SNAPSHOT = buildSnapshot({ tempC: 8 });
const dailyItemIds = { [TEST_TOMORROW]: ['sweater', 'jeans', 'boots'] };

function buildSchedule(options, notificationTimes = []) {
  const data = { ...buildSummaryData(options), notificationTimes };
  return buildNotificationSchedule(data, TEST_NOW, { uses24HourClock: true });
}

it('schedules one notification on each of the next seven days at notifyTime', () => {
  expect(buildSchedule({}).map(({ time }) => new Date(time))).toEqual(
    [13, 14, 15, 16, 17, 18, 19].map((day) => new Date(2027, 0, day, 7, 30)),
  );
});

it('starts today when notifyTime is still to come', () => {
  const [first] = buildSchedule({ settings: { notifyTime: '09:00' } });

  expect(toLocalDate(first.time)).toBe(TEST_TODAY);
});

it("skips today when today's notification has fired", () => {
  const firedTime = new Date(2027, 0, 12, 7, 30).toISOString();
  const [first] = buildSchedule({ settings: { notifyTime: '09:00' } }, [firedTime]);

  expect(toLocalDate(first.time)).toBe(TEST_TOMORROW);
});

it("does not count yesterday's notification or one that is still pending", () => {
  const times = [new Date(2027, 0, 11, 7, 30), new Date(2027, 0, 12, 8, 30)].map((time) =>
    time.toISOString(),
  );
  const [first] = buildSchedule({ settings: { notifyTime: '09:00' } }, times);

  expect(toLocalDate(first.time)).toBe(TEST_TODAY);
});

it('names the weather and the outfit on a mild day', () => {
  expect(buildSchedule({ weatherSnapshot: buildSnapshot({ tempC: 20 }), dailyItemIds })[0]).toMatchObject({
    title: 'Today’s outfit',
    body: 'Cloudy, 20°. Black sweater, black jeans and black boots.',
  });
});

it('combines the outerwear alert and the outfit in one notification', () => {
  expect(buildSchedule({ weatherSnapshot: COLD_SNAPSHOT, dailyItemIds })[0]).toMatchObject({
    title: 'Take a coat',
    body: 'Feels like 8°. Black sweater, black jeans and black boots.',
  });
});

it('omits the alert when its switch is off', () => {
  const [first] = buildSchedule({ weatherSnapshot: COLD_SNAPSHOT, settings: { outerwearAlerts: false } });

  expect(first.title).toBe('Today’s outfit');
});

it('notifies only on cold or wet days when the daily outfit is off', () => {
  const hourly = buildSnapshot({ tempC: 20 }).hourly.map((hour) =>
    toLocalDate(hour.time) === '2027-01-15' ? { ...hour, feelsLikeC: 8 } : hour,
  );
  const options = { weatherSnapshot: buildSnapshot({ hourly }), settings: { dailyOutfitAlerts: false } };

  expect(buildSchedule(options)).toEqual([
    { time: new Date(2027, 0, 15, 7, 30).toISOString(), title: 'Take a coat', body: 'Feels like 8°.' },
  ]);
});

it('mentions no weather for a morning that the forecast does not cover', () => {
  const weatherSnapshot = { ...COLD_SNAPSHOT, hourly: COLD_SNAPSHOT.hourly.slice(0, 12) };

  expect(buildSchedule({ weatherSnapshot })[0]).toMatchObject({
    title: 'Today’s outfit',
    body: 'Open Togs to see what to wear.',
  });
});

it('schedules nothing when both switches are off', () => {
  const settings = { dailyOutfitAlerts: false, outerwearAlerts: false };

  expect(buildSchedule({ weatherSnapshot: COLD_SNAPSHOT, settings })).toEqual([]);
});

it('promises no outfit while the closet cannot make one', () => {
  expect(buildSchedule({ items: [] })).toEqual([]);
});
