import { useMemo, useState } from 'react';

import type { CupLog } from '../domain/types';
import type { ServiceContext } from '../services/context';
import {
  loadCupPage,
  loadRestockPage,
  type Page,
  type PageRequest,
  type RestockEntry,
} from '../services/queries/capsuleDetail';
import { loadCapsules, type CapsuleSummary } from '../services/queries/capsules';
import { useQuery } from './useQuery';

const PAGE_SIZE = 50;

export interface History<Item> {
  capsule: CapsuleSummary | undefined;
  items: Item[];
  loadMore(): void;
}

function useHistory<Item>(
  loadPage: (context: ServiceContext, request: PageRequest) => Page<Item>,
  capsuleId: string,
): History<Item> {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const request = useMemo(() => ({ capsuleId, limit }), [capsuleId, limit]);
  const { items, hasMore } = useQuery(loadPage, request);
  const [capsule] = useQuery(loadCapsules, capsuleId);
  return { capsule, items, loadMore: () => hasMore && setLimit(limit + PAGE_SIZE) };
}

export function useCupHistory(capsuleId: string): History<CupLog> {
  return useHistory(loadCupPage, capsuleId);
}

export function useRestockHistory(capsuleId: string): History<RestockEntry> {
  return useHistory(loadRestockPage, capsuleId);
}
