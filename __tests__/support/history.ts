import { shiftDate } from '../../src/domain/calendar';
import { getToday } from '../../src/services/context';
import { logCup } from '../../src/services/cups';
import { editCapsule } from '../services/helpers';
import { addCapsule, waitUntilIdle } from './fixtures';

/** Logs `cupsPerDay` cups on each of the last `dayCount` days, today included. */
export function logDailyCups(context, capsuleId, cupsPerDay, dayCount) {
  for (let daysAgo = dayCount - 1; daysAgo >= 0; daysAgo -= 1) {
    const date = shiftDate(getToday(context), -daysAgo);
    for (let index = 0; index < cupsPerDay; index += 1) logCup(context, capsuleId, { date });
  }
}

/** Adds a capsule that was drunk at `cupsPerDay` for 14 days and now has `stock` left. */
export async function addCapsuleWithPace(
  context,
  { cupsPerDay = 2, stock = 8, ...overrides } = {},
) {
  const id = await addCapsule(context, { ...overrides, stock: 9999 });
  logDailyCups(context, id, cupsPerDay, 14);
  await editCapsule(context, id, { stock });
  await waitUntilIdle(context);
  return id;
}
