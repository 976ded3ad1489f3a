import { v4 as createId } from 'uuid';

import { deleteRatingRow, insertRatings } from '../database/ratings';
import type { RatingInput } from '../domain/forms';
import type { Method } from '../domain/types';
import { commitChange } from './commitChange';
import { getNow, type ServiceContext } from './context';

/** Replaces the capsule's rating for the same method. The verdict is never changed. */
export function rateCapsule(context: ServiceContext, capsuleId: string, input: RatingInput): void {
  const { database } = context;
  commitChange(
    context,
    () => {
      deleteRatingRow(database, capsuleId, input.method);
      insertRatings(database, [
        { ...input, id: createId(), capsuleId, updatedAt: getNow(context) },
      ]);
    },
    capsuleId,
  );
}

export function removeRating(context: ServiceContext, capsuleId: string, method: Method): void {
  commitChange(context, () => deleteRatingRow(context.database, capsuleId, method), capsuleId);
}
