import { selectAllRatings } from '../../database/ratings';
import type { Rating } from '../../domain/types';
import type { ServiceContext } from '../context';
import { loadCapsules, type CapsuleSummary } from './capsules';

export interface RatedCapsule extends CapsuleSummary {
  ratings: Rating[];
}

/** Every capsule, archived ones included, in tile order. */
export function loadDrawer(context: ServiceContext): RatedCapsule[] {
  const ratings = selectAllRatings(context.database);
  return loadCapsules(context).map((capsule) => ({
    ...capsule,
    ratings: ratings.filter((rating) => rating.capsuleId === capsule.id),
  }));
}
