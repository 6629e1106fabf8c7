import {
  BASIC_TYPES,
  createAppWithOutfits,
  readTodayOutfit,
  requireDailyOutfit,
} from '../../dev/testing/dailyOutfit';
import { buildOutfit, buildSnapshot, TEST_TODAY } from '../../dev/testing/records';
import { restartTestApp } from '../../dev/testing/testApp';
import { prepareDailyOutfits } from './dailyOutfitActions';
import { deleteItems, updateItems } from './itemActions';
import { deleteOutfit } from './outfitActions';
import { SERVER_TIMEOUT_MS } from './outfitSelection';
import {
  getSwapOptions,
  qualifyItemsForOccasion,
  regenerateOutfit,
  saveSuggestedOutfit,
  selectOccasion,
  showEarlierOutfit,
  styleItem,
  swapItem,
  toggleKeptItem,
} from './suggestionActions';

const CLOSET = [...BASIC_TYPES, 'shirt', 'trousers', 'dress shoes'];
const COLD = { weatherSnapshot: buildSnapshot({ tempC: 0 }) };

const buildUsage = (suggestionsUsed) => ({ usage: { date: TEST_TODAY, suggestionsUsed } });
const getUsedCount = (app) => app.data.getState().usage?.suggestionsUsed ?? 0;

afterEach(() => jest.useRealTimers());

describe('quota', () => {
  it('allows three suggestions after the free daily outfit', async () => {
    const app = await createAppWithOutfits(CLOSET);
    const results = [];
    for (let index = 0; index < 4; index += 1) results.push(await regenerateOutfit(app));
    expect(results).toEqual(['shown', 'shown', 'shown', 'limitReached']);
  });

  it('starts again the next day', async () => {
    const app = await createAppWithOutfits(CLOSET, buildUsage(3));
    app.services.setNow(new Date(2027, 0, 13, 8));
    expect(await regenerateOutfit(app)).toBe('shown');
  });

  it('does not limit premium', async () => {
    const app = await createAppWithOutfits(CLOSET, { ...buildUsage(3), isPremium: true });
    expect(await regenerateOutfit(app)).toBe('shown');
  });

  it('counts a double tap once', async () => {
    const app = await createAppWithOutfits(CLOSET, buildUsage(2));
    expect(await Promise.all([regenerateOutfit(app), regenerateOutfit(app)])).toEqual(['shown', 'busy']);
    expect(getUsedCount(app)).toBe(3);
  });

  it('counts nothing when no other outfit exists', async () => {
    const app = await createAppWithOutfits(BASIC_TYPES);
    expect(await regenerateOutfit(app)).toBe('noAlternative');
    expect(getUsedCount(app)).toBe(0);
  });

  it('counts nothing when storage fails', async () => {
    const app = await createAppWithOutfits(CLOSET);
    jest.spyOn(app.services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));
    await expect(regenerateOutfit(app)).rejects.toThrow('disk full');
    expect(getUsedCount(app)).toBe(0);
    expect(app.suggestion.getState().pendingOccasion).toBeNull();
  });

  it('lets the user return to an earlier outfit at the limit', async () => {
    const app = await createAppWithOutfits(CLOSET, buildUsage(2));
    const first = requireDailyOutfit(app);
    await regenerateOutfit(app);
    await showEarlierOutfit(app, first.id);
    expect(readTodayOutfit(app)).toMatchObject({ outfit: first, shownOutfits: [first, expect.anything()] });
  });

  it('lets the user return to an earlier occasion at the limit', async () => {
    const app = await createAppWithOutfits(CLOSET, buildUsage(2));
    await selectOccasion(app, 'work');
    expect(await selectOccasion(app, 'everyday')).toBe('shown');
    expect(await selectOccasion(app, 'party')).toBe('limitReached');
  });
});

