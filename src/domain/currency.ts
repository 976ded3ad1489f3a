export const MINOR_UNITS_PER_MAJOR = 100;

export const COMMON_CURRENCY_SYMBOLS = ['€', '$', '£', 'CHF', '¥', '₩', 'kr', 'zł', 'Kč', 'R$'];

// prettier-ignore
const SYMBOLS_WITHOUT_DECIMALS = new Set([
  '¥', 'JP¥', '円', 'JPY', '₩', '원', 'KRW', '₫', 'VND', 'Rp', 'IDR', '₲', 'PYG', 'CLP', 'ISK',
]);

/** Currencies whose local symbol also names a currency with a different number of decimals. */
const UNAMBIGUOUS_SYMBOLS: Record<string, string> = { CNY: 'CN¥', CLP: 'CLP', ISK: 'ISK' };

export function hasDecimals(currencySymbol: string): boolean {
  return !SYMBOLS_WITHOUT_DECIMALS.has(currencySymbol.normalize('NFKC'));
}

/** The smallest amount that the currency shows, in hundredths. */
export function getRoundingUnit(currencySymbol: string): number {
  return hasDecimals(currencySymbol) ? 1 : MINOR_UNITS_PER_MAJOR;
}

export function getInitialCurrencySymbol(code: string | null, symbol: string | null): string {
  return UNAMBIGUOUS_SYMBOLS[code ?? ''] ?? (symbol || code || '€');
}
