import { toLocalDate } from '../domain/dates';
import { getRecords } from '../domain/records';
import { filterCandidates } from '../domain/suggestion/candidates';
import { getMorningTime } from '../domain/suggestion/conditions';
import {
  getDailyOutfit,
  isOutfitEditable,
  isOutfitPlanned,
  showOutfit,
  withdrawOutfit,
  type DailyRecords,
} from '../domain/suggestion/dailyRecords';
import { findClosetGap } from '../domain/suggestion/eligibility';
import { reviseOutfit } from '../domain/suggestion/revision';
import { getOutfitKey, hasPreviousTop } from '../domain/suggestion/variety';
import { buildReason } from '../domain/suggestion/wording';
import { isOutfitWorn } from '../domain/wear';
import type { LocalDate } from '../types/calendar';
import type { Occasion, Outfit } from '../types/outfit';
import type { StoredData } from '../types/storedData';
import type { AppContext } from './appContext';
import { createOutfitRecord, getOutfitContext } from './outfitSelection';

type Changes = Partial<DailyRecords>;

/** The default occasion, or everyday when the closet has no outfit for it. */
export function getDailyOccasion({ items, settings }: StoredData): Occasion {
  return findClosetGap([...items.values()], settings.defaultOccasion) ? 'everyday' : settings.defaultOccasion;
}

/** Shows the plan for `date` once, so that the user can still move on to another outfit. */
export function applyPlan(data: StoredData, date: LocalDate): Changes {
  const plan = data.plannedOutfits.get(date);
  const outfit = plan && data.outfits.get(plan.outfitId);
  const suggestion = data.dailySuggestions.get(date);
  if (!outfit || suggestion?.shownOutfitIds.includes(outfit.id)) return {};
  if (suggestion && isOutfitWorn(data.wearRecords.get(date), suggestion.outfitId)) return {};
  return showOutfit(data, date, outfit);
}

/** Whether the outfit was chosen in advance or without weather, and the user has not acted on it. */
function isOutfitProvisional(data: StoredData, date: LocalDate, outfit: Outfit): boolean {
  const wasChosenBlind = data.dailySuggestions.get(date)?.weatherSnapshotId === null;
  return !outfit.saved && (wasChosenBlind || toLocalDate(outfit.createdAt) < date);
}

/** Replaces the items of today's outfit that a change of closet or weather invalidated. */
export function reviseTodayOutfit(app: AppContext, data: StoredData): Changes {
  const now = app.services.getNow();
  const today = toLocalDate(now);
  const outfit = getDailyOutfit(data, today);
  if (!outfit || isOutfitWorn(data.wearRecords.get(today), outfit.id)) return {};
  if (isOutfitPlanned(data, today, outfit.id)) return {};

  const isProvisional = isOutfitProvisional(data, today, outfit);
  // A refresh during the night must not dress the day for the night's cold.
  const morning = getMorningTime(today, data.settings.notifyTime);
  const isAhead = isProvisional && toLocalDate(outfit.createdAt) < today && now < morning;
  const context = getOutfitContext(data, isAhead ? morning : now, outfit.occasion);
  const currentItems = getRecords(data.items, outfit.itemIds);
  const chosenItemIds = data.dailySuggestions.get(today)?.chosenItemIds ?? [];
  const items = reviseOutfit(currentItems, context, { isProvisional, chosenItemIds });
  if (!items) return withdrawOutfit(data, today, outfit);

  const isUnchanged =
    items.length === outfit.itemIds.length && getOutfitKey(items) === getOutfitKey(currentItems);
  const hasFreshWeather =
    data.weatherSnapshot !== null && toLocalDate(data.weatherSnapshot.fetchedAt) === today;
  const isConfirmed = isProvisional && !isAhead && hasFreshWeather;
  if (isUnchanged && !isConfirmed && (outfit.saved || outfit.reason !== null)) return {};

  const hasSameWeather = data.dailySuggestions.get(today)?.weatherSnapshotId === data.weatherSnapshot?.id;
  const keptReason = isUnchanged && hasSameWeather ? outfit.reason : null;
  const revised = createOutfitRecord(
    app,
    { items, reason: keptReason ?? buildReason(items, context.conditions) },
    context,
  );
  if (isOutfitEditable(data, today, outfit)) {
    const createdAt = isConfirmed ? revised.createdAt : outfit.createdAt;
    return showOutfit(data, today, { ...revised, id: outfit.id, createdAt });
  }
  return showOutfit({ ...data, ...withdrawOutfit(data, today, outfit) }, today, revised);
}

function isAdvanceOutfitCurrent(data: StoredData, date: LocalDate, outfit: Outfit): boolean {
  if (data.plannedOutfits.has(date)) return isOutfitPlanned(data, date, outfit.id);
  if (outfit.saved || outfit.reason === null || outfit.occasion !== getDailyOccasion(data)) return false;

  const context = getOutfitContext(data, getMorningTime(date, data.settings.notifyTime), outfit.occasion);
  const items = getRecords(data.items, outfit.itemIds);
  const revisedItems = reviseOutfit(items, context, { isProvisional: true, chosenItemIds: [] });
  if (!revisedItems || getOutfitKey(revisedItems) !== getOutfitKey(items)) return false;
  const { top: tops } = filterCandidates(context.closet, context.conditions, outfit.occasion).slots;
  return (
    !hasPreviousTop(items, context.history) || tops.every((top) => hasPreviousTop([top], context.history))
  );
}

/** Nobody has seen the outfit of a future `date`, so an outdated one is discarded whole. */
export function discardOutdatedOutfit(data: StoredData, date: LocalDate): Changes {
  const outfit = getDailyOutfit(data, date);
  return outfit && !isAdvanceOutfitCurrent(data, date, outfit) ? withdrawOutfit(data, date, outfit) : {};
}
