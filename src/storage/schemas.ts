import * as z from 'zod/mini';

import type { PlannedOutfit, WearRecord } from '../types/calendar';
import { AI_STATUSES, CATEGORIES, DETECTED_FIELDS, SEASONS, type Item } from '../types/item';
import { OCCASIONS, type DailySuggestion, type Outfit } from '../types/outfit';
import type { CachedEntitlement, UsageCounter } from '../types/premium';
import type { Settings } from '../types/settings';
import type { Collections, Singletons } from '../types/storedData';
import { WEATHER_ICONS, type WeatherSnapshot } from '../types/weather';

export const timestampSchema = z.iso.datetime({ offset: true });
const localDateSchema = z.iso.date();
const stringListSchema = z.array(z.string());
export const levelSchema = z.int().check(z.gte(1), z.lte(5));
export const hexColorSchema = z.string().check(z.regex(/^#[0-9A-Fa-f]{6}$/));
/** No separator and no leading dot, so a path cannot leave the image directory. */
const fileNameSchema = z.string().check(z.regex(/^[\w-][\w.-]*$/));

const itemSchema: z.ZodMiniType<Item> = z.object({
  id: z.string(),
  imageOriginalPath: fileNameSchema,
  imageCutoutPath: z.nullable(fileNameSchema),
  imageThumbnailPath: fileNameSchema,
  imageAspectRatio: z.number().check(z.positive()),
  prefersOriginalImage: z.boolean(),
  category: z.nullable(z.enum(CATEGORIES)),
  type: z.string(),
  alternativeTypes: stringListSchema,
  colors: z.array(hexColorSchema),
  seasons: z.array(z.enum(SEASONS)),
  warmth: levelSchema,
  formality: levelSchema,
  sportsOverride: z.nullable(z.boolean()),
  price: z.nullable(z.number().check(z.nonnegative())),
  brand: z.string(),
  notes: z.string(),
  tags: stringListSchema,
  favorite: z.boolean(),
  isInLaundry: z.boolean(),
  isArchived: z.boolean(),
  isExcludedFromSuggestions: z.boolean(),
  createdAt: timestampSchema,
  aiStatus: z.enum(AI_STATUSES),
  editedFields: z.array(z.enum(DETECTED_FIELDS)),
});

const outfitSchema: z.ZodMiniType<Outfit> = z.object({
  id: z.string(),
  name: z.string(),
  itemIds: stringListSchema,
  occasion: z.enum(OCCASIONS),
  source: z.enum(['ai', 'manual']),
  reason: z.nullable(z.string()),
  saved: z.boolean(),
  createdAt: timestampSchema,
  placements: z.nullable(
    z.array(
      z.object({
        itemId: z.string(),
        centerX: z.number(),
        centerY: z.number(),
        size: z.number(),
        rotation: z.number(),
      }),
    ),
  ),
});

const wearRecordSchema: z.ZodMiniType<WearRecord> = z.object({
  date: localDateSchema,
  outfits: z.array(z.object({ outfitId: z.nullable(z.string()), itemIds: stringListSchema })),
});

const plannedOutfitSchema: z.ZodMiniType<PlannedOutfit> = z.object({
  date: localDateSchema,
  outfitId: z.string(),
});

const dailySuggestionSchema: z.ZodMiniType<DailySuggestion> = z.object({
  date: localDateSchema,
  outfitId: z.string(),
  weatherSnapshotId: z.nullable(z.string()),
  occasion: z.enum(OCCASIONS),
  shownOutfitIds: stringListSchema,
  chosenItemIds: z.optional(stringListSchema),
});

const settingsFields = {
  unit: z.enum(['C', 'F']),
  manualCity: z.nullable(z.object({ name: z.string(), lat: z.number(), lon: z.number() })),
  notifyTime: z.iso.time({ precision: -1 }),
  dailyOutfitAlerts: z.boolean(),
  outerwearAlerts: z.boolean(),
  darkMode: z.boolean(),
  defaultOccasion: z.enum(OCCASIONS),
  warmthOffset: z.literal([-1, 0, 1]),
  hasCompletedOnboarding: z.boolean(),
} satisfies { [Name in keyof Settings]: z.ZodMiniType<Settings[Name]> };

/** Keeps the valid fields only, so one invalid field falls back to its default without resetting the others. */
const settingsSchema: z.ZodMiniType<Partial<Settings>> = z.pipe(
  z.record(z.string(), z.unknown()),
  z.transform((record) =>
    Object.fromEntries(
      Object.entries(settingsFields).flatMap(([name, schema]) => {
        const result = schema.safeParse(record[name]);
        return result.success ? [[name, result.data]] : [];
      }),
    ),
  ),
);

const entitlementSchema: z.ZodMiniType<CachedEntitlement> = z.object({
  isPremium: z.boolean(),
  expiresAt: z.nullable(timestampSchema),
  lastCheckedAt: timestampSchema,
});

const usageSchema: z.ZodMiniType<UsageCounter> = z.object({
  date: localDateSchema,
  suggestionsUsed: z.int(),
});

const weatherReadings = {
  tempC: z.number(),
  precipProb: z.number(),
  windKph: z.number(),
  icon: z.enum(WEATHER_ICONS),
};

const weatherSnapshotSchema: z.ZodMiniType<WeatherSnapshot> = z.object({
  ...weatherReadings,
  id: z.string(),
  lat: z.number(),
  lon: z.number(),
  fetchedAt: timestampSchema,
  cityName: z.string(),
  feelsLikeC: z.number(),
  conditions: z.string(),
  hourly: z.array(
    z.object({ ...weatherReadings, time: timestampSchema, feelsLikeC: z.nullable(z.number()) }),
  ),
});

/** In write order: a collection refers only to the collections before it. */
export const COLLECTION_SCHEMAS = {
  items: itemSchema,
  drafts: itemSchema,
  outfits: outfitSchema,
  wearRecords: wearRecordSchema,
  plannedOutfits: plannedOutfitSchema,
  dailySuggestions: dailySuggestionSchema,
} satisfies Record<keyof Collections, z.ZodMiniType>;

export const SINGLETON_SCHEMAS = {
  settings: settingsSchema,
  entitlement: z.nullable(entitlementSchema),
  usage: z.nullable(usageSchema),
  weatherSnapshot: z.nullable(weatherSnapshotSchema),
  notificationTimes: z.array(timestampSchema),
} satisfies Record<keyof Singletons, z.ZodMiniType>;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as (keyof Collections)[];
export const SINGLETON_NAMES = Object.keys(SINGLETON_SCHEMAS) as (keyof Singletons)[];

export const RECORD_SCHEMAS = { ...COLLECTION_SCHEMAS, ...SINGLETON_SCHEMAS };
export type RecordName = keyof typeof RECORD_SCHEMAS;
export type ParsedRecord<Name extends RecordName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
