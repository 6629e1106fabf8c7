import type { Row } from './rows';

const QUARANTINE_KEY_PATTERN = /^quarantine\/\d+\/(.*)$/s;
const NOTICE_KEY_PREFIX = 'quarantineNotices/';

/** Returns the key of the empty row that exists until the user has been told that `key` was unreadable. */
export function getNoticeKey(key: string): string {
  return NOTICE_KEY_PREFIX + key;
}

export function isNoticeKey(key: string): boolean {
  return key.startsWith(NOTICE_KEY_PREFIX);
}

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
