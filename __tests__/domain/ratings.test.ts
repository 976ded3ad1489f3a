import { selectRating } from '../../src/domain/ratings';

const RATINGS = [
  { method: 'iced', stars: 5 },
  { method: 'ristretto', stars: 2 },
  { method: 'lungo', stars: 5 },
];

test('a tie for the best method does not depend on the order of the ratings', () => {
  expect(selectRating(RATINGS, null).method).toBe('lungo');
  expect(selectRating([...RATINGS].reverse(), null).method).toBe('lungo');
});

test('a method filter selects the rating of that method', () => {
  expect(selectRating(RATINGS, 'ristretto').stars).toBe(2);
});

test('a method without a rating selects nothing', () => {
  expect(selectRating(RATINGS, 'milk')).toBeNull();
});
