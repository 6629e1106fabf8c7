import {
  BASIC_TYPES,
  buildItemsOfTypes,
  changeWeather,
  CLOSET_TYPES,
  createAppWithOutfits,
  readTodayOutfit,
  requireDailyOutfit,
} from '../../dev/testing/dailyOutfit';
import { buildSnapshot, TEST_TODAY, TEST_TOMORROW } from '../../dev/testing/records';
import { createTestApp } from '../../dev/testing/testApp';
import { arrangeFlatLay } from '../domain/flatLay';
import { prepareDailyOutfits, startDailyOutfit, WEATHER_TIMEOUT_MS } from './dailyOutfitActions';
import { deleteItems, updateItems } from './itemActions';
import { saveItemChanges } from './itemEditActions';
import { deleteOutfit, planOutfit, saveCanvasOutfit, updateOutfitDetails } from './outfitActions';
import { regenerateOutfit, saveSuggestedOutfit, swapItem } from './suggestionActions';
import { markOutfitWorn } from './wearActions';

describe('prepareDailyOutfits', () => {
  it('gives today and tomorrow different tops, for free', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    expect(requireDailyOutfit(app).itemIds[0]).toBe('t-shirt');
    expect(requireDailyOutfit(app, TEST_TOMORROW).itemIds[0]).toBe('shirt');
    expect(app.data.getState().usage).toBeNull();
  });

  it('changes nothing when it runs again', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    const data = app.data.getState();
    await prepareDailyOutfits(app);
    expect(app.data.getState()).toBe(data);
  });

  it.each([
    ['sports', 'sports'],
    ['party', 'everyday'],
  ])('for the default occasion %s shows a %s outfit', async (defaultOccasion, expected) => {
    const app = await createAppWithOutfits([...CLOSET_TYPES, 'leggings'], { settings: { defaultOccasion } });
    expect(requireDailyOutfit(app).occasion).toBe(expected);
  });

  it("changes tomorrow's top when today takes it", async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    await swapItem(app, 't-shirt', 'shirt');
    await prepareDailyOutfits(app);
    expect(requireDailyOutfit(app, TEST_TOMORROW).itemIds[0]).toBe('t-shirt');
  });

  it('keeps the advance outfit when the forecast was right', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    const { itemIds } = requireDailyOutfit(app, TEST_TOMORROW);
    await changeWeather(app, {}, new Date(2027, 0, 13, 9));
    expect(requireDailyOutfit(app, TEST_TOMORROW).itemIds).toEqual(itemIds);
  });

  it('keeps the garments that an early riser saw when the forecast changes later', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    await changeWeather(app, {}, new Date(2027, 0, 13, 6, 45));
    const { itemIds } = requireDailyOutfit(app, TEST_TOMORROW);
    await changeWeather(app, { tempC: 8 }, new Date(2027, 0, 13, 12));
    expect(requireDailyOutfit(app, TEST_TOMORROW).itemIds).toEqual([...itemIds, 'coat']);
  });

  it('replaces the advance outfit when the forecast was wrong', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    await changeWeather(app, { tempC: 8 }, new Date(2027, 0, 13, 9));
    expect(requireDailyOutfit(app, TEST_TOMORROW).itemIds).toEqual(
      expect.arrayContaining(['sweater', 'coat']),
    );
  });

  it('only adds a coat when the day turns colder', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    await changeWeather(app, { tempC: 10 });
    expect(requireDailyOutfit(app)).toMatchObject({
      itemIds: [...BASIC_TYPES, 'coat'],
      reason: expect.stringContaining('coat for the cold'),
    });
  });

  it('stops mentioning rain that is no longer expected', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    await changeWeather(app, { precipProb: 90 });
    await changeWeather(app, { precipProb: 0 });
    expect(requireDailyOutfit(app).reason).not.toContain('rain');
  });

  it('never replaces a worn outfit', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    const outfit = requireDailyOutfit(app);
    await markOutfitWorn(app, outfit, TEST_TODAY);
    await changeWeather(app, { tempC: -5 });
    expect(readTodayOutfit(app)).toMatchObject({ outfit, isWorn: true, coatToTake: { id: 'coat' } });
  });

  it('revises a copy of a saved outfit', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    const { id } = requireDailyOutfit(app);
    await saveSuggestedOutfit(app, id);
    await changeWeather(app, { tempC: 10 });
    expect(app.data.getState().outfits.get(id).itemIds).toEqual(BASIC_TYPES);
    expect(requireDailyOutfit(app).itemIds).toContain('coat');
  });

  it('keeps a swapped-in item in the copy of a saved outfit', async () => {
    const app = await createAppWithOutfits([...CLOSET_TYPES, 'shorts']);
    await swapItem(app, 'jeans', 'shorts');
    await saveSuggestedOutfit(app, requireDailyOutfit(app).id);
    await changeWeather(app, { tempC: 0 });
    await prepareDailyOutfits(app);
    expect(requireDailyOutfit(app).itemIds).toEqual(expect.arrayContaining(['shorts', 'coat']));
  });

  it("keeps an item that the user adds to today's outfit on the canvas", async () => {
    const app = await createAppWithOutfits([...CLOSET_TYPES, 'shorts'], {
      weatherSnapshot: buildSnapshot({ tempC: 0 }),
    });
    const { id, name, occasion } = requireDailyOutfit(app);
    const placements = arrangeFlatLay(buildItemsOfTypes(['sweater', 'shorts', 'sneakers', 'coat']));
    await saveCanvasOutfit(app, id, placements, { name, occasion });
    await prepareDailyOutfits(app);
    expect(requireDailyOutfit(app).id).toBe(id);
  });

  it("keeps today's outfit when the user changes its occasion", async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    const { id, name } = requireDailyOutfit(app);
    await saveSuggestedOutfit(app, id);
    await updateOutfitDetails(app, id, { name, occasion: 'party' });
    await prepareDailyOutfits(app);
    expect(requireDailyOutfit(app).id).toBe(id);
  });

  it("keeps a regenerated outfit with yesterday's top when there is no forecast", async () => {
    const app = await createAppWithOutfits(['shirt', 'sweater', 'jeans', 'boots'], {
      weatherSnapshot: undefined,
      wearRecords: [{ date: '2027-01-11', outfits: [{ outfitId: null, itemIds: ['shirt', 'jeans'] }] }],
    });
    await regenerateOutfit(app);
    await prepareDailyOutfits(app);
    expect(requireDailyOutfit(app).itemIds).toContain('shirt');
  });

  it('changes nothing when it runs again without a forecast, after the only alternative top was worn', async () => {
    const app = await createAppWithOutfits(['shirt', 'sweater', 'jeans', 'boots'], {
      weatherSnapshot: undefined,
      wearRecords: [
        { date: '2027-01-11', outfits: [{ outfitId: null, itemIds: ['shirt', 'jeans'] }] },
        { date: TEST_TODAY, outfits: [{ outfitId: null, itemIds: ['sweater', 'jeans', 'boots'] }] },
      ],
    });
    const outfit = requireDailyOutfit(app);
    await prepareDailyOutfits(app);
    expect(requireDailyOutfit(app)).toBe(outfit);
  });

  it('replaces an outfit that was chosen with an expired forecast when the weather arrives', async () => {
    const weatherSnapshot = buildSnapshot({ fetchedAt: '2026-12-01T08:00:00.000Z' });
    const app = await createAppWithOutfits(CLOSET_TYPES, { weatherSnapshot });
    await changeWeather(app, { tempC: 22 });
    expect(requireDailyOutfit(app).itemIds).not.toContain('sweater');
  });

  it.each([
    ['deleted', (app) => deleteItems(app, ['jeans'])],
    ['in the laundry', (app) => updateItems(app, ['jeans'], { isInLaundry: true })],
    ['archived', (app) => updateItems(app, ['jeans'], { isArchived: true })],
  ])('replaces only an item that is %s', async (_, removeJeans) => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    await removeJeans(app);
    await prepareDailyOutfits(app);
    expect(requireDailyOutfit(app).itemIds).toEqual(['t-shirt', 'trousers', 'sneakers']);
    expect(requireDailyOutfit(app, TEST_TOMORROW).itemIds).not.toContain('jeans');
  });

  it('names the gap when the only shoes are in the laundry', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    await updateItems(app, ['sneakers'], { isInLaundry: true });
    await prepareDailyOutfits(app);
    expect(readTodayOutfit(app).gap).toMatchObject({
      missingCategories: ['shoes'],
      unavailableItems: [{ id: 'sneakers' }],
    });
  });

  it('removes unsaved suggestions after 30 days and keeps saved ones', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    const [saved, unsaved] = [requireDailyOutfit(app), requireDailyOutfit(app, TEST_TOMORROW)];
    await saveSuggestedOutfit(app, saved.id);
    await changeWeather(app, {}, new Date(2027, 2, 1, 9));
    const { outfits } = app.data.getState();
    expect([outfits.has(saved.id), outfits.has(unsaved.id)]).toEqual([true, false]);
  });

  it('keeps an unsaved outfit that both an expired and a recent suggestion refer to', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    const { id } = requireDailyOutfit(app);
    await saveSuggestedOutfit(app, id);
    await planOutfit(app, '2027-01-20', id);
    await changeWeather(app, {}, new Date(2027, 0, 20, 9));
    await changeWeather(app, {}, new Date(2027, 0, 21, 9));
    await deleteOutfit(app, id);
    await changeWeather(app, {}, new Date(2027, 1, 15, 9));
    expect(requireDailyOutfit(app, '2027-01-20').id).toBe(id);
  });
});

