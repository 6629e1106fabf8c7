export const ILLUSTRATIONS = {
  'beige-coat': require('../../assets/illustrations/beige-coat.png'),
  'blue-dress': require('../../assets/illustrations/blue-dress.png'),
  'brown-boots': require('../../assets/illustrations/brown-boots.png'),
  'burgundy-beanie': require('../../assets/illustrations/burgundy-beanie.png'),
  'dark-jeans': require('../../assets/illustrations/dark-jeans.png'),
  'denim-jacket': require('../../assets/illustrations/denim-jacket.png'),
  'olive-sweater': require('../../assets/illustrations/olive-sweater.png'),
  'striped-shirt': require('../../assets/illustrations/striped-shirt.png'),
  'white-sneakers': require('../../assets/illustrations/white-sneakers.png'),
} satisfies Record<string, number>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;
