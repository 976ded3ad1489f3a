import { METHODS, type Method, type Rating } from './types';

/** Most stars first; equal ratings keep the order of `METHODS`. */
export function sortRatings(ratings: Rating[]): Rating[] {
  return [...ratings].sort(
    (a, b) => b.stars - a.stars || METHODS.indexOf(a.method) - METHODS.indexOf(b.method),
  );
}

/** The rating for `method`, or the best rating when `method` is null. */
export function selectRating(ratings: Rating[], method: Method | null): Rating | null {
  return sortRatings(ratings).find((rating) => method === null || rating.method === method) ?? null;
}
