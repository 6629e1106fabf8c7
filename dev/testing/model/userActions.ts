import fc from 'fast-check';

import { addDays, combineDateAndTime, HOUR_MS } from '../../../src/domain/dates';
import { arrangeFlatLay } from '../../../src/domain/flatLay';
import { findGarmentType } from '../../../src/domain/garments';
import type { ItemEdit } from '../../../src/domain/itemEdits';
import { FREE_ITEM_LIMIT } from '../../../src/domain/limits';
import { getRecords } from '../../../src/domain/records';
import { getSavedOutfits } from '../../../src/domain/savedOutfits';
import { FREE_ENTITLEMENT } from '../../../src/services/billingService';
import { getToday, refreshClock } from '../../../src/stores/clockActions';
import { deleteAllData } from '../../../src/stores/deleteAllActions';
import { addDraft, saveDrafts } from '../../../src/stores/draftActions';
import { hasPremium, purchasePlan } from '../../../src/stores/entitlementActions';
import { deleteItems, updateItems } from '../../../src/stores/itemActions';
import { saveItemChanges } from '../../../src/stores/itemEditActions';
import { deleteOutfit, planOutfit, saveCanvasOutfit } from '../../../src/stores/outfitActions';
import { updateSettings } from '../../../src/stores/settingsActions';
import * as suggestionActions from '../../../src/stores/suggestionActions';
import type { ReadyOutfit } from '../../../src/stores/todayOutfit';
import { markOutfitWorn, unmarkOutfitWorn } from '../../../src/stores/wearActions';
import { refreshWeather } from '../../../src/stores/weatherActions';
import { CATEGORIES, type Item } from '../../../src/types/item';
import { MAX_OUTFIT_SIZE, MIN_OUTFIT_SIZE, OCCASIONS, type Outfit } from '../../../src/types/outfit';
import { buildPhoto } from '../../fakes/fakePhotoService';
import { SHIRT_ANALYSIS } from '../../fakes/fakeWardrobeApi';
import { WEATHER_SCENARIOS, type WeatherScenarioName } from '../../fakes/fakeWeatherService';
import { exportArchive, importArchive } from '../archives';
import { readTodayOutfit, requireDailyOutfit } from '../dailyOutfit';
import { launchApp, runUntilIdle, type RunningApp, type Simulation } from './simulation';

export const ITEM_TYPES = [
  ...['t-shirt', 'shirt', 'sweater', 'dress', 'jeans', 'trousers', 'shorts'],
  ...['sneakers', 'dress shoes', 'sandals', 'coat', 'blazer', 'scarf', 'belt'],
];
export const SCENARIO_NAMES = Object.keys(WEATHER_SCENARIOS) as WeatherScenarioName[];
const COLORS = ['#141414', '#1F3A5F', '#62653F', '#C0392B'];

/** `first` and `second` select the action's arguments among those that exist when it runs. */
type UserAction = (simulation: Simulation, first: number, second: number) => Promise<unknown>;

function pickValue<Value>(values: readonly Value[], index: number): Value {
  return values[index % values.length]!;
}

function withItem(run: (simulation: Simulation, item: Item, index: number) => Promise<unknown>): UserAction {
  return async (simulation, first, second) => {
    const items = [...simulation.app.data.getState().items.values()];
    if (items.length > 0) await run(simulation, pickValue(items, first), second);
  };
}

function withSavedOutfit(
  run: (simulation: Simulation, outfit: Outfit, index: number) => Promise<unknown>,
): UserAction {
  return async (simulation, first, second) => {
    const outfits = getSavedOutfits(simulation.app.data.getState().outfits);
    if (outfits.length > 0) await run(simulation, pickValue(outfits, first), second);
  };
}

function withTodayOutfit(
  run: (simulation: Simulation, today: ReadyOutfit, first: number, second: number) => Promise<unknown>,
): UserAction {
  return async (simulation, first, second) => {
    const today = readTodayOutfit(simulation.app);
    if (today.status === 'ready') await run(simulation, today, first, second);
  };
}

function editItem(getEdit: (index: number) => ItemEdit): UserAction {
  return withItem(({ app }, item, index) =>
    saveItemChanges(app, item.id, { fieldEdits: [getEdit(index)], photoEdits: {} }),
  );
}

function returnToForeground(app: RunningApp): void {
  refreshClock(app);
  app.session.setState(({ foregroundCount }) => ({ foregroundCount: foregroundCount + 1 }));
}

