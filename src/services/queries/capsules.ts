import { selectCapsulesWithUsage } from '../../database/capsules';
import { selectSettings } from '../../database/settings';
import { calculateCostPerCup, type CupTotals } from '../../domain/cost';
import { forecastStock, getPaceWindow, type StockForecast } from '../../domain/forecast';
import type { Capsule, CupLog } from '../../domain/types';
import { getToday, type ServiceContext } from '../context';
import { getPhotoDirectory } from '../photos';

/** A capsule with the derived values that screens show. */
export interface CapsuleSummary extends Capsule, CupTotals {
  photoUri: string | null;
  costPerCupMinor: number | null;
  forecast: StockForecast;
}

export interface CupEntry {
  cup: CupLog;
  capsule: CapsuleSummary;
}

/** Every capsule in tile order, or at most the one with `id`. */
export function loadCapsules(context: ServiceContext, id?: string): CapsuleSummary[] {
  const { database, platform } = context;
  const today = getToday(context);
  const { currencySymbol } = selectSettings(database);
  const photoDirectory = getPhotoDirectory(context);
  return selectCapsulesWithUsage(database, getPaceWindow(today), id).map((capsule) => ({
    ...capsule,
    photoUri:
      capsule.photoPath && platform.fileSystem.getUri(`${photoDirectory}/${capsule.photoPath}`),
    costPerCupMinor: calculateCostPerCup(capsule, currencySymbol),
    forecast: forecastStock(capsule, today),
  }));
}

export function loadActiveCapsules(context: ServiceContext): CapsuleSummary[] {
  return loadCapsules(context).filter((capsule) => capsule.status === 'active');
}

export function attachCapsules(cups: CupLog[], capsules: CapsuleSummary[]): CupEntry[] {
  const capsulesById = new Map(capsules.map((capsule) => [capsule.id, capsule]));
  return cups.flatMap((cup) => {
    const capsule = capsulesById.get(cup.capsuleId);
    return capsule ? [{ cup, capsule }] : [];
  });
}
