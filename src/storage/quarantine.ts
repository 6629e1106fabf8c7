import type { Row } from './rows';

const QUARANTINE_KEY_PATTERN = /^quarantine\/\d+\/(.*)$/s;

/** Returns the key that a quarantined row came from, or undefined when `key` is not in quarantine. */
export function getOriginalKey(key: string): string | undefined {
  return QUARANTINE_KEY_PATTERN.exec(key)?.[1];
}

/** Returns the quarantine copy of `row`. It never replaces a different value in `storedRows`. */
export function createQuarantineRow([key, value]: Row, storedRows: ReadonlyMap<string, string | null>): Row {
  const copiedValue = value ?? '';
  for (let copyIndex = 0; ; copyIndex += 1) {
    const quarantineKey = `quarantine/${copyIndex}/${key}`;
    if (!storedRows.has(quarantineKey) || storedRows.get(quarantineKey) === copiedValue) {
      return [quarantineKey, copiedValue];
    }
  }
}
