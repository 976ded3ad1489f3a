import { joinNames } from '../../src/domain/labels';
import { matchesQuery } from '../../src/domain/text';

test.each([
  ['cafe', true],
  ['CRÈME caf', true],
  ['', true],
  ['café noir', false],
])('the query %j matches "Café Crème": %s', (query, expected) => {
  expect(matchesQuery('Café Crème', query)).toBe(expected);
});

test.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('%j joins as %j', (names, expected) => {
  expect(joinNames(names)).toBe(expected);
});
