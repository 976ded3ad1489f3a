import { selectLatestRestocks } from '../../database/restocks';
import type { Restock } from '../../domain/types';
import type { ServiceContext } from '../context';
import { loadCapsules, type CapsuleSummary } from './capsules';

export interface ShoppingCapsule extends CapsuleSummary {
  lastRestock: Restock | null;
}

export function loadLastRestock({ database }: ServiceContext, capsuleId: string): Restock | null {
  return selectLatestRestocks(database, capsuleId, 1)[0] ?? null;
}

export function loadShoppingCapsules(context: ServiceContext): ShoppingCapsule[] {
  return loadCapsules(context).map((capsule) => ({
    ...capsule,
    lastRestock: loadLastRestock(context, capsule.id),
  }));
}
