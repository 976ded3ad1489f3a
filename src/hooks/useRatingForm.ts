import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { ratingFormSchema, type RatingInput } from '../domain/forms';
import type { Method } from '../domain/types';
import { loadRatings } from '../services/queries/capsuleDetail';
import { rateCapsule, removeRating } from '../services/ratings';
import { useServices, useShowSnackbar } from './appContext';
import type { SheetProps } from './sheetTypes';
import { useRunAction } from './useAction';
import { useSheetDiscardGuard } from './useDiscardGuard';
import { useInitialQuery } from './useQuery';

export interface RatingForm {
  control: Control<RatingInput>;
  method: Method;
  /** True when saving replaces an earlier rating for `method`. */
  hasRating: boolean;
  selectMethod(method: Method): void;
  save(): void;
  remove(): void;
}

export function useRatingForm({ params, close, setDirty }: SheetProps<'rate'>): RatingForm {
  const { capsule } = params;
  const services = useServices();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();
  const ratings = useInitialQuery(loadRatings, capsule.id);

  function getStoredValues(method: Method): RatingInput {
    const rating = ratings.find((candidate) => candidate.method === method);
    return { method, stars: rating?.stars ?? 0, note: rating?.note ?? '' };
  }

  const { control, handleSubmit, reset, setValue, formState } = useForm({
    defaultValues: getStoredValues(params.method ?? capsule.defaultMethod),
    resolver: valibotResolver(ratingFormSchema),
  });
  const method = useWatch({ control, name: 'method' });
  useSheetDiscardGuard(formState.isDirty, setDirty);

  /** Shows the stored rating of the method, unless that would overwrite what was entered. */
  function selectMethod(nextMethod: Method): void {
    if (formState.isDirty) setValue('method', nextMethod);
    else reset(getStoredValues(nextMethod));
  }

  function save(input: RatingInput): void {
    rateCapsule(services, capsule.id, input);
    close();
    showSnackbar('Rating saved');
  }

  function remove(): void {
    const removedRating = getStoredValues(method);
    removeRating(services, capsule.id, method);
    close();
    const restoreRating = (): void => rateCapsule(services, capsule.id, removedRating);
    showSnackbar('Rating removed', [
      { label: 'Undo', onPress: () => void runAction(restoreRating) },
    ]);
  }

  return {
    control,
    method,
    hasRating: ratings.some((rating) => rating.method === method),
    selectMethod,
    save: () => void handleSubmit((input) => runAction(() => save(input)))(),
    remove: () => void runAction(remove),
  };
}
