import { selectCapsules, updateCapsuleRow } from '../database/capsules';
import { selectSettings } from '../database/settings';
import { ActiveLimitError } from '../domain/errors';
import { FREE_ACTIVE_CAPSULE_LIMIT } from '../domain/limits';
import type { Capsule } from '../domain/types';
import type { Database } from '../platform/database';

function selectCapsulesOverLimit(database: Database): Capsule[] {
  if (selectSettings(database).unlocked) return [];
  return selectCapsules(database)
    .filter((capsule) => capsule.status === 'active')
    .slice(FREE_ACTIVE_CAPSULE_LIMIT);
}

/** Call it in the transaction that activated a capsule; throwing rolls that transaction back. */
export function assertActiveLimit(database: Database): void {
  if (selectCapsulesOverLimit(database).length > 0) throw new ActiveLimitError();
}

/** While locked, archives the active capsules beyond the limit in tile order. Returns their names. */
export function archiveCapsulesOverLimit(database: Database): string[] {
  const capsules = selectCapsulesOverLimit(database);
  for (const { id } of capsules) updateCapsuleRow(database, id, { status: 'archived' });
  return capsules.map((capsule) => capsule.name);
}
