import fc from 'fast-check';

import { buildItem, buildSnapshot, TEST_NOW, TEST_TODAY } from '../../../dev/testing/records';
import { createEmptyData } from '../../storage/emptyData';
import { SEASONS } from '../../types/item';
import { OCCASIONS } from '../../types/outfit';
import { NAMED_COLORS } from '../colors';
import { addDays } from '../dates';
import { GARMENT_TYPES, isOnePiece } from '../garments';
import { upsertRecords } from '../records';
import { filterCandidates } from './candidates';
import { getDayConditions } from './conditions';
import { findClosetGap } from './eligibility';
import { findBestOutfit, findFallbackOutfit } from './fallback';
import { getHueRelation, getMainHue } from './harmony';
import { reviseOutfit } from './revision';
import { isValidOutfit } from './validity';
import { getOutfitHistory, getOutfitKey, getRepetitionPenalty, isOutfitShown } from './variety';

const SEEDED = { seed: 1, numRuns: 150 };

const levels = fc.integer({ min: 1, max: 5 });
const itemFields = fc.record({
  type: fc.constantFrom(...GARMENT_TYPES.map(({ name }) => name)),
  colors: fc.array(fc.constantFrom(...NAMED_COLORS.map(({ hex }) => hex)), { maxLength: 2 }),
  seasons: fc.subarray([...SEASONS]),
  warmth: levels,
  formality: levels,
});
const scenarios = fc.record({
  closet: fc
    .array(itemFields, { maxLength: 30, size: 'max' })
    .map((items) => items.map((fields, index) => buildItem(`item-${index}`, fields.type, fields))),
  weather: fc.record({
    tempC: fc.integer({ min: -20, max: 40 }),
    precipProb: fc.integer({ min: 0, max: 100 }),
    lat: fc.integer({ min: -60, max: 60 }),
  }),
  occasion: fc.constantFrom(...OCCASIONS),
  wornAges: fc.array(fc.integer({ min: 0, max: 3 }), { maxLength: 6 }),
});

/** Wears the fallback's outfit once for each of `wornAges`, which gives a history that the next search collides with. */
function buildContext({ closet, weather, occasion, wornAges }) {
  let data = createEmptyData('C');
  data = { ...data, items: upsertRecords(data.items, closet), weatherSnapshot: buildSnapshot(weather) };
  const conditions = getDayConditions(data, TEST_NOW);
  const candidates = filterCandidates(closet, conditions, occasion);
  for (const age of wornAges) {
    const date = addDays(TEST_TODAY, -age);
    const items = findBestOutfit(candidates, conditions, getOutfitHistory(data, TEST_TODAY)) ?? [];
    const outfits = [
      ...(data.wearRecords.get(date)?.outfits ?? []),
      { outfitId: null, itemIds: items.map(({ id }) => id) },
    ];
    data = { ...data, wearRecords: upsertRecords(data.wearRecords, [{ date, outfits }]) };
  }
  return { closet, occasion, conditions, candidates, history: getOutfitHistory(data, TEST_TODAY) };
}

function listAllOutfits({ slots, isOuterwearRequired }) {
  const extend = (outfits, items) => outfits.flatMap((outfit) => items.map((item) => [...outfit, item]));
  const clothes = slots.top.flatMap((top) => (isOnePiece(top) ? [[top]] : extend([[top]], slots.bottom)));
  const bases = extend(clothes, slots.shoes);
  return isOuterwearRequired ? extend(bases, slots.outerwear) : bases;
}

function computeScore(items, { targetWarmth }) {
  const getMean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
  const hues = items.map(getMainHue);
  const harmonies = hues.flatMap((hue, index) =>
    hues.slice(index + 1).map((other) => Number(getHueRelation(hue, other) !== 'clashing')),
  );
  return 2 * getMean(harmonies) - getMean(items.map((item) => Math.abs(item.warmth - targetWarmth)));
}

function assertForScenarios(check) {
  fc.assert(
    fc.property(scenarios, (scenario) => void check(buildContext(scenario), scenario)),
    SEEDED,
  );
}

it('finds a valid outfit exactly when the closet has no gap', () => {
  assertForScenarios(({ closet, occasion, candidates, conditions, history }) => {
    const items = findFallbackOutfit(candidates, conditions, history);
    expect(items === null).toBe(findClosetGap(closet, occasion) !== null);
    if (items) expect(isValidOutfit(items, false)).toBe(true);
  });
});

it('includes outerwear in cold or rain whenever the closet has any, except for a party', () => {
  assertForScenarios(({ closet, occasion, candidates, conditions, history }, { weather }) => {
    const hasOuterwear = (items) => items.some((item) => item.category === 'outerwear');
    const items = findFallbackOutfit(candidates, conditions, history);
    if (!items || occasion === 'party') return;
    expect(hasOuterwear(items)).toBe(
      hasOuterwear(closet) && (weather.tempC < 15 || weather.precipProb >= 60),
    );
  });
});

it('equals exhaustive search over the outfits that the variety rule leaves', () => {
  assertForScenarios(({ candidates, conditions, history }) => {
    const items = findBestOutfit(candidates, conditions, history);
    if (!items) return;
    const outfits = listAllOutfits(candidates);
    const lowestPenalty = Math.min(...outfits.map((outfit) => getRepetitionPenalty(outfit, history)));
    const remaining = outfits.filter((outfit) => getRepetitionPenalty(outfit, history) === lowestPenalty);
    expect(getRepetitionPenalty(items, history)).toBe(lowestPenalty);
    expect(computeScore(items, conditions)).toBeCloseTo(
      Math.max(...remaining.map((outfit) => computeScore(outfit, conditions))),
    );
  });
});

it("repeats one of today's outfits only when no other exists", () => {
  assertForScenarios(({ candidates, conditions, history }) => {
    const items = findBestOutfit(candidates, conditions, history);
    if (!items) return;
    const areAllShown = listAllOutfits(candidates).every((outfit) => isOutfitShown(outfit, history));
    expect(isOutfitShown(items, history)).toBe(areAllShown);
  });
});

it('builds a valid outfit around any locked item', () => {
  assertForScenarios(({ closet, conditions, history }) => {
    for (const item of closet.slice(0, 4)) {
      const candidates = filterCandidates(closet, conditions, 'everyday', [item]);
      const items = findFallbackOutfit(candidates, conditions, history);
      if (!items) continue;
      expect(items).toContain(item);
      expect(isValidOutfit(items, candidates.isOuterwearRequired)).toBe(true);
    }
  });
});

it.each([true, false])('revises any items to a stable, valid outfit (isProvisional: %s)', (isProvisional) => {
  assertForScenarios((context) => {
    const options = { isProvisional, chosenItemIds: [] };
    const items = reviseOutfit(context.closet.slice(0, 5), context, options);
    if (findClosetGap(context.closet, context.occasion)) return;
    expect(isValidOutfit(items, context.candidates.isOuterwearRequired)).toBe(true);
    expect(getOutfitKey(reviseOutfit(items, context, options))).toBe(getOutfitKey(items));
  });
});
