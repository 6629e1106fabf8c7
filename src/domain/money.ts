import type { DeviceLocale } from '../types/locale';

/** Creating a formatter costs far more than using one. */
const formatterCache = new WeakMap<DeviceLocale, Intl.NumberFormat>();

function createFormatter({ languageTag, currencyCode }: DeviceLocale): Intl.NumberFormat {
  const options: Intl.NumberFormatOptions = currencyCode
    ? { style: 'currency', currency: currencyCode }
    : { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  return new Intl.NumberFormat(languageTag, options);
}

/** "£8.50", or "8.50" when the phone has no currency. */
export function formatPrice(amount: number, locale: DeviceLocale): string {
  const formatter = formatterCache.get(locale) ?? createFormatter(locale);
  formatterCache.set(locale, formatter);
  return formatter.format(amount);
}
