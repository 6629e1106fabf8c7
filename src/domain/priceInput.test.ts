import fc from 'fast-check';

import { formatPriceInput, parsePrice } from './priceInput';

const POINT_LOCALE = { decimalSeparator: '.' };
const COMMA_LOCALE = { decimalSeparator: ',' };

describe.each([POINT_LOCALE, COMMA_LOCALE])('with the decimal separator $decimalSeparator', (locale) => {
  it.each([
    ['', null],
    ['  ', null],
    ['0', 0],
    ['12', 12],
    ['12.', 12],
    ['.5', 0.5],
    ['12,50', 12.5],
    ['12.5', 12.5],
    ['1,299.00', 1299],
    ['1.299,00', 1299],
    ['1\u202f299,95\u00a0€', 1299.95],
    ['CHF 1’299.50', 1299.5],
    ['1,299,000', 1299000],
    ['1.299.000', 1299000],
    ['₹1,29,999', 129999],
    [' £8 ', 8],
    ['US$ 20', 20],
    ['20 eur', 20],
    ['Rs. 499', 499],
    ['199,- kr', 199],
    ['49,99 zł', 49.99],
    ['￥１２００', 1200],
    ['١٢٫٥', 12.5],
  ])('reads "%s" as %s', (text, amount) => {
    expect(parsePrice(text, locale)).toEqual({ amount });
  });

  it.each([
    ['-5', /negative/],
    ['£-5', /negative/],
    ['free', /as a number/],
    ['£', /as a number/],
    ['.', /as a number/],
    ['12k', /as a number/],
    ['1e5', /as a number/],
    ['10-20', /as a number/],
    ['12 50', /as a number/],
    ['1.2.3', /as a number/],
    ['12.3456', /two decimal places/],
    ['1000000000', /too high/],
  ])('refuses "%s"', (text, message) => {
    expect(parsePrice(text, locale).error).toMatch(message);
  });

  it('reads back every formatted amount', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 99_999_999_900 }), (cents) => {
        expect(parsePrice(formatPriceInput(cents / 100, locale), locale)).toEqual({ amount: cents / 100 });
      }),
    );
  });
});

it('reads three digits after the thousands separator of the locale as thousands', () => {
  expect(parsePrice('1,299', POINT_LOCALE)).toEqual({ amount: 1299 });
  expect(parsePrice('1.299', COMMA_LOCALE)).toEqual({ amount: 1299 });
});

it('refuses three digits after the decimal separator of the locale, which are ambiguous', () => {
  expect(parsePrice('1.299', POINT_LOCALE).error).toMatch(/two decimal places/);
  expect(parsePrice('1,299', COMMA_LOCALE).error).toMatch(/two decimal places/);
});