describe('startDailyOutfit', () => {
  let app;
  let stop;

  beforeEach(async () => {
    app = await createTestApp({ items: buildItemsOfTypes(CLOSET_TYPES) });
    jest.useFakeTimers();
    stop = startDailyOutfit(app);
  });

  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  it('waits for the first weather', async () => {
    await jest.advanceTimersByTimeAsync(WEATHER_TIMEOUT_MS - 1);
    expect(readTodayOutfit(app).status).toBe('loading');
    await app.data.update(() => ({ weatherSnapshot: buildSnapshot({ tempC: 8 }) }));
    app.weather.setState({ hasSettled: true });
    await jest.advanceTimersByTimeAsync(0);
    expect(requireDailyOutfit(app).itemIds).toContain('coat');
  });

  it('uses the season after the timeout, and the weather once it arrives', async () => {
    await jest.advanceTimersByTimeAsync(WEATHER_TIMEOUT_MS);
    expect(readTodayOutfit(app)).toMatchObject({
      isSeasonOnly: true,
      outfit: { itemIds: expect.arrayContaining(['sweater']) },
    });
    await app.data.update(() => ({ weatherSnapshot: buildSnapshot({ tempC: 22 }) }));
    await jest.advanceTimersByTimeAsync(0);
    expect(requireDailyOutfit(app).itemIds).not.toContain('sweater');
  });

  it('rewrites the reason when an item changes color', async () => {
    await jest.advanceTimersByTimeAsync(WEATHER_TIMEOUT_MS);
    await saveItemChanges(app, 'sweater', { fieldEdits: [{ colors: ['#62653F'] }], photoEdits: {} });
    await jest.advanceTimersByTimeAsync(0);
    expect(requireDailyOutfit(app).reason).toMatch(/^Olive sweater/);
  });

  it('reports a storage failure', async () => {
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValue(new Error('disk full'));
    await jest.advanceTimersByTimeAsync(WEATHER_TIMEOUT_MS);
    expect(readTodayOutfit(app).status).toBe('failed');
  });
});
