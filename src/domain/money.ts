import { apportionTotal, divideHalfUp } from './arithmetic';
import { getRoundingUnit, hasDecimals, MINOR_UNITS_PER_MAJOR } from './currency';
import { MAX_PRICE_MINOR } from './limits';
import { normalizeNumber } from './text';

export type MoneyParseResult = { amountMinor: number } | { error: string };

export interface MoneyStyle {
  currencySymbol: string;
  decimalSeparator: string;
  groupSeparator: string;
  isSymbolFirst: boolean;
  hasSymbolSpace: boolean;
}

const NO_BREAK_SPACE = '\u00A0';
/** A currency sign such as "€" or "R$", or an ISO code, before or after the number. */
const CURRENCY_AFFIX = /^([A-Z]{0,2}\p{Sc}|[A-Z]{3})|(\p{Sc}|[A-Z]{3}|[円원元])$/gu;
/** The fraction, which is a dash in "4,-". */
const FRACTION_SUFFIX = /([.,])(\d{0,2}|[-–])$/;
/** Three or more digits after a separator that can be the decimal one. */
const LONG_FRACTION = /(^\d*[.,]|,\d+\.|\.\d+,)\d{3,}$/;
/** Digits in groups of three, or of two before the last as in India, with one separator. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}([., '’])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function stripCurrency(text: string, currencySymbol: string): string {
  const symbol = normalizeNumber(currencySymbol).toLowerCase();
  if (text.toLowerCase().startsWith(symbol)) return text.slice(symbol.length).trim();
  if (text.toLowerCase().endsWith(symbol)) return text.slice(0, -symbol.length).trim();
  return text.replace(CURRENCY_AFFIX, '').trim();
}

/** Parses a typed price into hundredths. Both comma and period are accepted in every locale. */
export function parseMoney(input: string, currencySymbol: string): MoneyParseResult {
  const text = stripCurrency(normalizeNumber(input), currencySymbol);
  const isDecimalCurrency = hasDecimals(currencySymbol);
  if (text === '') return { error: 'Enter a price. 0 is fine if it was free.' };
  if (/^[-−–]/.test(text)) return { error: 'A price cannot be negative.' };
  if (isDecimalCurrency && LONG_FRACTION.test(text)) {
    return { error: `“${text}” is unclear. Use at most 2 decimals and no thousands separator.` };
  }

  const [suffix = '', decimalSeparator, fraction = ''] = FRACTION_SUFFIX.exec(text) ?? [];
  const whole = text.slice(0, text.length - suffix.length);
  const groupSeparator = GROUPED_DIGITS.exec(whole)?.[1];
  const isWholeValid = groupSeparator ? groupSeparator !== decimalSeparator : /^\d*$/.test(whole);
  if (!isWholeValid || !/\d/.test(text)) {
    return { error: `Enter the price as a number, like ${isDecimalCurrency ? '4.50' : '450'}.` };
  }

  const fractionMinor = Number(fraction.replace(/\D/g, '').padEnd(2, '0'));
  // "10,00" in a currency without decimals is more likely a mistyped 10,000 than 10.
  if (!isDecimalCurrency && /\d/.test(fraction)) {
    return { error: `${currencySymbol} has no decimals. Enter a whole amount.` };
  }
  const amountMinor = Number(whole.replace(/\D/g, '')) * MINOR_UNITS_PER_MAJOR + fractionMinor;
  if (amountMinor > MAX_PRICE_MINOR) {
    const maximum = groupDigits(MAX_PRICE_MINOR / MINOR_UNITS_PER_MAJOR, ' ');
    return { error: `Enter a price from 0 to ${maximum}.` };
  }
  return { amountMinor };
}

/** Divides an amount and rounds half-up to the currency's smallest unit. */
export function divideMoney(amountMinor: number, divisor: number, currencySymbol: string): number {
  const unit = getRoundingUnit(currencySymbol);
  return divideHalfUp(amountMinor, divisor * unit) * unit;
}

/** Splits an amount that `parseMoney` accepted in proportion to `weights`; the parts add up to it. */
export function splitMoney(
  amountMinor: number,
  weights: number[],
  currencySymbol: string,
): number[] {
  const unit = getRoundingUnit(currencySymbol);
  return apportionTotal(amountMinor / unit, weights).map((part) => part * unit);
}

export function groupDigits(integer: number, groupSeparator: string): string {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, groupSeparator);
}

/** Formats a non-negative amount without a symbol and without rounding. */
export function formatAmount(
  amountMinor: number,
  currencySymbol: string,
  decimalSeparator: string,
  groupSeparator = '',
): string {
  const fraction = amountMinor % MINOR_UNITS_PER_MAJOR;
  const whole = groupDigits((amountMinor - fraction) / MINOR_UNITS_PER_MAJOR, groupSeparator);
  if (fraction === 0 && !hasDecimals(currencySymbol)) return whole;
  return `${whole}${decimalSeparator}${String(fraction).padStart(2, '0')}`;
}

/** Formats a non-negative amount with its symbol, rounded to the currency's smallest unit. */
export function formatMoney(amountMinor: number, style: MoneyStyle): string {
  const { currencySymbol, decimalSeparator, groupSeparator } = style;
  const roundedMinor = divideMoney(amountMinor, 1, currencySymbol);
  const amount = formatAmount(roundedMinor, currencySymbol, decimalSeparator, groupSeparator);
  if (!style.isSymbolFirst) {
    return `${amount}${style.hasSymbolSpace ? NO_BREAK_SPACE : ''}${currencySymbol}`;
  }
  const needsSpace = style.hasSymbolSpace || !/\p{Sc}$/u.test(currencySymbol);
  return `${currencySymbol}${needsSpace ? NO_BREAK_SPACE : ''}${amount}`;
}

/** Reads the symbol's position from a sample, because Hermes on iOS lacks `formatToParts`. */
export function getSymbolLayout(
  locale: string,
): Pick<MoneyStyle, 'isSymbolFirst' | 'hasSymbolSpace'> {
  const sample = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(1);
  return {
    isSymbolFirst: sample.search(/€|EUR/) < sample.search(/\p{Nd}/u),
    hasSymbolSpace: /\s/.test(sample),
  };
}
