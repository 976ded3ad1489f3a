import { v4 as createId } from 'uuid';

import { adjustStock, updateCapsuleRow } from '../database/capsules';
import {
  deleteRestockRow,
  insertRestocks,
  selectRestock,
  updateRestockRow,
} from '../database/restocks';
import { UserFacingError } from '../domain/errors';
import type { Order } from '../domain/order';
import type { LocalDate, Restock, RestockInput } from '../domain/types';
import { assertActiveLimit } from './activeLimit';
import { commitChange } from './commitChange';
import { getToday, type ServiceContext } from './context';
import { buildRepricingOffer, getCostPerCup, type RepricingOffer } from './repricing';

export interface NewRestock extends RestockInput {
  /** Records only the price, for pods that the stock already counts. */
  isAlreadyInStock?: boolean;
}

function assertNotFuture(context: ServiceContext, date: LocalDate): void {
  if (date > getToday(context))
    throw new UserFacingError('A restock cannot be dated in the future.');
}

function getRestockFields(input: RestockInput): Omit<Restock, 'id' | 'capsuleId'> {
  const { date, packs, podsPerPack, pricePaidMinor } = input;
  return { date, packs, podsPerPack, pricePaidMinor, pods: packs * podsPerPack };
}

/** Call it inside `commitChange`. */
export function writeRestock(
  context: ServiceContext,
  capsuleId: string,
  input: NewRestock,
): RepricingOffer | null {
  const { database } = context;
  const isFirstPrice = getCostPerCup(database, capsuleId) === null;
  assertNotFuture(context, input.date);
  const restock = { id: createId(), capsuleId, ...getRestockFields(input) };
  insertRestocks(database, [restock]);
  if (!input.isAlreadyInStock) adjustStock(database, capsuleId, restock.pods);
  return isFirstPrice ? buildRepricingOffer(database, capsuleId, null) : null;
}

/** Adds the pods to the stock. A capsule's first price comes with an offer for its unpriced cups. */
export function addRestock(
  context: ServiceContext,
  capsuleId: string,
  input: NewRestock,
): RepricingOffer | null {
  return commitChange(context, () => writeRestock(context, capsuleId, input), capsuleId);
}

/** Records all lines or none. Buying an archived capsule un-archives it, within the active limit. */
export function recordOrder(context: ServiceContext, { date, lines }: Order): RepricingOffer[] {
  return commitChange(context, () => {
    for (const line of lines)
      updateCapsuleRow(context.database, line.capsuleId, { status: 'active' });
    assertActiveLimit(context.database);
    return lines.flatMap((line) => writeRestock(context, line.capsuleId, { ...line, date }) ?? []);
  });
}

/** Moves the stock by the change in pods. A changed price or quantity comes with an offer. */
export function updateRestock(
  context: ServiceContext,
  id: string,
  input: RestockInput,
): RepricingOffer | null {
  const { database } = context;
  const previous = selectRestock(database, id);
  const fields = getRestockFields(input);
  if (fields.date !== previous.date) assertNotFuture(context, fields.date);
  const affectsCost =
    fields.pricePaidMinor !== previous.pricePaidMinor || fields.pods !== previous.pods;
  const earlierDate = fields.date < previous.date ? fields.date : previous.date;

  return commitChange(
    context,
    () => {
      updateRestockRow(database, id, fields);
      adjustStock(database, previous.capsuleId, fields.pods - previous.pods);
      return affectsCost ? buildRepricingOffer(database, previous.capsuleId, earlierDate) : null;
    },
    previous.capsuleId,
  );
}

/** Subtracts the restock's pods from the stock, down to 0. */
export function deleteRestock(context: ServiceContext, id: string): RepricingOffer | null {
  const { database } = context;
  const { capsuleId, pods, date } = selectRestock(database, id);
  return commitChange(
    context,
    () => {
      deleteRestockRow(database, id);
      adjustStock(database, capsuleId, -pods);
      return buildRepricingOffer(database, capsuleId, date);
    },
    capsuleId,
  );
}
