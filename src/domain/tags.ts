import { normalizeSearchText } from './text';

const MAX_TAG_LENGTH = 30;
const MAX_TAG_COUNT = 12;
const TAG_SUGGESTION_COUNT = 6;

/** `error` is shown to the user. */
type ParsedTags = { tags: string[]; error?: undefined } | { error: string };

function splitTags(text: string): string[] {
  return text
    .split(/[,;，、\n]|(?:^|\s)#/)
    .map((tag) => tag.trim().replace(/^#/, '').replace(/\s+/g, ' '))
    .filter(Boolean);
}

/**
 * Appends the tags in `text` ("work, linen" or "#work #linen") to `tags`.
 * A tag that differs from one of `closetTags` only in case or accents takes that spelling, so both share a filter.
 */
export function addTags(tags: readonly string[], text: string, closetTags: readonly string[]): ParsedTags {
  const updatedTags = [...tags];
  for (const typedTag of splitTags(text)) {
    const isSameTag = (tag: string): boolean => normalizeSearchText(tag) === normalizeSearchText(typedTag);
    if (updatedTags.some(isSameTag)) continue;
    if ([...typedTag].length > MAX_TAG_LENGTH)
      return { error: `Keep each tag to ${MAX_TAG_LENGTH} characters.` };
    if (updatedTags.length >= MAX_TAG_COUNT)
      return { error: `An item can have up to ${MAX_TAG_COUNT} tags.` };
    updatedTags.push(closetTags.find(isSameTag) ?? typedTag);
  }
  return { tags: updatedTags };
}

/** Returns the first of `closetTags` that contain the typed `text` and are not in `tags`. */
export function getTagSuggestions(
  tags: readonly string[],
  text: string,
  closetTags: readonly string[],
): string[] {
  if (tags.length >= MAX_TAG_COUNT) return [];
  const query = normalizeSearchText(text);
  return closetTags
    .filter((tag) => !tags.includes(tag) && normalizeSearchText(tag).includes(query))
    .slice(0, TAG_SUGGESTION_COUNT);
}
