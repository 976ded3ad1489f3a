import { useState } from 'react';

import { selectRating } from '../domain/ratings';
import { DEFAULT_HORIZON_DAYS, selectCapsulesToBuy } from '../domain/shopping';
import { matchesQuery } from '../domain/text';
import { VERDICTS, type Method, type Rating, type Verdict } from '../domain/types';
import type { CapsuleSummary } from '../services/queries/capsules';
import { loadDrawer } from '../services/queries/drawer';
import { useQuery } from './useQuery';

const MAX_CAPSULES_WITHOUT_SEARCH = 8;

export interface DrawerEntry {
  capsule: CapsuleSummary;
  /** The rating for the selected method, or the best one. */
  rating: Rating | null;
}

export interface DrawerSection {
  verdict: Verdict;
  /** Most stars first. */
  entries: DrawerEntry[];
}

export interface Drawer {
  sections: DrawerSection[];
  hasCapsules: boolean;
  /** False while no capsule has a rating or a verdict. */
  hasRatingOrVerdict: boolean;
  isSearchable: boolean;
  toBuyCount: number;
  method: Method | null;
  query: string;
  setMethod(method: Method | null): void;
  setQuery(query: string): void;
}

export function useDrawer(): Drawer {
  const capsules = useQuery(loadDrawer);
  const [selectedMethod, setMethod] = useState<Method | null>(null);
  const [query, setQuery] = useState('');
  const hasRatingOrVerdict = capsules.some(
    ({ ratings, verdict }) => ratings.length > 0 || verdict !== 'none',
  );
  const method = hasRatingOrVerdict ? selectedMethod : null;

  const entries = capsules
    .filter(({ name, maker }) => matchesQuery(`${name} ${maker ?? ''}`, query))
    .map((capsule) => ({ capsule, rating: selectRating(capsule.ratings, method) }))
    .sort((a, b) => (b.rating?.stars ?? 0) - (a.rating?.stars ?? 0));
  const sections = VERDICTS.map((verdict) => ({
    verdict,
    entries: entries.filter((entry) => entry.capsule.verdict === verdict),
  })).filter((section) => section.entries.length > 0);

  return {
    sections,
    hasCapsules: capsules.length > 0,
    hasRatingOrVerdict,
    isSearchable: capsules.length > MAX_CAPSULES_WITHOUT_SEARCH || query !== '',
    toBuyCount: selectCapsulesToBuy(capsules, DEFAULT_HORIZON_DAYS).length,
    method,
    query,
    setMethod,
    setQuery,
  };
}
