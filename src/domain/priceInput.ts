import type { DeviceLocale } from '../types/locale';

type PriceLocale = Pick<DeviceLocale, 'decimalSeparator'>;

/** `amount` is null for empty text. `error` is shown to the user. */
type ParsedPrice = { amount: number | null; error?: undefined } | { error: string };

const MAX_PRICE = 999_999_999;

/** A sign with an optional country prefix (US$), an ISO 4217 code, or a common abbreviation. */
const CURRENCY = '(?:[a-z]{0,3}[$¢-¥฿\\u20a0-\\u20c0]|[a-z]{3}|(?:kr|zł|kč|ft|fr|rs|rp|rm|r)\\.?|[円元원])';
const PRICE_PATTERN = new RegExp(`^${CURRENCY}? ?([\\d.,' ]+?)(?:[.,]-)? ?${CURRENCY}?$`, 'i');
/** Groups of two digits occur in Indian numbers (1,29,999). */
const INTEGER_PATTERN = /^(?:\d*|[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3})$/;

/** Converts full-width and Arabic digits and separators, typographic apostrophes and no-break spaces to ASCII. */
function normalizeCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[’٬]/g, "'")
    .trim();
}

/** The last point or comma starts the fraction, unless it can be this locale's thousands separator. */
function splitAtDecimalSeparator(digits: string, locale: PriceLocale): [integer: string, fraction: string] {
  const [, integer = digits, separator, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(digits) ?? [];
  const isGrouping = fraction.length === 3 && separator !== normalizeCharacters(locale.decimalSeparator);
  if (isGrouping || (separator && integer.includes(separator))) return [digits, ''];
  return [integer, fraction];
}

/** Accepts `12,50`, `1,299.00`, `1 299 €` and `£8`. */
export function parsePrice(text: string, locale: PriceLocale): ParsedPrice {
  const normalized = normalizeCharacters(text);
  if (normalized === '') return { amount: null };
  if (/^\D*[-−]\D*\d/.test(normalized)) return { error: "A price can't be negative." };

  const digits = PRICE_PATTERN.exec(normalized)?.[1] ?? '';
  const [integer, fraction] = splitAtDecimalSeparator(digits, locale);
  if (!/\d/.test(digits) || !INTEGER_PATTERN.test(integer)) {
    return { error: `Enter the price as a number, such as ${formatPriceInput(12.5, locale)}.` };
  }
  if (fraction.length > 2) return { error: 'Use at most two decimal places.' };

  const amount = Number(`0${integer.replace(/\D/g, '')}.${fraction}`);
  return amount > MAX_PRICE ? { error: 'That price is too high. Use at most nine digits.' } : { amount };
}

/** Returns the text that the price field shows for `amount`, which `parsePrice` reads back. */
export function formatPriceInput(amount: number | null, { decimalSeparator }: PriceLocale): string {
  if (amount === null) return '';
  return Number.isInteger(amount) ? String(amount) : amount.toFixed(2).replace('.', decimalSeparator);
}
