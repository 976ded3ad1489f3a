import type { LocalDate, Method, Restock } from '../domain/types';
import type { CapsuleSummary, CupEntry } from '../services/queries/capsules';

export interface Comparison {
  label: string;
  lines: string[];
}

export interface DialogParams {
  title: string;
  message: string;
  /** Columns shown side by side under the message. */
  comparison?: Comparison[];
  confirmLabel: string;
  /** Without it, the dialog only informs. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface CapsuleGroup {
  title?: string;
  capsules: CapsuleSummary[];
}

/** The parameters of each sheet, and the result with which it can close. */
export interface SheetDefinitions {
  dialog: { params: DialogParams; result: true };
  progress: { params: { title: string }; result: never };
  logDate: { params: { date: LocalDate }; result: LocalDate };
  date: { params: { date: LocalDate; title: string; minimumDate?: LocalDate }; result: LocalDate };
  method: { params: { capsuleName: string; defaultMethod: Method }; result: Method };
  cup: { params: CupEntry; result: never };
  rate: { params: { capsule: CapsuleSummary; method?: Method }; result: never };
  restock: {
    params: {
      capsuleId: string;
      capsuleName: string;
      /** The restock to edit. */
      restock?: Restock;
      /** The initial answer to whether the stock already counts a first restock's pods. */
      isAlreadyInStock?: boolean;
    };
    result: never;
  };
  capsulePicker: {
    params: { title: string; subtitle?: string; groups: CapsuleGroup[] };
    result: string;
  };
  color: { params: { color: string }; result: string };
  currency: { params: { currencySymbol: string }; result: string };
}

export type SheetKind = keyof SheetDefinitions;
export type SheetParams<Kind extends SheetKind> = SheetDefinitions[Kind]['params'];
export type SheetResult<Kind extends SheetKind> = SheetDefinitions[Kind]['result'];

export interface SheetProps<Kind extends SheetKind> {
  params: SheetParams<Kind>;
  /** Closes the sheet at once; without `result`, the user cancelled. */
  close: (result?: SheetResult<Kind>) => void;
  /** Makes a dismissal ask first while the sheet holds unsaved input. */
  setDirty: (isDirty: boolean) => void;
}
