import { buildItem } from '../../dev/testing/records';
import { parseRecord } from './migrations';

const parseItem = (overrides) => parseRecord('items', buildItem('shirt', 'shirt', overrides), 1);
const parseDate = (date) => parseRecord('plannedOutfits', { date, outfitId: 'outfit' }, 1).date;

it.each(['2027-01-12T08:00:00.000Z', '2028-02-29T23:30:00-05:00'])(
  'accepts the timestamp %s',
  (createdAt) => {
    expect(parseItem({ createdAt }).createdAt).toBe(createdAt);
  },
);

it.each(['2027-02-29T08:00:00Z', '2027-01-12 08:00:00Z', '2027-01-12T08:00:00+01', '2027-01-12T08:00:00'])(
  'rejects the timestamp %s',
  (createdAt) => {
    expect(() => parseItem({ createdAt })).toThrow('Invalid');
  },
);

it('accepts a leap day', () => {
  expect(parseDate('2028-02-29')).toBe('2028-02-29');
});

it.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-2'])('rejects the date %s', (date) => {
  expect(() => parseDate(date)).toThrow('Invalid');
});

it('rejects an infinite price', () => {
  expect(() => parseItem({ price: Infinity })).toThrow('Invalid');
});

it('rejects an array as the settings', () => {
  expect(() => parseRecord('settings', [], 1)).toThrow('Invalid');
});
