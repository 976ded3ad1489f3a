import * as v from 'valibot';

import { createIntegerSchema, createMoneySchema } from './inputSchemas';
import { PODS_PER_PACK_RANGE } from './limits';
import { splitMoney } from './money';
import type { LocalDate, RestockInput } from './types';

export interface OrderLine extends Omit<RestockInput, 'date'> {
  capsuleId: string;
}

export interface Order {
  date: LocalDate;
  lines: OrderLine[];
}

export type OrderPricing = 'perLine' | 'total';

export interface OrderFormValues {
  pricing: OrderPricing;
  date: LocalDate;
  total: string;
  lines: { capsuleId: string; packs: number; podsPerPack: string; pricePaidMinor: string }[];
}

/** Gives each line its part of `totalMinor` by pod count, so that the parts add up exactly. */
function splitOrderTotal(
  lines: Omit<OrderLine, 'pricePaidMinor'>[],
  totalMinor: number,
  currencySymbol: string,
): OrderLine[] {
  const podCounts = lines.map((line) => line.packs * line.podsPerPack);
  const prices = splitMoney(totalMinor, podCounts, currencySymbol);
  return lines.map((line, index) => ({ ...line, pricePaidMinor: prices[index] ?? 0 }));
}

/** Validates only the price fields that the chosen `pricing` shows. */
export function createOrderFormSchema(
  currencySymbol: string,
): v.GenericSchema<OrderFormValues, Order> {
  const moneySchema = createMoneySchema(currencySymbol);
  const quantityEntries = {
    capsuleId: v.string(),
    packs: v.number(),
    podsPerPack: createIntegerSchema(PODS_PER_PACK_RANGE),
  };
  return v.pipe(
    v.variant('pricing', [
      v.object({
        pricing: v.literal('perLine'),
        date: v.string(),
        total: v.string(),
        lines: v.array(v.object({ ...quantityEntries, pricePaidMinor: moneySchema })),
      }),
      v.object({
        pricing: v.literal('total'),
        date: v.string(),
        total: moneySchema,
        lines: v.array(v.object({ ...quantityEntries, pricePaidMinor: v.string() })),
      }),
    ]),
    v.transform((order) => ({
      date: order.date,
      lines:
        order.pricing === 'total'
          ? splitOrderTotal(order.lines, order.total, currencySymbol)
          : order.lines,
    })),
  );
}
