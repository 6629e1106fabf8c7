import * as v from 'valibot';

import { getRecordKey } from '../../domain/records';
import type { Backup, BackupCollections } from '../../types/backup';
import type { StoredData } from '../../types/storedData';
import { FORMAT_VERSION, parseRecord } from '../migrations';
import { MAX_ROW_LENGTH, serializeRecord } from '../rows';
import { integerSchema, timestampSchema, type ParsedRecord } from '../schemas';
import { ArchiveError } from './archiveError';

export const MANIFEST_FILE_NAME = 'togs.json';
export const IMAGE_DIRECTORY = 'images/';

export const MAX_ARCHIVE_GIGABYTES = 16;
/** An entry is held in memory whole. */
export const MAX_ENTRY_MEGABYTES = 32;

const FORMAT_NAME = 'togs-backup';

const headerSchema = v.object({ format: v.literal(FORMAT_NAME), version: integerSchema });

const recordListSchema = v.array(v.unknown());
const contentSchema = v.object({
  exportedAt: timestampSchema,
  settings: v.unknown(),
  items: recordListSchema,
  outfits: recordListSchema,
  wearRecords: recordListSchema,
  plannedOutfits: recordListSchema,
  dailySuggestions: recordListSchema,
});

export function serializeManifest(data: StoredData, exportedAt: Date): string {
  const manifest: v.InferOutput<typeof headerSchema> & v.InferOutput<typeof contentSchema> = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    settings: data.settings,
    items: [...data.items.values()],
    outfits: [...data.outfits.values()],
    wearRecords: [...data.wearRecords.values()],
    plannedOutfits: [...data.plannedOutfits.values()],
    dailySuggestions: [...data.dailySuggestions.values()],
  };
  return JSON.stringify(manifest);
}

function parseContent(manifest: unknown, version: number): Backup {
  const content = v.parse(contentSchema, manifest);

  function parseCollection<Name extends keyof BackupCollections>(
    name: Name,
  ): Map<string, ParsedRecord<Name>> {
    const collection = new Map<string, ParsedRecord<Name>>();
    for (const unparsedRecord of content[name]) {
      const record = parseRecord(name, unparsedRecord, version);
      if (serializeRecord(record).length > MAX_ROW_LENGTH) {
        throw new RangeError(`a record of ${name} is longer than ${MAX_ROW_LENGTH}`);
      }
      collection.set(getRecordKey(record), record);
    }
    return collection;
  }

  return {
    exportedAt: content.exportedAt,
    settings: parseRecord('settings', content.settings, version),
    items: parseCollection('items'),
    outfits: parseCollection('outfits'),
    wearRecords: parseCollection('wearRecords'),
    plannedOutfits: parseCollection('plannedOutfits'),
    dailySuggestions: parseCollection('dailySuggestions'),
  };
}

/** Throws an `ArchiveError` unless every record in `text` is valid. */
export function parseManifest(text: string): Backup {
  try {
    const manifest: unknown = JSON.parse(text);
    const { success: hasHeader, output: header } = v.safeParse(headerSchema, manifest);
    if (!hasHeader) throw new ArchiveError('unknownFormat', `format is not "${FORMAT_NAME}"`);
    if (header.version > FORMAT_VERSION) {
      throw new ArchiveError(
        'newerVersion',
        `version is ${header.version}; the maximum is ${FORMAT_VERSION}`,
      );
    }
    return parseContent(manifest, header.version);
  } catch (error) {
    if (error instanceof ArchiveError) throw error;
    throw new ArchiveError('corrupt', `${MANIFEST_FILE_NAME} is invalid`, { cause: error });
  }
}
