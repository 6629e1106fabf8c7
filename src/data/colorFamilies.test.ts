import { NAMED_COLORS } from '../domain/colors';
import { getColorFamily } from './colorFamilies';

it('has a label for every family in the generated palette', () => {
  expect(() => NAMED_COLORS.map(({ family }) => getColorFamily(family))).not.toThrow();
});
