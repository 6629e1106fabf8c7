import { ILLUSTRATIONS } from '../../src/data/illustrations';

/** Keyed by the ids in garments.json. */
export const DEMO_IMAGES: Record<string, number> = {
  ...ILLUSTRATIONS,
  'beige-trousers': require('./images/beige-trousers.png'),
  'black-dress-shoes': require('./images/black-dress-shoes.png'),
  'black-t-shirt': require('./images/black-t-shirt.png'),
  'black-trousers': require('./images/black-trousers.png'),
  'breton-top': require('./images/breton-top.png'),
  'cream-sweater': require('./images/cream-sweater.png'),
  'grey-hoodie': require('./images/grey-hoodie.png'),
  'grey-shorts': require('./images/grey-shorts.png'),
  'navy-blazer': require('./images/navy-blazer.png'),
  'navy-skirt': require('./images/navy-skirt.png'),
  'rust-blouse': require('./images/rust-blouse.png'),
  'tan-bag': require('./images/tan-bag.png'),
  'tan-sandals': require('./images/tan-sandals.png'),
  'white-shirt': require('./images/white-shirt.png'),
  'white-t-shirt': require('./images/white-t-shirt.png'),
};
