import { countRemainingItems, countRemainingSuggestions, incrementUsage, isPremiumActive } from './limits';

const now = new Date('2027-01-12T08:00:00Z');

describe('isPremiumActive', () => {
  it('is true before the expiry', () => {
    expect(isPremiumActive({ isPremium: true, expiresAt: '2027-01-12T08:00:01Z' }, now)).toBe(true);
  });

  it('is false from the expiry on', () => {
    expect(isPremiumActive({ isPremium: true, expiresAt: '2027-01-12T08:00:00Z' }, now)).toBe(false);
  });
});

describe('countRemainingItems', () => {
  it.each([
    [29, 1],
    [30, 0],
    [45, 0],
  ])('gives a free user with %i items room for %i', (itemCount, expectedCount) => {
    expect(countRemainingItems(itemCount, false)).toBe(expectedCount);
  });

  it('has no limit for premium', () => {
    expect(countRemainingItems(3000, true)).toBe(Infinity);
  });
});

describe('the suggestion quota', () => {
  const usage = { date: '2027-01-12', suggestionsUsed: 3 };

  it('is exhausted after three suggestions', () => {
    expect(countRemainingSuggestions(usage, '2027-01-12', false)).toBe(0);
  });

  it('is full again on the next date', () => {
    expect(countRemainingSuggestions(usage, '2027-01-13', false)).toBe(3);
  });

  it('restarts the counter on a new date', () => {
    expect(incrementUsage(usage, '2027-01-13')).toEqual({ date: '2027-01-13', suggestionsUsed: 1 });
  });
});
