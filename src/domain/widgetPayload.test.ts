import { buildItem, buildSnapshot, TEST_NOW, TEST_TODAY, TEST_TOMORROW } from '../../dev/testing/records';
import { buildSummaryData } from '../../dev/testing/summaryData';
import { buildWidgetPayload, listThumbnailPaths } from './widgetPayload';

const DAILY_ITEM_IDS = {
  [TEST_TODAY]: ['sweater', 'jeans', 'boots'],
  [TEST_TOMORROW]: ['shirt', 'jeans', 'boots'],
};

function buildPayload(options, now = TEST_NOW) {
  return buildWidgetPayload(buildSummaryData(options), now, { uses24HourClock: true });
}

/** Selects an entry as the native widgets do. */
function findEntry(payload, day, hour, minute = 0) {
  const time = new Date(2027, 0, day, hour, minute).getTime();
  return payload.upcomingEntries.findLast((entry) => entry.startsAt <= time) ?? payload;
}

it("starts with the current weather, the item count and today's outfit", () => {
  const weatherSnapshot = buildSnapshot({ tempC: 8.4, conditions: 'Rain', icon: 'rain' });

  expect(buildPayload({ weatherSnapshot, dailyItemIds: DAILY_ITEM_IDS })).toMatchObject({
    tempC: 8.4,
    temperatureLabel: '8°',
    conditions: 'Rain',
    staleLabel: null,
    itemCount: 6,
    itemCountLabel: '6 items',
    outfitThumbPaths: ['sweater-thumbnail.png', 'jeans-thumbnail.png', 'boots-thumbnail.png'],
    outfitLabel: 'Black sweater, black jeans and black boots',
  });
});

it("formats the temperature in the user's unit", () => {
  const payload = buildPayload({ weatherSnapshot: buildSnapshot({ tempC: 10 }), settings: { unit: 'F' } });

  expect(payload.temperatureLabel).toBe('50°');
});

it('follows the hourly forecast', () => {
  const weatherSnapshot = buildSnapshot({ tempC: 8 });
  weatherSnapshot.hourly[6] = { ...weatherSnapshot.hourly[6], tempC: 13, icon: 'clear-day' };

  expect(findEntry(buildPayload({ weatherSnapshot }), 12, 14, 30)).toMatchObject({
    temperatureLabel: '13°',
    conditions: 'Sunny',
  });
});

it("changes to tomorrow's outfit at midnight", () => {
  const payload = buildPayload({ dailyItemIds: DAILY_ITEM_IDS }, new Date(2027, 0, 12, 8, 17));

  expect(findEntry(payload, 12, 23, 59).outfitThumbPaths[0]).toBe('sweater-thumbnail.png');
  expect(findEntry(payload, 13, 0).outfitThumbPaths[0]).toBe('shirt-thumbnail.png');
});

it("never shows yesterday's outfit on a date that has none", () => {
  const payload = buildPayload({ dailyItemIds: { [TEST_TODAY]: DAILY_ITEM_IDS[TEST_TODAY] } });

  expect(findEntry(payload, 13, 7)).toMatchObject({
    outfitThumbPaths: [],
    outfitLabel: 'Open Togs to see today’s outfit',
  });
});

it('ends with an entry that has no weather and no outfit', () => {
  const options = { weatherSnapshot: buildSnapshot(), dailyItemIds: DAILY_ITEM_IDS };

  expect(findEntry(buildPayload(options, new Date(2027, 0, 12, 0, 0)), 20, 8)).toMatchObject({
    tempC: null,
    conditions: 'No forecast',
    outfitThumbPaths: [],
  });
});

it.each([
  [12, 10, null],
  [12, 11, 'Updated 08:00'],
  [13, 8, 'Updated 12 Jan'],
])('labels an 08:00 forecast on day %i at hour %i as %s', (day, hour, expected) => {
  expect(findEntry(buildPayload({ weatherSnapshot: buildSnapshot() }), day, hour).staleLabel).toBe(expected);
});

it('shows at most four thumbnails, outerwear first', () => {
  const payload = buildPayload({
    dailyItemIds: { [TEST_TODAY]: ['hat', 'boots', 'jeans', 'shirt', 'coat'] },
  });

  expect(payload.outfitThumbPaths).toEqual(
    ['coat', 'shirt', 'jeans', 'boots'].map((id) => `${id}-thumbnail.png`),
  );
});

it.each([
  [[], 'Add your clothes to get a daily outfit'],
  [[buildItem('shirt', 'shirt')], 'Add a few more clothes to get a daily outfit'],
  [
    [buildItem('dress', 'dress'), buildItem('boots', 'boots', { isInLaundry: true })],
    'Mark your laundry clean to get a daily outfit',
  ],
])('says what to do when the closet cannot make an outfit (case %#)', (items, expected) => {
  expect(buildPayload({ items }).outfitLabel).toBe(expected);
});

it("lists each of today's and tomorrow's thumbnails once", () => {
  expect(listThumbnailPaths(buildPayload({ dailyItemIds: DAILY_ITEM_IDS }))).toEqual(
    ['sweater', 'jeans', 'boots', 'shirt'].map((id) => `${id}-thumbnail.png`),
  );
});