async function resumeAt({ app, model }: Simulation, time: Date): Promise<void> {
  const previousDate = getToday(app);
  app.services.setNow(time);
  if (getToday(app) !== previousDate) model.wornOutfits.clear();
  returnToForeground(app);
}

function skipDays(dayCount: number): UserAction {
  return (simulation, index) => {
    const date = addDays(getToday(simulation.app), dayCount);
    return resumeAt(simulation, combineDateAndTime(date, pickValue(['08:00', '02:00', '19:00'], index)));
  };
}

async function deleteItem({ app, model }: Simulation, { id }: Item): Promise<void> {
  await deleteItems(app, [id]);
  model.itemIds.delete(id);
  for (const outfits of [model.savedOutfits, model.wornOutfits]) {
    for (const [outfitId, itemIds] of outfits) {
      const remainingIds = itemIds.filter((itemId) => itemId !== id);
      if (remainingIds.length < MIN_OUTFIT_SIZE) outfits.delete(outfitId);
      else outfits.set(outfitId, remainingIds);
    }
  }
}

/** Adds `item` to the saved `outfit` on the canvas, or removes it. */
async function toggleCanvasItem({ app, model }: Simulation, outfit: Outfit, item: Item): Promise<void> {
  const otherIds = outfit.itemIds.filter((id) => id !== item.id);
  const itemIds = outfit.itemIds.includes(item.id) ? otherIds : [...otherIds, item.id];
  if (itemIds.length < MIN_OUTFIT_SIZE || itemIds.length > MAX_OUTFIT_SIZE) return;
  const placements = arrangeFlatLay(getRecords(app.data.getState().items, itemIds));
  await saveCanvasOutfit(app, outfit.id, placements, { name: outfit.name, occasion: outfit.occasion });
  model.savedOutfits.set(outfit.id, itemIds);
  if (model.wornOutfits.has(outfit.id)) model.wornOutfits.set(outfit.id, itemIds);
}

