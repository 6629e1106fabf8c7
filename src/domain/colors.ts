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

function convertHexToOklab(hex: string): { l: number; a: number; b: number } {
  const rgb = parseHex(hex);
  if (!rgb) throw new Error(`hex must be a hexadecimal color, received "${hex}"`);
  return convertRgbToOklab(rgb);
}

const anchors = NAMED_COLORS.map((color) => ({ color, ...convertHexToOklab(color.hex) }));
const namedColorCache = new Map<string, NamedColor>();

/** A plain loop: without a JIT, callbacks and `**` make this several times slower. */
function findNearestColor(hex: string): NamedColor {
  const { l, a, b } = convertHexToOklab(hex);
  let nearestColor: NamedColor | undefined;
  let nearestDistance = Infinity;
  for (const anchor of anchors) {
    const deltaL = anchor.l - l;
    if (deltaL * deltaL >= nearestDistance) continue;
    const deltaA = anchor.a - a;
    const deltaB = anchor.b - b;
    const distance = deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
    if (distance < nearestDistance) {
      nearestColor = anchor.color;
      nearestDistance = distance;
    }
  }
  if (!nearestColor) throw new Error('NAMED_COLORS must not be empty');
  return nearestColor;
}

/** Returns the palette entry nearest to `hex` in OKLab. */
export function findNamedColor(hex: string): NamedColor {
  const color = namedColorCache.get(hex) ?? findNearestColor(hex);
  namedColorCache.set(hex, color);
  return color;
}
