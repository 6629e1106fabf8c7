import { addDays, toLocalDate } from '../../../src/domain/dates';
import { describeItem, GARMENT_TYPES } from '../../../src/domain/garments';
import { FREE_DAILY_SUGGESTION_LIMIT } from '../../../src/domain/limits';
import { getRecords } from '../../../src/domain/records';
import { getSavedOutfits } from '../../../src/domain/savedOutfits';
import { getDayConditions } from '../../../src/domain/suggestion/conditions';
import { getDailyOutfit } from '../../../src/domain/suggestion/dailyRecords';
import { findClosetGap, isSuggestible } from '../../../src/domain/suggestion/eligibility';
import { isValidOutfit } from '../../../src/domain/suggestion/validity';
import { isOuterwearNeeded } from '../../../src/domain/weather';
import { createEmptyData } from '../../../src/storage/emptyData';
import { createRepository } from '../../../src/storage/repository';
import { getToday } from '../../../src/stores/clockActions';
import { prepareDailyOutfits } from '../../../src/stores/dailyOutfitActions';
import type { Item } from '../../../src/types/item';
import type { Outfit } from '../../../src/types/outfit';
import { readTodayOutfit } from '../dailyOutfit';
import { expectFilesToMatchRecords } from '../items';
import { hasEndlessLoop, runUntilIdle, type RunningApp, type Simulation } from './simulation';

const GARMENT_TYPE_PATTERN = new RegExp(`\\b(${GARMENT_TYPES.map(({ name }) => name).join('|')})\\b`);

function listSortedEntries(outfits: Iterable<readonly [string, readonly string[] | undefined]>): string[] {
  return [...outfits].map(([id, itemIds = []]) => `${id}: ${[...itemIds].sort().join()}`).sort();
}

function getDailyItems(app: RunningApp, date: string): Item[] {
  const data = app.data.getState();
  return getRecords(data.items, getDailyOutfit(data, date)?.itemIds ?? []);
}

function expectNoDanglingReference({ app }: Simulation): void {
  const { items, outfits, plannedOutfits, dailySuggestions } = app.data.getState();
  const itemIds = [...outfits.values()].flatMap((outfit) => outfit.itemIds);
  const suggestedIds = [...dailySuggestions.values()].flatMap((day) => [day.outfitId, ...day.shownOutfitIds]);
  expect(itemIds.filter((id) => !items.has(id))).toEqual([]);
  expect(suggestedIds.filter((id) => !outfits.has(id))).toEqual([]);
  expect([...plannedOutfits.values()].filter((plan) => !outfits.get(plan.outfitId)?.saved)).toEqual([]);
}

function expectNothingLost({ app, model }: Simulation): void {
  const { items, outfits } = app.data.getState();
  const toEntry = ({ id, itemIds }: Outfit): [string, string[]] => [id, itemIds];
  expect(new Set(items.keys())).toEqual(model.itemIds);
  expect(listSortedEntries(getSavedOutfits(outfits).map(toEntry))).toEqual(
    listSortedEntries(model.savedOutfits),
  );
  expectFilesToMatchRecords(app);
}

function expectWornOutfitsUnchanged({ app, model }: Simulation): void {
  const wornOutfits = getRecords(app.data.getState().outfits, [...model.wornOutfits.keys()]);
  expect(listSortedEntries(wornOutfits.map(({ id, itemIds }) => [id, itemIds]))).toEqual(
    listSortedEntries(model.wornOutfits),
  );
}

function expectQuotaRespected({ app }: Simulation): void {
  expect(app.data.getState().usage?.suggestionsUsed ?? 0).toBeLessThanOrEqual(FREE_DAILY_SUGGESTION_LIMIT);
}

function expectRegeneratedOutfitToStay({ app, model }: Simulation): void {
  if (!model.regeneratedItemIds) return;
  expect(getDailyItems(app, getToday(app)).map((item) => item.id)).toEqual(model.regeneratedItemIds);
}

