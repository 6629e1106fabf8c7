import type { DeviceLocale } from '../types/locale';

/** "£8.50", or "8.50" when the phone has no currency. */
export function formatPrice(amount: number, { languageTag, currencyCode }: DeviceLocale): string {
  const options: Intl.NumberFormatOptions = currencyCode
    ? { style: 'currency', currency: currencyCode }
    : { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  return amount.toLocaleString(languageTag, options);
}
