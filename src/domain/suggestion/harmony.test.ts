import { getHueRelation } from './harmony';

it.each([
  [350, 20, 'similar'],
  [0, 31, 'clashing'],
  [0, 159, 'clashing'],
  [0, 200, 'opposite'],
  [null, 90, 'neutral'],
])('relates hues %s and %s as %s', (first, second, expected) => {
  expect(getHueRelation(first, second)).toBe(expected);
});
