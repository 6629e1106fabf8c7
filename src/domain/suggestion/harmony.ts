import { convertRgbToHsl, parseHex } from 'culori/fn';

import type { Item } from '../../types/item';
import { findNamedColor } from '../colors';

const MAX_SIMILAR_HUE_DISTANCE = 30;
const MIN_OPPOSITE_HUE_DISTANCE = 160;

/** Degrees on the HSL color wheel, or null for a neutral or unknown color. */
export type Hue = number | null;

type HueRelation = 'neutral' | 'similar' | 'opposite' | 'clashing';

export function getMainHue({ colors: [mainColor] }: Pick<Item, 'colors'>): Hue {
  const rgb = mainColor && !findNamedColor(mainColor).isNeutral ? parseHex(mainColor) : undefined;
  return rgb ? (convertRgbToHsl(rgb).h ?? null) : null;
}

export function getHueRelation(first: Hue, second: Hue): HueRelation {
  if (first === null || second === null) return 'neutral';
  const difference = Math.abs(first - second);
  const distance = Math.min(difference, 360 - difference);
  if (distance <= MAX_SIMILAR_HUE_DISTANCE) return 'similar';
  return distance >= MIN_OPPOSITE_HUE_DISTANCE ? 'opposite' : 'clashing';
}