function expectValidTodayOutfit({ app }: Simulation): void {
  const data = app.data.getState();
  const closet = [...data.items.values()];
  const today = readTodayOutfit(app);
  if (today.status !== 'ready') {
    expect(today.status).toBe('incomplete');
    expect(findClosetGap(closet, app.suggestion.getState().unmetOccasion ?? 'everyday')).not.toBeNull();
    return;
  }
  if (today.isWorn || today.isPlanned) return;
  const needsCoat =
    today.outfit.occasion !== 'party' &&
    isOuterwearNeeded(getDayConditions(data, app.services.getNow()).outlook) &&
    closet.some((item) => item.category === 'outerwear' && isSuggestible(item));
  // An outfit that is shown during the night is for the morning's weather.
  const isNight = app.services.getNow().getHours() < 8;
  expect(today.items.filter((item) => !isSuggestible(item))).toEqual([]);
  expect(isValidOutfit(today.items, needsCoat && !isNight)).toBe(true);
}

function expectTrueReasons({ app }: Simulation): void {
  const { items, outfits } = app.data.getState();
  for (const { reason, itemIds } of outfits.values()) {
    const descriptions = getRecords(items, itemIds).map(describeItem);
    const remainingText = descriptions
      .sort((first, second) => second.length - first.length)
      .reduce((text, description) => text.replaceAll(description, ''), reason?.toLowerCase() ?? '');
    expect(remainingText).not.toMatch(GARMENT_TYPE_PATTERN);
  }
}

async function expectStorageToEqualMemory({ app }: Simulation): Promise<void> {
  const { data } = await createRepository(app.services.storage).load(createEmptyData('C'));
  expect(data).toEqual(app.data.getState());
}

function expectWidgetToMatchToday({ app }: Simulation): void {
  const { payload } = app.services.widget;
  const items = getDailyItems(app, getToday(app));
  expect(payload).toMatchObject({ date: getToday(app), itemCount: app.data.getState().items.size });
  expect(payload?.outfitThumbPaths).toHaveLength(Math.min(4, items.length));
  expect(items.map((item) => item.imageThumbnailPath)).toEqual(
    expect.arrayContaining(payload?.outfitThumbPaths ?? []),
  );
}

function expectNotificationsToMatchOutfits({ app }: Simulation): void {
  const { scheduled } = app.services.notifications;
  const dates = scheduled.map(({ time }) => toLocalDate(time));
  expect(dates).toEqual([...new Set(dates)]);
  for (const { time, body } of scheduled) {
    const descriptions = getDailyItems(app, toLocalDate(time)).map(describeItem);
    expect(descriptions.filter((description) => !body.toLowerCase().includes(description))).toEqual([]);
  }
  const tomorrow = addDays(getToday(app), 1);
  if (getDailyItems(app, tomorrow).length > 0) expect(dates).toContain(tomorrow);
}

/** Otherwise each foreground or forecast would replace an outfit, and send a request, for no reason. */
async function expectDailyOutfitsToBeStable({ app }: Simulation): Promise<void> {
  const { outfits } = app.data.getState();
  await runUntilIdle(prepareDailyOutfits(app));
  expect(app.data.getState().outfits).toEqual(outfits);
}

export async function expectInvariants(simulation: Simulation): Promise<void> {
  expect(hasEndlessLoop(simulation.app)).toBe(false);
  simulation.app.updateCount = 0;
  expectNoDanglingReference(simulation);
  expectNothingLost(simulation);
  expectWornOutfitsUnchanged(simulation);
  expectQuotaRespected(simulation);
  expectRegeneratedOutfitToStay(simulation);
  expectValidTodayOutfit(simulation);
  expectTrueReasons(simulation);
  expectWidgetToMatchToday(simulation);
  expectNotificationsToMatchOutfits(simulation);
  await expectStorageToEqualMemory(simulation);
  await expectDailyOutfitsToBeStable(simulation);
}
