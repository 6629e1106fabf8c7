import { convertRgbToOklab, parseHex } from 'culori/fn';

import namedColors from '../api/generated/namedColors.json';

export interface NamedColor {
  /** The name that users see, such as "olive". */
  name: string;
  /** The basic color that filters and statistics group by, such as "green". */
  family: string;
  hex: string;
  isNeutral: boolean;
}

export const NAMED_COLORS: readonly NamedColor[] = namedColors;

export function convertHexToOklab(hex: string): { l: number; a: number; b: number } {
  const rgb = parseHex(hex);
  if (!rgb) throw new Error(`hex must be a hexadecimal color, received "${hex}"`);
  return convertRgbToOklab(rgb);
}

const anchors = NAMED_COLORS.map((color) => ({ color, ...convertHexToOklab(color.hex) }));
const namedColorCache = new Map<string, NamedColor>();

/** Returns the palette entry nearest to `hex` in OKLab. */
export function findNamedColor(hex: string): NamedColor {
  const cached = namedColorCache.get(hex);
  if (cached) return cached;

  const { l, a, b } = convertHexToOklab(hex);
  const getDistance = (anchor: (typeof anchors)[number]): number =>
    (anchor.l - l) ** 2 + (anchor.a - a) ** 2 + (anchor.b - b) ** 2;
  const { color } = anchors.reduce((nearest, anchor) =>
    getDistance(anchor) < getDistance(nearest) ? anchor : nearest,
  );
  namedColorCache.set(hex, color);
  return color;
}
