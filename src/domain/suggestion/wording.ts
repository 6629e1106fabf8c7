import dayjs from 'dayjs';

import type { Item } from '../../types/item';
import type { Occasion } from '../../types/outfit';
import { describeItem } from '../garments';
import { capitalizeFirst } from '../text';
import { getExpectedPrecipitation, isColdExpected, isOuterwearNeeded, type WeatherOutlook } from '../weather';
import { getTargetWarmth, type DayConditions } from './conditions';
import { getHueRelation, getMainHue } from './harmony';

const OCCASION_NAME_SUFFIXES: Record<Occasion, string> = {
  everyday: '',
  work: ' at work',
  sports: ' workout',
  date: ' date',
  party: ' party',
};

/** Target warmth 1 is at index 0. */
const TEMPERATURE_ADJECTIVES = ['hot', 'warm', 'mild', 'chilly', 'cold'];

function describeTemperature(outlook: WeatherOutlook): string {
  return TEMPERATURE_ADJECTIVES[getTargetWarmth(outlook.meanTempC) - 1] ?? 'mild';
}

function describeOuterwearCause(outlook: WeatherOutlook): string {
  const precipitation = getExpectedPrecipitation(outlook);
  if (precipitation) return precipitation.kind === 'snow' ? 'the snow' : 'the rain';
  return isColdExpected(outlook) && getTargetWarmth(outlook.meanTempC) >= 4 ? 'the cold' : 'the cooler hours';
}

function describeColors(first: Item, second: Item): string | null {
  if (first.colors.length === 0 || second.colors.length === 0) return null;
  const hues = [getMainHue(first), getMainHue(second)] as const;
  if (hues.every((hue) => hue === null)) return 'easy neutrals';
  const descriptions = {
    neutral: 'a colour and a neutral',
    similar: 'related colours',
    opposite: 'contrasting colours',
    clashing: null,
  };
  return descriptions[getHueRelation(...hues)];
}

/** One sentence that is true of `items`, without a temperature figure. Null when `items` lack a top or shoes. */
export function buildReason(items: readonly Item[], { outlook }: DayConditions): string | null {
  const [top, bottom, shoes, coat] = ['top', 'bottom', 'shoes', 'outerwear'].map((category) =>
    items.find((item) => item.category === category),
  );
  const pairedItem = bottom ?? shoes;
  if (!top || !pairedItem) return null;

  const pairing = capitalizeFirst(`${describeItem(top)} with ${describeItem(pairedItem)}`);
  if (coat && outlook && isOuterwearNeeded(outlook)) {
    return `${pairing}, and the ${describeItem(coat)} for ${describeOuterwearCause(outlook)}.`;
  }
  const colors = describeColors(top, pairedItem);
  const colorClause = colors ? `: ${colors}` : '';
  return `${pairing}${colorClause}${outlook ? ` on a ${describeTemperature(outlook)} day` : ''}.`;
}

function describeDay(outlook: WeatherOutlook): string {
  const precipitation = getExpectedPrecipitation(outlook);
  if (precipitation) return precipitation.kind === 'snow' ? 'snowy' : 'rainy';
  return outlook.icon === 'clear-day' ? 'sunny' : describeTemperature(outlook);
}

/** "Rainy Tuesday", or "Rainy Tuesday 2" when `existingNames` has that name. */
export function buildOutfitName(
  { date, outlook }: DayConditions,
  occasion: Occasion,
  existingNames: ReadonlySet<string> = new Set(),
): string {
  const day = `${dayjs(date).format('dddd')}${OCCASION_NAME_SUFFIXES[occasion]}`;
  const baseName = outlook ? capitalizeFirst(`${describeDay(outlook)} ${day}`) : day;
  let name = baseName;
  for (let suffix = 2; existingNames.has(name); suffix += 1) name = `${baseName} ${suffix}`;
  return name;
}
