import * as v from 'valibot';

import type { PlannedOutfit, WearRecord } from '../types/calendar';
import { AI_STATUSES, CATEGORIES, DETECTED_FIELDS, SEASONS, type Item } from '../types/item';
import { OCCASIONS, type DailySuggestion, type Outfit } from '../types/outfit';
import type { CachedEntitlement, UsageCounter } from '../types/premium';
import type { Settings } from '../types/settings';
import type { Collections, Singletons } from '../types/storedData';
import { WEATHER_ICONS, type WeatherSnapshot } from '../types/weather';

/** valibot's isoTimestamp also accepts separators and offsets outside the format that ECMAScript defines. */
const TIMESTAMP_PATTERN =
  /^\d{4}-(0[1-9]|1[0-2])-\d\dT([01]\d|2[0-3])(:[0-5]\d){2}(\.\d+)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

/** False when the `YYYY-MM-DD` prefix of `text` is a date that does not exist, such as 30 February. */
function hasCalendarDate(text: string): boolean {
  return new Date(text.slice(0, 10)).getUTCDate() === Number(text.slice(8, 10));
}

export const timestampSchema = v.pipe(v.string(), v.regex(TIMESTAMP_PATTERN), v.check(hasCalendarDate));
const localDateSchema = v.pipe(v.string(), v.isoDate(), v.check(hasCalendarDate));
/** JSON.parse reads 1e999 as Infinity, which JSON.stringify would write as null. */
export const numberSchema = v.pipe(v.number(), v.finite());
export const integerSchema = v.pipe(v.number(), v.safeInteger());
const stringListSchema = v.array(v.string());
export const levelSchema = v.pipe(integerSchema, v.minValue(1), v.maxValue(5));
export const hexColorSchema = v.pipe(v.string(), v.regex(/^#[0-9A-Fa-f]{6}$/));
/** No separator and no leading dot, so a path cannot leave the image directory. */
const fileNameSchema = v.pipe(v.string(), v.regex(/^[\w-][\w.-]*$/));

const itemSchema: v.GenericSchema<Item> = v.object({
  id: v.string(),
  imageOriginalPath: fileNameSchema,
  imageCutoutPath: v.nullable(fileNameSchema),
  imageThumbnailPath: fileNameSchema,
  imageAspectRatio: v.pipe(numberSchema, v.gtValue(0)),
  prefersOriginalImage: v.boolean(),
  category: v.nullable(v.picklist(CATEGORIES)),
  type: v.string(),
  alternativeTypes: stringListSchema,
  colors: v.array(hexColorSchema),
  seasons: v.array(v.picklist(SEASONS)),
  warmth: levelSchema,
  formality: levelSchema,
  sportsOverride: v.nullable(v.boolean()),
  price: v.nullable(v.pipe(numberSchema, v.minValue(0))),
  brand: v.string(),
  notes: v.string(),
  tags: stringListSchema,
  favorite: v.boolean(),
  isInLaundry: v.boolean(),
  isArchived: v.boolean(),
  isExcludedFromSuggestions: v.boolean(),
  createdAt: timestampSchema,
  aiStatus: v.picklist(AI_STATUSES),
  editedFields: v.array(v.picklist(DETECTED_FIELDS)),
});

const outfitSchema: v.GenericSchema<Outfit> = v.object({
  id: v.string(),
  name: v.string(),
  itemIds: stringListSchema,
  occasion: v.picklist(OCCASIONS),
  source: v.picklist(['ai', 'manual']),
  reason: v.nullable(v.string()),
  saved: v.boolean(),
  createdAt: timestampSchema,
  placements: v.nullable(
    v.array(
      v.object({
        itemId: v.string(),
        centerX: numberSchema,
        centerY: numberSchema,
        size: numberSchema,
        rotation: numberSchema,
      }),
    ),
  ),
});

const wearRecordSchema: v.GenericSchema<WearRecord> = v.object({
  date: localDateSchema,
  outfits: v.array(v.object({ outfitId: v.nullable(v.string()), itemIds: stringListSchema })),
});

const plannedOutfitSchema: v.GenericSchema<PlannedOutfit> = v.object({
  date: localDateSchema,
  outfitId: v.string(),
});

const dailySuggestionSchema: v.GenericSchema<DailySuggestion> = v.object({
  date: localDateSchema,
  outfitId: v.string(),
  weatherSnapshotId: v.nullable(v.string()),
  occasion: v.picklist(OCCASIONS),
  shownOutfitIds: stringListSchema,
  chosenItemIds: v.optional(stringListSchema),
});

const settingsFields = {
  unit: v.picklist(['C', 'F']),
  manualCity: v.nullable(v.object({ name: v.string(), lat: numberSchema, lon: numberSchema })),
  notifyTime: v.pipe(v.string(), v.isoTime()),
  dailyOutfitAlerts: v.boolean(),
  outerwearAlerts: v.boolean(),
  darkMode: v.boolean(),
  defaultOccasion: v.picklist(OCCASIONS),
  warmthOffset: v.picklist([-1, 0, 1]),
  hasCompletedOnboarding: v.boolean(),
} satisfies { [Name in keyof Settings]: v.GenericSchema<Settings[Name]> };

/** Keeps the valid fields only, so one invalid field falls back to its default without resetting the others. */
const settingsSchema: v.GenericSchema<unknown, Partial<Settings>> = v.pipe(
  v.unknown(),
  // valibot's record accepts an array.
  v.check((value) => !Array.isArray(value)),
  v.record(v.string(), v.unknown()),
  v.transform((record) =>
    Object.fromEntries(
      Object.entries(settingsFields).flatMap(([name, schema]) => {
        const result = v.safeParse(schema, record[name]);
        return result.success ? [[name, result.output]] : [];
      }),
    ),
  ),
);

const entitlementSchema: v.GenericSchema<CachedEntitlement> = v.object({
  isPremium: v.boolean(),
  expiresAt: v.nullable(timestampSchema),
  lastCheckedAt: timestampSchema,
});

const usageSchema: v.GenericSchema<UsageCounter> = v.object({
  date: localDateSchema,
  suggestionsUsed: integerSchema,
});

const weatherReadings = {
  tempC: numberSchema,
  precipProb: numberSchema,
  windKph: numberSchema,
  icon: v.picklist(WEATHER_ICONS),
};

const weatherSnapshotSchema: v.GenericSchema<WeatherSnapshot> = v.object({
  ...weatherReadings,
  id: v.string(),
  lat: numberSchema,
  lon: numberSchema,
  fetchedAt: timestampSchema,
  cityName: v.string(),
  feelsLikeC: numberSchema,
  conditions: v.string(),
  hourly: v.array(
    v.object({ ...weatherReadings, time: timestampSchema, feelsLikeC: v.nullable(numberSchema) }),
  ),
});

/** In write order: a collection refers only to the collections before it. */
const COLLECTION_SCHEMAS = {
  items: itemSchema,
  drafts: itemSchema,
  outfits: outfitSchema,
  wearRecords: wearRecordSchema,
  plannedOutfits: plannedOutfitSchema,
  dailySuggestions: dailySuggestionSchema,
} satisfies Record<keyof Collections, v.GenericSchema>;

const SINGLETON_SCHEMAS = {
  settings: settingsSchema,
  entitlement: v.nullable(entitlementSchema),
  usage: v.nullable(usageSchema),
  weatherSnapshot: v.nullable(weatherSnapshotSchema),
  notificationTimes: v.array(timestampSchema),
} satisfies Record<keyof Singletons, v.GenericSchema>;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as (keyof Collections)[];
export const SINGLETON_NAMES = Object.keys(SINGLETON_SCHEMAS) as (keyof Singletons)[];

export const RECORD_SCHEMAS = { ...COLLECTION_SCHEMAS, ...SINGLETON_SCHEMAS };
export type RecordName = keyof typeof RECORD_SCHEMAS;
export type ParsedRecord<Name extends RecordName> = v.InferOutput<(typeof RECORD_SCHEMAS)[Name]>;
