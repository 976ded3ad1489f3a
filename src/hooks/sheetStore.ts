import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import type { DialogParams, SheetKind, SheetParams, SheetProps, SheetResult } from './sheetTypes';

export interface OpenSheet<Kind extends SheetKind = SheetKind> extends SheetProps<Kind> {
  id: number;
  kind: Kind;
}

/**
 * Sheets and dialogs form one stack inside one modal, of which only the top is visible. iOS cannot
 * present a second modal while the first is closing.
 */
export interface SheetState {
  stack: OpenSheet[];
  /** Resolves to the sheet's result, or to undefined when it is dismissed. */
  openSheet<Kind extends SheetKind>(
    kind: Kind,
    params: SheetParams<Kind>,
  ): Promise<SheetResult<Kind> | undefined>;
  /** The close button, a swipe, a backdrop press and Android's back all dismiss the top sheet. */
  dismissSheet(): Promise<void>;
  askToConfirm(params: DialogParams): Promise<boolean>;
  askToDelete(title: string, message: string): Promise<boolean>;
  askToDiscard(): Promise<boolean>;
  showMessage(title: string, message: string): Promise<void>;
  /** Blocks the app with a progress sheet until `task` settles. */
  showProgress<Result>(title: string, task: () => Promise<Result>): Promise<Result>;
}

/** Lets the progress sheet appear before synchronous work blocks the JavaScript thread. */
const PROGRESS_PAINT_DELAY_MS = 50;

export function createSheetStore(): StoreApi<SheetState> {
  const dirtyIds = new Set<number>();
  let nextId = 0;

  return createStore<SheetState>((set, get) => ({
    stack: [],

    openSheet(kind, params) {
      const id = nextId++;
      // A double tap must not stack the same sheet twice.
      const topSheet = get().stack.at(-1);
      const isRepeated =
        topSheet?.kind === kind && (kind !== 'dialog' || shallow<unknown>(topSheet.params, params));
      if (isRepeated) return Promise.resolve(undefined);
      return new Promise((resolve) => {
        const sheet: OpenSheet = {
          id,
          kind,
          params,
          setDirty: (isDirty) => (isDirty ? dirtyIds.add(id) : dirtyIds.delete(id)),
          close(result) {
            dirtyIds.delete(id);
            set(({ stack }) => ({ stack: stack.filter((other) => other.id !== id) }));
            resolve(result as SheetResult<typeof kind> | undefined);
          },
        };
        set(({ stack }) => ({ stack: [...stack, sheet] }));
      });
    },

    async dismissSheet() {
      const sheet = get().stack.at(-1);
      if (!sheet || sheet.kind === 'progress') return;
      if (!dirtyIds.has(sheet.id) || (await get().askToDiscard())) sheet.close();
    },

    askToConfirm: async (params) => (await get().openSheet('dialog', params)) === true,

    askToDelete: (title, message) =>
      get().askToConfirm({
        title,
        message,
        confirmLabel: 'Delete',
        cancelLabel: 'Cancel',
        isDestructive: true,
      }),

    askToDiscard: () =>
      get().askToConfirm({
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }),

    async showMessage(title, message) {
      await get().openSheet('dialog', { title, message, confirmLabel: 'OK' });
    },

    async showProgress(title, task) {
      void get().openSheet('progress', { title });
      const sheet = get().stack.at(-1);
      try {
        await new Promise((resolve) => setTimeout(resolve, PROGRESS_PAINT_DELAY_MS));
        return await task();
      } finally {
        sheet?.close();
      }
    },
  }));
}
