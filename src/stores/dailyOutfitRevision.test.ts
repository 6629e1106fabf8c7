import {
  BASIC_TYPES,
  changeWeather,
  CLOSET_TYPES,
  createAppWithOutfits,
  readTodayOutfit,
  requireDailyOutfit,
} from '../../dev/testing/dailyOutfit';
import { buildOutfit, TEST_TODAY, TEST_TOMORROW } from '../../dev/testing/records';
import { prepareDailyOutfits } from './dailyOutfitActions';
import { deleteOutfit, planOutfit } from './outfitActions';
import { regenerateOutfit, saveSuggestedOutfit } from './suggestionActions';

describe('a planned outfit', () => {
  const plan = (date) => ({
    outfits: [buildOutfit('planned', BASIC_TYPES)],
    plannedOutfits: [{ date, outfitId: 'planned' }],
  });

  it('stays, with a warning, when the weather no longer suits it', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES, plan(TEST_TODAY));
    await changeWeather(app, { tempC: 5 });
    expect(readTodayOutfit(app)).toMatchObject({ outfit: { id: 'planned' }, planWarning: 'needsOuterwear' });
  });

  it('is replaced by Regenerate', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES, plan(TEST_TODAY));
    await regenerateOutfit(app);
    await prepareDailyOutfits(app);
    expect(readTodayOutfit(app).isPlanned).toBe(false);
  });

  it('returns to Today when it was shown before it was planned', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    const { id } = requireDailyOutfit(app);
    await saveSuggestedOutfit(app, id);
    await regenerateOutfit(app);
    await planOutfit(app, TEST_TODAY, id);
    await prepareDailyOutfits(app);
    expect(requireDailyOutfit(app).id).toBe(id);
  });

  it("stays today's outfit when it is deleted while planned for tomorrow", async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES);
    const { id } = requireDailyOutfit(app);
    await saveSuggestedOutfit(app, id);
    await planOutfit(app, TEST_TOMORROW, id);
    await prepareDailyOutfits(app);
    await deleteOutfit(app, id);
    await prepareDailyOutfits(app);
    expect(requireDailyOutfit(app).id).toBe(id);
  });

  it('leaves tomorrow when the plan is removed', async () => {
    const app = await createAppWithOutfits(CLOSET_TYPES, plan(TEST_TOMORROW));
    expect(requireDailyOutfit(app, TEST_TOMORROW).id).toBe('planned');
    await app.data.update(() => ({ plannedOutfits: new Map() }));
    await prepareDailyOutfits(app);
    expect(requireDailyOutfit(app, TEST_TOMORROW).id).not.toBe('planned');
  });
});