describe('regenerateOutfit', () => {
  it('shows every possible outfit once, although the server repeats itself', async () => {
    const app = await createAppWithOutfits(CLOSET, { isPremium: true });
    while ((await regenerateOutfit(app)) === 'shown');
    const keys = readTodayOutfit(app).shownOutfits.map((outfit) => outfit.itemIds.join());
    expect(keys).toHaveLength(8);
    expect(new Set(keys).size).toBe(8);
  });

  it('keeps a kept item', async () => {
    const app = await createAppWithOutfits(CLOSET);
    toggleKeptItem(app, 'jeans');
    for (let index = 0; index < 3; index += 1) await regenerateOutfit(app);
    expect(readTodayOutfit(app).shownOutfits.map((outfit) => outfit.itemIds[1])).toEqual(
      Array(4).fill('jeans'),
    );
  });

  it("shows the server's outfit and reason", async () => {
    const app = await createAppWithOutfits(CLOSET);
    app.services.api.suggestion = { itemIds: ['shirt', 'jeans', 'sneakers'], reason: 'From the server.' };
    await regenerateOutfit(app);
    expect(requireDailyOutfit(app)).toMatchObject(app.services.api.suggestion);
  });

  it.each([
    ['two tops', ['shirt', ...BASIC_TYPES]],
    ['no shoes', ['shirt', 'jeans']],
    ['an unknown item', ['shirt', 'jeans', 'sneakers', 'unknown']],
  ])('falls back when the server returns %s', async (_, itemIds) => {
    const app = await createAppWithOutfits(CLOSET);
    app.services.api.suggestion = { itemIds, reason: 'From the server.' };
    await regenerateOutfit(app);
    expect(requireDailyOutfit(app).reason).toMatch(/^Black shirt with black trousers/);
  });

  it('falls back when the server is unavailable', async () => {
    const app = await createAppWithOutfits(CLOSET);
    app.services.api.behavior = 'unavailable';
    expect(await regenerateOutfit(app)).toBe('shown');
  });

  it('falls back after the timeout and ignores the late response', async () => {
    const app = await createAppWithOutfits(CLOSET);
    app.services.api.behavior = 'deferred';
    jest.useFakeTimers();
    const result = regenerateOutfit(app);
    await jest.advanceTimersByTimeAsync(SERVER_TIMEOUT_MS);
    expect(await result).toBe('shown');
    const fallback = requireDailyOutfit(app);
    app.services.api.sendResponses();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(requireDailyOutfit(app)).toBe(fallback);
  });

  it('leaves out an item that is deleted during the request', async () => {
    const app = await createAppWithOutfits(CLOSET);
    const { api } = app.services;
    api.suggestion = { itemIds: ['shirt', 'jeans', 'sneakers'], reason: 'From the server.' };
    api.behavior = 'deferred';
    const result = regenerateOutfit(app);
    await deleteItems(app, ['shirt']);
    api.behavior = 'success';
    api.sendResponses();
    await result;
    expect(requireDailyOutfit(app).itemIds).not.toContain('shirt');
  });

  it('sends no request when offline', async () => {
    const app = await createAppWithOutfits(CLOSET);
    app.session.setState({ isOnline: false });
    app.services.api.suggestRequests = [];
    expect(await regenerateOutfit(app)).toBe('shown');
    expect(app.services.api.suggestRequests).toEqual([]);
  });
});

describe('selectOccasion', () => {
  it('leaves a casual coat out of a party outfit and names it', async () => {
    const app = await createAppWithOutfits([...CLOSET, 'puffer jacket'], COLD);
    await selectOccasion(app, 'party');
    expect(readTodayOutfit(app)).toMatchObject({
      outfit: { itemIds: ['shirt', 'trousers', 'dress shoes'] },
      coatToTake: { id: 'puffer jacket' },
    });
  });

  it('names what is missing, and counts nothing', async () => {
    const app = await createAppWithOutfits([...BASIC_TYPES, 'dress']);
    expect(await selectOccasion(app, 'party')).toBe('noOutfit');
    expect(readTodayOutfit(app).gap).toMatchObject({
      missingCategories: ['shoes'],
      qualifyingItems: [{ id: 'dress' }],
      adjustableItems: [{ id: 'sneakers' }],
    });
    expect(getUsedCount(app)).toBe(0);
  });

  it.each([
    ['party', 'sneakers', ['dress', 'sneakers']],
    ['sports', 'jeans', BASIC_TYPES],
  ])('shows a %s outfit once %s qualify', async (occasion, itemId, itemIds) => {
    const app = await createAppWithOutfits([...BASIC_TYPES, 'dress']);
    await selectOccasion(app, occasion);
    await qualifyItemsForOccasion(app, [itemId], occasion);
    expect(readTodayOutfit(app)).toMatchObject({ status: 'ready', outfit: { occasion, itemIds } });
  });
});

