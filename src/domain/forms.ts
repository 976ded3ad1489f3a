import * as v from 'valibot';

import {
  createIntegerSchema,
  createMoneySchema,
  createOptionalSchema,
  createTextSchema,
} from './inputSchemas';
import {
  ALERT_DAYS_RANGE,
  MAX_MAKER_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  PACKS_RANGE,
  PODS_PER_PACK_RANGE,
  STARS_RANGE,
  STOCK_RANGE,
} from './limits';
import {
  CAPSULE_TYPES,
  METHODS,
  type Capsule,
  type LocalDate,
  type Rating,
  type RestockInput,
} from './types';

/** A capsule's photo in a form: the stored one, none, or a temporary file to store on saving. */
export type PhotoChoice = { kind: 'unchanged' } | { kind: 'none' } | { kind: 'new'; path: string };

export interface CapsuleFormValues extends Pick<
  Capsule,
  'name' | 'type' | 'defaultMethod' | 'color'
> {
  maker: string;
  photo: PhotoChoice;
  stock: string;
  alertDays: string;
  podsPerPack: string;
  packPriceMinor: string;
}

export interface CapsuleInput extends Pick<
  Capsule,
  'name' | 'maker' | 'type' | 'defaultMethod' | 'color' | 'stock' | 'alertDays'
> {
  photo: PhotoChoice;
  podsPerPack: number | null;
  packPriceMinor: number | null;
}

export type RestockFormValues = Record<Exclude<keyof RestockInput, 'date'>, string> & {
  date: LocalDate;
};

export type RatingInput = Pick<Rating, 'method' | 'stars' | 'note'>;

/** `currentStock` stays valid even where restocks have raised it beyond `STOCK_RANGE`. */
export function createCapsuleFormSchema(
  currencySymbol: string,
  currentStock: number,
): v.GenericSchema<CapsuleFormValues, CapsuleInput> {
  return v.pipe(
    v.object({
      name: v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty('Enter a name.')),
      maker: createOptionalSchema(createTextSchema(MAX_MAKER_LENGTH)),
      type: v.picklist(CAPSULE_TYPES),
      defaultMethod: v.picklist(METHODS),
      color: v.string(),
      photo: v.variant('kind', [
        v.object({ kind: v.literal('unchanged') }),
        v.object({ kind: v.literal('none') }),
        v.object({ kind: v.literal('new'), path: v.string() }),
      ]),
      stock: createIntegerSchema({ ...STOCK_RANGE, max: Math.max(STOCK_RANGE.max, currentStock) }),
      alertDays: createIntegerSchema(ALERT_DAYS_RANGE),
      podsPerPack: createOptionalSchema(createIntegerSchema(PODS_PER_PACK_RANGE)),
      packPriceMinor: createOptionalSchema(createMoneySchema(currencySymbol)),
    }),
    v.forward(
      v.partialCheck(
        [['podsPerPack'], ['packPriceMinor']],
        (input) => input.packPriceMinor === null || input.podsPerPack !== null,
        'Enter how many pods that price is for.',
      ),
      ['podsPerPack'],
    ),
  );
}

export function createRestockFormSchema(
  currencySymbol: string,
): v.GenericSchema<RestockFormValues, RestockInput> {
  return v.object({
    date: v.string(),
    packs: createIntegerSchema(PACKS_RANGE),
    podsPerPack: createIntegerSchema(PODS_PER_PACK_RANGE),
    pricePaidMinor: createMoneySchema(currencySymbol),
  });
}

export const ratingFormSchema: v.GenericSchema<RatingInput> = v.object({
  method: v.picklist(METHODS),
  stars: v.pipe(
    v.number(),
    v.check(
      (stars) => stars >= STARS_RANGE.min && stars <= STARS_RANGE.max,
      `Choose ${STARS_RANGE.min} to ${STARS_RANGE.max} stars.`,
    ),
  ),
  note: createTextSchema(MAX_NOTE_LENGTH),
});
