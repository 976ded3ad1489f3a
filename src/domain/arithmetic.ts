export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Divides two non-negative integers and rounds a half upwards. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  const quotient = (dividend - remainder) / divisor;
  return remainder * 2 >= divisor ? quotient + 1 : quotient;
}

/** The relative change from `base` to `value` in percent, to one decimal; null when `base` is 0. */
export function calculatePercentChange(base: number, value: number): number | null {
  if (base === 0) return null;
  return (Math.sign(value - base) * divideHalfUp(Math.abs(value - base) * 1000, base)) / 10;
}

/**
 * Splits the integer `total` in proportion to positive `weights` so that the parts add up exactly
 * (largest remainder method). Equal remainders favor the lower index.
 */
export function apportionTotal(total: number, weights: number[]): number[] {
  const weightSum = sumValues(weights);
  const parts = weights.map((weight) => {
    const remainder = (total * weight) % weightSum;
    return { value: (total * weight - remainder) / weightSum, remainder };
  });
  const shortfall = total - sumValues(parts.map((part) => part.value));
  const largestRemainders = [...parts].sort((a, b) => b.remainder - a.remainder);
  for (const part of largestRemainders.slice(0, shortfall)) part.value += 1;
  return parts.map((part) => part.value);
}
