import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ServiceContext } from '../services/context';
import { useServices } from './appContext';

type Query<Arguments extends QueryArguments, Result> = (
  context: ServiceContext,
  ...queryArguments: Arguments
) => Result;

/** At most one argument. It is compared by identity, so an object must be memoized. */
type QueryArguments = [argument?: unknown];

function useQueryAtRevision<Arguments extends QueryArguments, Result>(
  revision: number,
  query: Query<Arguments, Result>,
  queryArguments: Arguments,
): Result {
  const services = useServices();
  const [argument] = queryArguments;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` stands for the database's content.
  return useMemo(() => query(services, ...queryArguments), [services, query, argument, revision]);
}

/** For screens: reads again after each change, but only while the screen is focused. */
export function useQuery<Arguments extends QueryArguments, Result>(
  query: Query<Arguments, Result>,
  ...queryArguments: Arguments
): Result {
  const { state } = useServices();
  const [revision, setRevision] = useState(state.getState().revision);
  useFocusEffect(
    useCallback(() => {
      setRevision(state.getState().revision);
      return state.subscribe((current) => setRevision(current.revision));
    }, [state]),
  );
  return useQueryAtRevision(revision, query, queryArguments);
}

/** For components outside a screen: reads again after each change. */
export function useLiveQuery<Arguments extends QueryArguments, Result>(
  query: Query<Arguments, Result>,
  ...queryArguments: Arguments
): Result {
  const revision = useStore(useServices().state, (state) => state.revision);
  return useQueryAtRevision(revision, query, queryArguments);
}

/** For a form's initial values: reads once. */
export function useInitialQuery<Arguments extends QueryArguments, Result>(
  query: Query<Arguments, Result>,
  ...queryArguments: Arguments
): Result {
  return useQueryAtRevision(0, query, queryArguments);
}