const USER_ACTIONS = {
  async addItem({ app, model }, typeIndex, colorIndex) {
    const { name: type, category, warmth, formality } = findGarmentType(pickValue(ITEM_TYPES, typeIndex))!;
    const colors = [pickValue(COLORS, colorIndex)];
    app.services.api.analysis = { ...SHIRT_ANALYSIS, type, category, warmth, formality, colors };
    const id = await addDraft(app, buildPhoto('photo.jpg'));
    if (hasPremium(app) || model.itemIds.size < FREE_ITEM_LIMIT) model.itemIds.add(id);
    await saveDrafts(app, [id]);
  },
  editCategory: editItem((index) => ({ category: pickValue(CATEGORIES, index) })),
  editType: editItem((index) => ({ type: pickValue(ITEM_TYPES, index) })),
  editColor: editItem((index) => ({ colors: [pickValue(COLORS, index)] })),
  replacePhoto: withItem(({ app }, { id }) =>
    saveItemChanges(app, id, { fieldEdits: [], photoEdits: { replacement: buildPhoto('new.jpg') } }),
  ),
  toggleArchive: withItem(({ app }, item) => updateItems(app, [item.id], { isArchived: !item.isArchived })),
  toggleLaundry: withItem(({ app }, item) => updateItems(app, [item.id], { isInLaundry: !item.isInLaundry })),
  deleteItem: withItem(deleteItem),
  deleteItemDuringRequest: withItem(async (simulation, item) => {
    const { api } = simulation.app.services;
    const { behavior } = api;
    api.behavior = 'deferred';
    const request = suggestionActions.regenerateOutfit(simulation.app);
    await deleteItem(simulation, item);
    api.behavior = behavior;
    api.sendResponses();
    await request;
  }),

  async regenerate({ app, model }) {
    if ((await suggestionActions.regenerateOutfit(app)) !== 'shown') return;
    model.regeneratedItemIds = requireDailyOutfit(app, getToday(app)).itemIds;
  },
  selectOccasion: ({ app }, index) => suggestionActions.selectOccasion(app, pickValue(OCCASIONS, index)),
  styleItem: withItem(({ app }, item) => suggestionActions.styleItem(app, item.id)),
  keepItem: withTodayOutfit(async ({ app }, { items }, index) =>
    suggestionActions.toggleKeptItem(app, pickValue(items, index).id),
  ),
  swapItem: withTodayOutfit(async ({ app }, { items }, itemIndex, optionIndex) => {
    const { id } = pickValue(items, itemIndex);
    const options = Object.values(suggestionActions.getSwapOptions(app, id)).flat() as Item[];
    if (options.length > 0) await suggestionActions.swapItem(app, id, pickValue(options, optionIndex).id);
  }),
  showEarlierOutfit: withTodayOutfit(({ app }, { shownOutfits }, index) =>
    suggestionActions.showEarlierOutfit(app, pickValue(shownOutfits, index).id),
  ),
  saveOutfit: withTodayOutfit(({ app, model }, { outfit }) => {
    model.savedOutfits.set(outfit.id, outfit.itemIds);
    return suggestionActions.saveSuggestedOutfit(app, outfit.id);
  }),
  unsaveOutfit: withSavedOutfit(({ app, model }, { id }) => {
    model.savedOutfits.delete(id);
    return deleteOutfit(app, id);
  }),
  editOnCanvas: withSavedOutfit((simulation, outfit, index) =>
    toggleCanvasItem(
      simulation,
      outfit,
      pickValue([...simulation.app.data.getState().items.values()], index),
    ),
  ),
  planOutfit: withSavedOutfit(({ app }, { id }, index) =>
    planOutfit(app, addDays(getToday(app), pickValue([1, 0, 2], index)), id),
  ),
  toggleWorn: withTodayOutfit(({ app, model }, { outfit, isWorn }) => {
    if (isWorn) {
      model.wornOutfits.delete(outfit.id);
      return unmarkOutfitWorn(app, outfit.id, getToday(app));
    }
    model.wornOutfits.set(outfit.id, outfit.itemIds);
    return markOutfitWorn(app, outfit, getToday(app));
  }),
  wearSavedOutfit: withSavedOutfit(({ app }, outfit) => markOutfitWorn(app, outfit, getToday(app))),

  skipHours: (simulation) =>
    resumeAt(simulation, new Date(simulation.app.services.getNow().getTime() + 5 * HOUR_MS)),
  skipDay: skipDays(1),
  skipMonth: skipDays(30),
  changeWeather({ app }, index) {
    app.services.weather.scenario = pickValue(SCENARIO_NAMES, index);
    return refreshWeather(app, { isForced: true });
  },
  changeDefaultOccasion: ({ app }, index) =>
    updateSettings(app, { defaultOccasion: pickValue(OCCASIONS, index) }),
  changeWarmthOffset: ({ app }, index) =>
    updateSettings(app, { warmthOffset: pickValue([-1, 0, 1] as const, index) }),
  async toggleLocationPermission({ app }) {
    const { location } = app.services;
    location.permission = location.permission === 'granted' ? 'denied' : 'granted';
    returnToForeground(app);
  },
  toggleOnline: async ({ app }) => app.services.connectivity.setOnline(!app.session.getState().isOnline),
  purchase: ({ app }) => purchasePlan(app, 'monthly'),
  async lapse({ app }) {
    app.services.billing.entitlement = FREE_ENTITLEMENT;
    returnToForeground(app);
  },
  async restart(simulation) {
    simulation.app.stop();
    simulation.app = launchApp(simulation.app.services);
  },
  async exportDeleteAndImport({ app }) {
    const bytes = await exportArchive(app);
    await deleteAllData(app);
    await updateSettings(app, { hasCompletedOnboarding: true });
    await importArchive(app, bytes);
  },
} satisfies Record<string, UserAction>;

type ActionName = keyof typeof USER_ACTIONS;

type Step = [name: ActionName, first: number, second: number];

/** Most interactions between features start with one of these, so they are drawn more often. */
const FREQUENT_ACTION_NAMES: ActionName[] = ['saveOutfit', 'planOutfit', 'regenerate', 'skipDay'];

export const stepArbitrary: fc.Arbitrary<Step> = fc.tuple(
  fc.constantFrom(...(Object.keys(USER_ACTIONS) as ActionName[]), ...FREQUENT_ACTION_NAMES),
  fc.nat(30),
  fc.nat(30),
);

export function runStep(simulation: Simulation, [name, first, second]: Step): Promise<void> {
  const action: UserAction = USER_ACTIONS[name];
  delete simulation.model.regeneratedItemIds;
  return runUntilIdle(action(simulation, first, second));
}