describe('styleItem', () => {
  it('keeps an item that the weather filter drops, also after a restart', async () => {
    const app = await createAppWithOutfits([...CLOSET, 'shorts'], COLD);
    await styleItem(app, 'shorts');
    const restartedApp = await restartTestApp(app.services);
    await prepareDailyOutfits(restartedApp);
    expect(requireDailyOutfit(restartedApp).itemIds).toContain('shorts');
    expect(getUsedCount(restartedApp)).toBe(1);
  });

  it('shows the accessory when the garments have no alternative', async () => {
    const app = await createAppWithOutfits([...BASIC_TYPES, 'scarf']);
    await styleItem(app, 'scarf');
    expect(requireDailyOutfit(app).itemIds).toContain('scarf');
  });

  it('refuses an item in the laundry', async () => {
    const app = await createAppWithOutfits(CLOSET);
    await updateItems(app, ['shirt'], { isInLaundry: true });
    expect(await styleItem(app, 'shirt')).toBe('itemUnavailable');
  });
});

describe('swapItem', () => {
  it('lists the other items of the category, by suitability', async () => {
    const app = await createAppWithOutfits([...CLOSET, 'sweater']);
    expect(getSwapOptions(app, 't-shirt')).toMatchObject({
      suitableItems: [{ id: 'shirt' }],
      otherItems: [{ id: 'sweater' }],
    });
  });

  it('replaces the item and the reason, for free', async () => {
    const app = await createAppWithOutfits(CLOSET);
    await swapItem(app, 't-shirt', 'shirt');
    expect(requireDailyOutfit(app)).toMatchObject({
      itemIds: ['shirt', 'jeans', 'sneakers'],
      reason: expect.stringMatching(/^Black shirt with black jeans/),
    });
    expect(getUsedCount(app)).toBe(0);
  });

  it('removes the bottom for a dress and restores one afterwards', async () => {
    const app = await createAppWithOutfits([...BASIC_TYPES, 'dress']);
    await swapItem(app, 't-shirt', 'dress');
    expect(requireDailyOutfit(app).itemIds).toEqual(['dress', 'sneakers']);
    await swapItem(app, 'dress', 't-shirt');
    expect(requireDailyOutfit(app).itemIds).toEqual(BASIC_TYPES);
  });

  it('replaces the second top of a planned outfit', async () => {
    const app = await createAppWithOutfits([...CLOSET, 'sweater'], {
      outfits: [buildOutfit('planned', [...BASIC_TYPES, 'shirt'])],
      plannedOutfits: [{ date: TEST_TODAY, outfitId: 'planned' }],
    });
    await swapItem(app, 'shirt', 'sweater');
    expect(requireDailyOutfit(app).itemIds).toContain('sweater');
  });

  it('leaves a saved outfit unchanged', async () => {
    const app = await createAppWithOutfits(CLOSET);
    await saveSuggestedOutfit(app, requireDailyOutfit(app).id);
    const saved = requireDailyOutfit(app);
    await swapItem(app, 't-shirt', 'shirt');
    expect(app.data.getState().outfits.get(saved.id)).toEqual(saved);
    expect(requireDailyOutfit(app).saved).toBe(false);
  });
});

describe('saveSuggestedOutfit', () => {
  it('numbers a name that a saved outfit has', async () => {
    const app = await createAppWithOutfits(CLOSET, { outfits: [buildOutfit('Warm Tuesday', BASIC_TYPES)] });
    await saveSuggestedOutfit(app, requireDailyOutfit(app).id);
    expect(requireDailyOutfit(app)).toMatchObject({ name: 'Warm Tuesday 2', saved: true });
  });

  it('can be undone', async () => {
    const app = await createAppWithOutfits(CLOSET);
    const outfit = requireDailyOutfit(app);
    await saveSuggestedOutfit(app, outfit.id);
    await deleteOutfit(app, outfit.id);
    expect(requireDailyOutfit(app)).toEqual(outfit);
  });
});
