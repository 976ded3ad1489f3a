import { loadCost, type CostData } from '../services/queries/cost';
import { useQuery } from './useQuery';

export interface Cost extends CostData {
  /** The cost per cup that fills a row's bar. */
  maxCostMinor: number;
}

export function useCost(): Cost {
  const data = useQuery(loadCost);
  return {
    ...data,
    maxCostMinor: Math.max(1, ...data.capsules.map((capsule) => capsule.costPerCupMinor ?? 0)),
  };
}
