import { HOUR_MS, toLocalDate } from '../domain/dates';
import { getRecords } from '../domain/records';
import { getMorningTime } from '../domain/suggestion/conditions';
import {
  getDailyOutfit,
  isOutfitEditable,
  isOutfitPlanned,
  showOutfit,
  showPlannedOutfit,
  withdrawOutfit,
  type DailyRecords,
} from '../domain/suggestion/dailyRecords';
import { findClosetGap } from '../domain/suggestion/eligibility';
import { reviseOutfit } from '../domain/suggestion/revision';
import { getOutfitKey } from '../domain/suggestion/variety';
import { buildReason } from '../domain/suggestion/wording';
import { isOutfitWorn } from '../domain/wear';
import { getWeatherOutlook } from '../domain/weather';
import type { LocalDate } from '../types/calendar';
import type { Occasion, Outfit } from '../types/outfit';
import type { StoredData } from '../types/storedData';
import type { AppContext } from './appContext';
import { createOutfitRecord, getOutfitContext } from './outfitSelection';

/** From this long before the morning time, the user may dress in the outfit that Today shows. */
const CONFIRMATION_LEAD_MS = 3 * HOUR_MS;

type Changes = Partial<DailyRecords>;

/** The default occasion, or everyday when the closet has no outfit for it. */
export function getDailyOccasion({ items, settings }: StoredData): Occasion {
  return findClosetGap([...items.values()], settings.defaultOccasion) ? 'everyday' : settings.defaultOccasion;
}

/** Shows the plan for `date` once, so that the user can still move on to another outfit. */
export function applyPlan(data: StoredData, date: LocalDate): Changes {
  const plan = data.plannedOutfits.get(date);
  const outfit = plan && data.outfits.get(plan.outfitId);
  if (!outfit || data.dailySuggestions.get(date)?.shownOutfitIds.includes(outfit.id)) return {};
  return showPlannedOutfit(data, date, outfit);
}

/** Replaces the items of today's outfit that a change of closet or weather invalidated. */
export function reviseTodayOutfit(app: AppContext, data: StoredData): Changes {
  const now = app.services.getNow();
  const today = toLocalDate(now);
  const suggestion = data.dailySuggestions.get(today);
  const outfit = getDailyOutfit(data, today);
  if (!suggestion || !outfit || isOutfitPlanned(data, today, outfit.id)) return {};
  if (isOutfitWorn(data.wearRecords.get(today), outfit.id)) return {};

  const wasChosenInAdvance = !outfit.saved && toLocalDate(outfit.createdAt) < today;
  const hasForecastArrived =
    suggestion.weatherSnapshotId === null && getWeatherOutlook(data.weatherSnapshot, now) !== null;
  const isProvisional = wasChosenInAdvance || (!outfit.saved && hasForecastArrived);
  // Before `morning`, the night's temperatures must not revise an outfit that was chosen for the day.
  const morning = getMorningTime(today, data.settings.notifyTime);
  const isBeforeMorning = wasChosenInAdvance && now < morning;
  const context = getOutfitContext(data, isBeforeMorning ? morning : now, outfit.occasion);
  const { chosenItemIds = [] } = suggestion;
  const currentItems = getRecords(data.items, outfit.itemIds);
  const items = reviseOutfit(currentItems, context, { isProvisional, chosenItemIds });
  if (!items) return withdrawOutfit(data, today, outfit);

  const removedItems = currentItems.filter((item) => !items.includes(item));
  const hasRemovedGarment = removedItems.some((item) => item.category !== 'accessory');
  const isUnmodifiedByUser = suggestion.shownOutfitIds.length === 1 && chosenItemIds.length === 0;
  // The server chooses a better outfit without locked items than the fallback does around the remaining ones.
  if (isProvisional && isUnmodifiedByUser && !isBeforeMorning && hasRemovedGarment)
    return withdrawOutfit(data, today, outfit);

  const isUnchanged = removedItems.length === 0 && items.length === currentItems.length;
  const revised = createOutfitRecord(app, { items, reason: buildReason(items, context.conditions) }, context);
  if (!isOutfitEditable(data, today, outfit)) {
    if (isUnchanged) return {};
    return showOutfit({ ...data, ...withdrawOutfit(data, today, outfit) }, today, revised, chosenItemIds);
  }

  const fetchedAt = data.weatherSnapshot?.fetchedAt;
  const isInConfirmationWindow =
    !isBeforeMorning || morning.getTime() - now.getTime() <= CONFIRMATION_LEAD_MS;
  const isConfirmed =
    isProvisional && isInConfirmationWindow && fetchedAt !== undefined && toLocalDate(fetchedAt) === today;
  // The name summarizes the weather, so a different name means that the reason describes other weather.
  const isReasonCurrent = outfit.reason !== null && outfit.name === revised.name;
  if (isUnchanged && isReasonCurrent && !isConfirmed) return {};
  const createdAt = isConfirmed ? revised.createdAt : outfit.createdAt;
  return showOutfit(data, today, { ...revised, id: outfit.id, createdAt });
}

function isAdvanceOutfitCurrent(data: StoredData, date: LocalDate, outfit: Outfit): boolean {
  if (data.plannedOutfits.has(date)) return isOutfitPlanned(data, date, outfit.id);
  if (outfit.saved || outfit.reason === null || outfit.occasion !== getDailyOccasion(data)) return false;

  const context = getOutfitContext(data, getMorningTime(date, data.settings.notifyTime), outfit.occasion);
  const items = getRecords(data.items, outfit.itemIds);
  const revisedItems = reviseOutfit(items, context, { isProvisional: true, chosenItemIds: [] });
  return revisedItems !== null && getOutfitKey(revisedItems) === getOutfitKey(items);
}

/** The outfit of a future `date` has not been shown yet, so an outdated one is discarded, not revised. */
export function discardOutdatedOutfit(data: StoredData, date: LocalDate): Changes {
  const outfit = getDailyOutfit(data, date);
  return outfit && !isAdvanceOutfitCurrent(data, date, outfit) ? withdrawOutfit(data, date, outfit) : {};
}
