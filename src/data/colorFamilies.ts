/** The label and swatch of each family in the generated palette. */
const COLOR_FAMILIES: Record<string, { label: string; hex: string }> = {
  black: { label: 'Black', hex: '#1E1E1E' },
  gray: { label: 'Grey', hex: '#939496' },
  white: { label: 'White', hex: '#FFFFFF' },
  beige: { label: 'Beige', hex: '#D0BC9E' },
  brown: { label: 'Brown', hex: '#7A5236' },
  red: { label: 'Red', hex: '#A32F3A' },
  orange: { label: 'Orange', hex: '#D2733A' },
  yellow: { label: 'Yellow', hex: '#E9C43F' },
  green: { label: 'Green', hex: '#5A7345' },
  blue: { label: 'Blue', hex: '#4F7DB3' },
  navy: { label: 'Navy', hex: '#263659' },
  purple: { label: 'Purple', hex: '#7B57A3' },
  pink: { label: 'Pink', hex: '#E99AB3' },
};

export function getColorFamily(family: string): { label: string; hex: string } {
  const colorFamily = COLOR_FAMILIES[family];
  if (!colorFamily) throw new Error(`family "${family}" has no entry in COLOR_FAMILIES`);
  return colorFamily;
}
