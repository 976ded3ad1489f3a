import * as fc from 'fast-check';

import { getInitialCurrencySymbol, hasDecimals } from '../../src/domain/currency';
import { MAX_PRICE_MINOR } from '../../src/domain/limits';
import { formatMoney, parseMoney, splitMoney } from '../../src/domain/money';
import { assertProperty } from './properties';

describe('parseMoney', () => {
  test.each([
    ['4.50', 450],
    ['4,50', 450],
    ['4.5', 450],
    [' €4,50 ', 450],
    ['4,50 €', 450],
    ['４．５０', 450],
    ['٤٫٥٠', 450],
    ['4', 400],
    ['4,-', 400],
    ['.5', 50],
    ['1.15', 115],
    ['1,234.50', 123_450],
    ['1.234,50', 123_450],
    ['1 234,50', 123_450],
    ['1\u202F234,50', 123_450],
    ['1’234.50', 123_450],
    ['1,23,456.00', 12_345_600],
    ['0', 0],
    ['0,00', 0],
  ])('reads %j in euros as %d', (input, amountMinor) => {
    expect(parseMoney(input, '€')).toEqual({ amountMinor });
  });

  test.each([
    ['10,000', '₩', 10_000],
    ['10.000', '₩', 10_000],
    ['₩10,000', '₩', 10_000],
    ['￥４５０', '¥', 450],
    ['450円', '¥', 450],
    ['10,000원', '₩', 10_000],
  ])('reads %j in %s as %d whole units', (input, symbol, wholeUnits) => {
    expect(parseMoney(input, symbol)).toEqual({ amountMinor: wholeUnits * 100 });
  });

  test.each([
    ['4.505', '€', /at most 2 decimals/],
    ['1,234', '€', /thousands separator/],
    ['1,234.505', '€', /at most 2 decimals/],
    ['-1', '€', /negative/],
    ['€-1', '€', /negative/],
    ['−€1', '€', /negative/],
    ['abc', '€', /as a number/],
    ['1e3', '€', /as a number/],
    ['4 50', '€', /as a number/],
    ['1.234.50', '€', /as a number/],
    ['4²', '€', /as a number/],
    ['.', '€', /as a number/],
    ['', '€', /Enter a price/],
    [' € ', '€', /Enter a price/],
    ['100000000', '€', /from 0 to 99 999 999/],
    ['4.50', '¥', /no decimals/],
  ])('refuses %j in %s and names the cause', (input, symbol, cause) => {
    expect(parseMoney(input, symbol)).toEqual({ error: expect.stringMatching(cause) });
  });

  test('reads back every amount that formatMoney writes', () => {
    const separatorPairs = fc.constantFrom(['.', ','], [',', '.'], [',', '\u202F'], ['.', '’']);
    const symbols = fc.constantFrom('€', '$', 'CHF', 'kr.', 'zł', 'R$', '¥', '₩');
    const amounts = fc.oneof(fc.nat(200_000), fc.integer({ min: 0, max: MAX_PRICE_MINOR }));
    assertProperty(
      fc.property(
        amounts,
        symbols,
        separatorPairs,
        fc.boolean(),
        fc.boolean(),
        (
          amount,
          currencySymbol,
          [decimalSeparator, groupSeparator],
          isSymbolFirst,
          hasSymbolSpace,
        ) => {
          const amountMinor = hasDecimals(currencySymbol) ? amount : amount - (amount % 100);
          const style = {
            currencySymbol,
            decimalSeparator,
            groupSeparator,
            isSymbolFirst,
            hasSymbolSpace,
          };
          expect(parseMoney(formatMoney(amountMinor, style), currencySymbol)).toEqual({
            amountMinor,
          });
        },
      ),
    );
  });

  test('gives an integer in range or an error for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,- €e４'), maxLength: 14 });
    assertProperty(
      fc.property(texts, fc.constantFrom('€', '¥'), (text, symbol) => {
        const { amountMinor, error } = parseMoney(text, symbol);
        const isAmountValid =
          Number.isInteger(amountMinor) && amountMinor >= 0 && amountMinor <= MAX_PRICE_MINOR;
        expect(isAmountValid).toBe(error === undefined);
      }),
      2000,
    );
  });
});

test('an amount without decimals splits into whole units', () => {
  expect(splitMoney(1000_00, [10, 10, 10], '¥')).toEqual([334_00, 333_00, 333_00]);
});

test.each([
  ['EUR', '€', '€'],
  ['JPY', '￥', '￥'],
  ['CHF', null, 'CHF'],
  [null, null, '€'],
])('the region with currency %s and symbol %s starts with %s', (code, symbol, expected) => {
  expect(getInitialCurrencySymbol(code, symbol)).toBe(expected);
});

test.each([
  ['JPY', '￥', false],
  ['CNY', '¥', true],
  ['CLP', '$', false],
  ['ISK', 'kr', false],
  ['SEK', 'kr', true],
])('the initial symbol of %s (%s) has decimals: %s', (code, symbol, expected) => {
  expect(hasDecimals(getInitialCurrencySymbol(code, symbol))).toBe(expected);
});
