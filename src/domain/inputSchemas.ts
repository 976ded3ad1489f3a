import * as v from 'valibot';

import { parseHexColor } from './colors';
import { MAX_CURRENCY_SYMBOL_LENGTH, type IntegerRange } from './limits';
import { parseMoney } from './money';
import { countCharacters, normalizeLine, normalizeNumber } from './text';

/** Validates the text of one form field and converts it to `Output`. */
export type InputSchema<Output> = v.GenericSchema<string, Output>;

export function createTextSchema(maxLength: number): InputSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(normalizeLine),
    v.check(
      (text) => countCharacters(text) <= maxLength,
      (issue) => `Use at most ${maxLength} characters. This has ${countCharacters(issue.input)}.`,
    ),
  );
}

/** Returns null unless `input` is a whole number inside `range`. */
export function parseInteger(input: string, range: IntegerRange): number | null {
  const text = normalizeNumber(input);
  const value = Number(text);
  return /^\d+$/.test(text) && value >= range.min && value <= range.max ? value : null;
}

export function createIntegerSchema(range: IntegerRange): InputSchema<number> {
  return v.pipe(
    v.string(),
    v.transform((text) => parseInteger(text, range)),
    v.number(`Enter a whole number from ${range.min} to ${range.max}.`),
  );
}

export function createMoneySchema(currencySymbol: string): InputSchema<number> {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseMoney(dataset.value, currencySymbol);
      if ('amountMinor' in result) return result.amountMinor;
      addIssue({ message: result.error });
      return NEVER;
    }),
  );
}

/** Converts blank text to null, and any other text with `schema`. */
export function createOptionalSchema<Output>(
  schema: InputSchema<Output>,
): InputSchema<Output | null> {
  return v.pipe(
    v.string(),
    v.transform((text) => normalizeLine(text) || null),
    v.nullable(schema),
  );
}

export const hexColorSchema: InputSchema<string> = v.pipe(
  v.string(),
  v.transform(parseHexColor),
  v.string('Enter a hex color like #7A4B32.'),
);

export const currencySymbolSchema: InputSchema<string> = v.pipe(
  createTextSchema(MAX_CURRENCY_SYMBOL_LENGTH),
  v.nonEmpty('Enter a symbol, like € or kr.'),
  v.check((symbol) => !/\p{Nd}/u.test(symbol), 'A symbol cannot contain digits.'),
  v.check((symbol) => /[\p{L}\p{S}]/u.test(symbol), 'Use letters or a currency sign.'),
);
