import { addDays } from '../domain/dates';
import { getMorningTime } from '../domain/suggestion/conditions';
import { getDailyOutfit, removeExpiredSuggestions, showOutfit } from '../domain/suggestion/dailyRecords';
import type { LocalDate } from '../types/calendar';
import type { StoredData } from '../types/storedData';
import type { AppContext } from './appContext';
import { coalesceRuns } from './coalescedRuns';
import { getToday } from './clockActions';
import { applyPlan, discardOutdatedOutfit, getDailyOccasion, reviseTodayOutfit } from './dailyOutfitRevision';
import { createOutfitRecord, getOutfitContext, isSelectionCurrent, selectOutfit } from './outfitSelection';

/** How long the first outfit waits for the first weather. */
export const WEATHER_TIMEOUT_MS = 3000;

/** Skips the update when there is no change, since every update notifies all subscribers. */
async function updateIfChanged(
  app: AppContext,
  getChanges: (data: StoredData) => Partial<StoredData>,
): Promise<void> {
  if (Object.keys(getChanges(app.data.getState())).length > 0) await app.data.update(getChanges);
}

async function createMissingOutfit(app: AppContext, date: LocalDate, time: Date): Promise<void> {
  const data = app.data.getState();
  if (getDailyOutfit(data, date)) return;
  const context = getOutfitContext(data, time, getDailyOccasion(data));
  const selection = await selectOutfit(app, context);
  if (!selection) return;
  await app.data.update((latest) => {
    if (getDailyOutfit(latest, date) || !isSelectionCurrent(latest, selection)) return {};
    // The record must name the snapshot that the outfit was chosen for, not an expired or a later one.
    const weatherSnapshot = context.conditions.outlook && data.weatherSnapshot;
    return showOutfit({ ...latest, weatherSnapshot }, date, createOutfitRecord(app, selection, context));
  });
}

/** Gives today and tomorrow a valid outfit, without using a suggestion. Rejects when storage fails. */
export async function prepareDailyOutfits(app: AppContext): Promise<void> {
  const today = getToday(app);
  const tomorrow = addDays(today, 1);
  await updateIfChanged(app, (data) => applyPlan(data, today));
  await updateIfChanged(app, (data) => reviseTodayOutfit(app, data));
  await createMissingOutfit(app, today, app.services.getNow());

  await updateIfChanged(app, (data) => discardOutdatedOutfit(data, tomorrow));
  await updateIfChanged(app, (data) => applyPlan(data, tomorrow));
  await createMissingOutfit(app, tomorrow, getMorningTime(tomorrow, app.data.getState().settings.notifyTime));
  await updateIfChanged(app, (data) => removeExpiredSuggestions(data, today));
}

const WATCHED_KEYS = ['items', 'settings', 'weatherSnapshot', 'plannedOutfits', 'wearRecords'] as const;

/** Runs `prepareDailyOutfits` once the first weather has settled, and again after each relevant change. */
export function startDailyOutfit(app: AppContext): () => void {
  let hasWaitedForWeather = false;
  let isStopped = false;

  const requestRun = coalesceRuns(
    async () => {
      if (isStopped || !(hasWaitedForWeather || app.weather.getState().hasSettled)) return;
      await prepareDailyOutfits(app);
      app.suggestion.setState({ hasSaveFailed: false });
    },
    () => app.suggestion.setState({ hasSaveFailed: true }),
  );

  const timer = setTimeout(() => {
    hasWaitedForWeather = true;
    if (!app.weather.getState().hasSettled) requestRun();
  }, WEATHER_TIMEOUT_MS);
  const unsubscribers = [
    app.weather.subscribe((state, previous) => {
      if (state.hasSettled && !previous.hasSettled) requestRun();
    }),
    app.data.subscribe((data, previous) => {
      const today = getToday(app);
      const hasOutfitChanged = getDailyOutfit(data, today) !== getDailyOutfit(previous, today);
      if (hasOutfitChanged || WATCHED_KEYS.some((key) => data[key] !== previous[key])) requestRun();
    }),
    app.session.subscribe((state, previous) => {
      const isNewDay = state.today !== previous.today;
      if (isNewDay) app.suggestion.setState({ unmetOccasion: null, keptItemIds: [] });
      if (isNewDay || state.foregroundCount !== previous.foregroundCount) requestRun();
    }),
  ];
  requestRun();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
