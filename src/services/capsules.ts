import { v4 as createId } from 'uuid';

import {
  deleteCapsuleRow,
  insertCapsules,
  selectCapsule,
  selectCapsules,
  selectNextSortIndex,
  updateCapsuleRow,
} from '../database/capsules';
import { selectSettings } from '../database/settings';
import { isPresetColor } from '../domain/colors';
import { UserFacingError } from '../domain/errors';
import type { CapsuleInput } from '../domain/forms';
import type { CapsuleStatus, Verdict } from '../domain/types';
import { assertActiveLimit } from './activeLimit';
import { commitChange } from './commitChange';
import { getNow, getToday, type ServiceContext } from './context';
import { commitWithPhoto, removeOrphanedPhotos } from './photos';
import { writeRestock } from './restocks';

/** An undefined `stock` leaves the stored stock as it is; a number is a recount. */
export type CapsuleChanges = Omit<CapsuleInput, 'stock' | 'podsPerPack' | 'packPriceMinor'> & {
  stock?: number;
};

/** Returns `hex` in upper case, as it is stored. Throws for a new custom color while locked. */
function resolveColor(context: ServiceContext, hex: string, currentColor?: string): string {
  const color = hex.toUpperCase();
  const isAllowed =
    color === currentColor || isPresetColor(color) || selectSettings(context.database).unlocked;
  if (!isAllowed) {
    throw new UserFacingError('Custom colors need the unlock. Choose one of the eight colors.');
  }
  return color;
}

/** Resolves to the new capsule's id. A pack price becomes its first restock, within `input.stock`. */
export function createCapsule(context: ServiceContext, input: CapsuleInput): Promise<string> {
  const { database } = context;
  const { photo, podsPerPack, packPriceMinor, ...fields } = input;
  const id = createId();

  function insertCapsule(photoPath: string | null): string {
    insertCapsules(database, [
      {
        ...fields,
        id,
        color: resolveColor(context, fields.color),
        photoPath,
        status: 'active',
        verdict: 'none',
        lastAlertAt: null,
        createdAt: getNow(context),
        sortIndex: selectNextSortIndex(database),
      },
    ]);
    assertActiveLimit(database);
    if (podsPerPack !== null && packPriceMinor !== null) {
      const pack = {
        date: getToday(context),
        packs: 1,
        podsPerPack,
        pricePaidMinor: packPriceMinor,
      };
      writeRestock(context, id, { ...pack, isAlreadyInStock: true });
    }
    return id;
  }

  return commitWithPhoto(context, photo, (photoPath) =>
    commitChange(context, () => insertCapsule(photoPath ?? null), id),
  );
}

export function updateCapsule(
  context: ServiceContext,
  id: string,
  changes: CapsuleChanges,
): Promise<void> {
  const { database } = context;
  const { name, maker, type, defaultMethod, stock, alertDays } = changes;
  const fields = { name, maker, type, defaultMethod, stock, alertDays };

  function writeChanges(photoPath: string | null | undefined): void {
    const color = resolveColor(context, changes.color, selectCapsule(database, id).color);
    updateCapsuleRow(database, id, { ...fields, color, photoPath });
  }

  return commitWithPhoto(context, changes.photo, (photoPath) =>
    commitChange(context, () => writeChanges(photoPath), id),
  );
}

/** Archives or un-archives a capsule. Throws `ActiveLimitError` when no active slot is free. */
export function setCapsuleStatus(context: ServiceContext, id: string, status: CapsuleStatus): void {
  commitChange(
    context,
    () => {
      updateCapsuleRow(context.database, id, { status });
      assertActiveLimit(context.database);
    },
    id,
  );
}

export function setVerdict(context: ServiceContext, id: string, verdict: Verdict): void {
  commitChange(context, () => updateCapsuleRow(context.database, id, { verdict }), id);
}

/** Deletes the capsule with its cups, restocks, ratings, photo and pending notification. */
export function deleteCapsule(context: ServiceContext, id: string): void {
  commitChange(context, () => deleteCapsuleRow(context.database, id), id);
  void removeOrphanedPhotos(context);
}

/** Moves an active capsule to `tileIndex` among the active ones. Archived capsules sort last. */
export function moveCapsule(context: ServiceContext, id: string, tileIndex: number): void {
  const { database } = context;
  commitChange(
    context,
    () => {
      const others = selectCapsules(database).filter((capsule) => capsule.id !== id);
      const tiles = others.filter((capsule) => capsule.status === 'active');
      tiles.splice(Math.max(0, tileIndex), 0, selectCapsule(database, id));
      const archived = others.filter((capsule) => capsule.status === 'archived');
      [...tiles, ...archived].forEach((capsule, sortIndex) => {
        if (capsule.sortIndex !== sortIndex) updateCapsuleRow(database, capsule.id, { sortIndex });
      });
    },
    id,
  );
}
