import * as v from 'valibot';

import { RECORD_SCHEMAS, type ParsedRecord, type RecordName } from './schemas';

type Migration = (name: RecordName, record: unknown) => unknown;

/**
 * `MIGRATIONS[n - 1]` converts a record of version `n` to version `n + 1`.
 * Stored records and imported archives both pass through it. Append only.
 */
const MIGRATIONS: readonly Migration[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Migrates and validates a record. Throws when it is invalid or `version` is unsupported. */
export function parseRecord<Name extends RecordName>(
  name: Name,
  record: unknown,
  version: number,
): ParsedRecord<Name> {
  if (!Number.isInteger(version) || version < 1 || version > FORMAT_VERSION) {
    throw new RangeError(`version must be an integer from 1 to ${FORMAT_VERSION}, got ${version}`);
  }
  let migratedRecord = record;
  for (const migrate of MIGRATIONS.slice(version - 1)) migratedRecord = migrate(name, migratedRecord);
  return v.parse(RECORD_SCHEMAS[name], migratedRecord) as ParsedRecord<Name>;
}
