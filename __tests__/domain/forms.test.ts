import * as v from 'valibot';

import {
  createCapsuleFormSchema,
  createRestockFormSchema,
  ratingFormSchema,
} from '../../src/domain/forms';
import { currencySymbolSchema, hexColorSchema } from '../../src/domain/inputSchemas';
import { createOrderFormSchema } from '../../src/domain/order';

function getFieldErrors(schema, values) {
  const { issues = [] } = v.safeParse(schema, values);
  return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue), issue.message]));
}

describe('the capsule form', () => {
  const schema = createCapsuleFormSchema('€', 0);
  const values = {
    name: 'Velvet Lungo',
    maker: '',
    type: 'genuine',
    defaultMethod: 'lungo',
    color: '#7A4B32',
    photo: { kind: 'none' },
    stock: '10',
    alertDays: '5',
    podsPerPack: '',
    packPriceMinor: '',
  };

  test('turns blank optional fields into null', () => {
    expect(v.parse(schema, { ...values, maker: '  ' })).toMatchObject({
      maker: null,
      podsPerPack: null,
      packPriceMinor: null,
    });
  });

  test('trims a name and joins its lines', () => {
    expect(v.parse(schema, { ...values, name: ' Velvet\n\0Lungo ' }).name).toBe('Velvet Lungo');
  });

  test('counts an emoji as one character', () => {
    expect(getFieldErrors(schema, { ...values, name: '😀'.repeat(40) })).toEqual({});
  });

  test('accepts full-width digits', () => {
    expect(v.parse(schema, { ...values, stock: '１２' }).stock).toBe(12);
  });

  test('accepts a price of zero', () => {
    expect(
      v.parse(schema, { ...values, podsPerPack: '10', packPriceMinor: '0' }).packPriceMinor,
    ).toBe(0);
  });

  test('accepts the current stock even beyond the range of a recount', () => {
    expect(
      getFieldErrors(createCapsuleFormSchema('€', 19_800), { ...values, stock: '19800' }),
    ).toEqual({});
  });

  test('needs a pack size for a price', () => {
    expect(getFieldErrors(schema, { ...values, packPriceMinor: '4.00' })).toEqual({
      podsPerPack: 'Enter how many pods that price is for.',
    });
  });

  test.each([
    ['name', '  ', 'Enter a name.'],
    ['name', 'x'.repeat(41), 'Use at most 40 characters. This has 41.'],
    ['stock', '', 'Enter a whole number from 0 to 9999.'],
    ['stock', '-1', 'Enter a whole number from 0 to 9999.'],
    ['stock', '1.5', 'Enter a whole number from 0 to 9999.'],
    ['alertDays', '0', 'Enter a whole number from 1 to 30.'],
    ['alertDays', '31', 'Enter a whole number from 1 to 30.'],
  ])('refuses %s %j', (field, text, message) => {
    expect(getFieldErrors(schema, { ...values, [field]: text })).toEqual({ [field]: message });
  });
});

describe('the restock form', () => {
  const schema = createRestockFormSchema('€');
  const values = { date: '2027-01-10', packs: '99', podsPerPack: '200', pricePaidMinor: '4,50' };

  test('converts its text to numbers', () => {
    expect(v.parse(schema, values)).toEqual({
      date: '2027-01-10',
      packs: 99,
      podsPerPack: 200,
      pricePaidMinor: 450,
    });
  });

  test.each([
    ['packs', '100', 'Enter a whole number from 1 to 99.'],
    ['podsPerPack', '201', 'Enter a whole number from 1 to 200.'],
    ['pricePaidMinor', '-1', 'A price cannot be negative.'],
  ])('refuses %s %j', (field, text, message) => {
    expect(getFieldErrors(schema, { ...values, [field]: text })).toEqual({ [field]: message });
  });
});

test.each([
  ['stars', 0, 'Choose 1 to 5 stars.'],
  ['stars', 6, 'Choose 1 to 5 stars.'],
  ['note', 'x'.repeat(201), 'Use at most 200 characters. This has 201.'],
])('the rating form refuses %s out of range (%#)', (field, value, message) => {
  const values = { method: 'lungo', stars: 3, note: '', [field]: value };

  expect(getFieldErrors(ratingFormSchema, values)).toEqual({ [field]: message });
});

describe('the order form', () => {
  const schema = createOrderFormSchema('€');

  function buildValues(pricing, total, packCounts, linePrice = '') {
    const lines = packCounts.map((packs, index) => ({
      capsuleId: `capsule-${index}`,
      packs,
      podsPerPack: '10',
      pricePaidMinor: linePrice,
    }));
    return { pricing, total, date: '2027-01-10', lines };
  }

  function parsePrices(values) {
    return v.parse(schema, values).lines.map((line) => line.pricePaidMinor);
  }

  test('splits 20.00 over three lines of 10 pods', () => {
    expect(parsePrices(buildValues('total', '20.00', [1, 1, 1]))).toEqual([667, 667, 666]);
  });

  test('splits a total by pod count', () => {
    expect(parsePrices(buildValues('total', '20.00', [3, 1]))).toEqual([1500, 500]);
  });

  test('ignores the hidden total when each line has a price', () => {
    expect(parsePrices(buildValues('perLine', 'abc', [1, 2], '4.50'))).toEqual([450, 450]);
  });

  test('names the line whose price is missing', () => {
    expect(Object.keys(getFieldErrors(schema, buildValues('perLine', '', [1])))).toEqual([
      'lines.0.pricePaidMinor',
    ]);
  });
});

test.each([
  ['#a1b2c3', '#A1B2C3'],
  [' f80 ', '#FF8800'],
])('the hex color %j is stored as %s', (text, expected) => {
  expect(v.parse(hexColorSchema, text)).toBe(expected);
});

test.each(['', 'red', '#12345', '#11223344'])('%j is not a hex color', (text) => {
  expect(v.is(hexColorSchema, text)).toBe(false);
});

test.each([
  ['zł', true],
  ['₹', true],
  ['', false],
  ['4€', false],
  ['.', false],
  ['dollar', false],
])('%j is a currency symbol: %s', (text, expected) => {
  expect(v.is(currencySymbolSchema, text)).toBe(expected);
});
