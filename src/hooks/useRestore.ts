import { useRef } from 'react';

import { toLocalDate } from '../domain/calendar';
import { joinNames } from '../domain/labels';
import {
  discardPendingRestore,
  pickBackupFile,
  prepareRestore,
  prepareSnapshotRestore,
  restoreBackup,
  type DataCounts,
  type PendingRestore,
  type RestoreReport,
} from '../services/backup/restoreBackup';
import { useEnvironment, useServices, useSheets } from './appContext';
import { useRunAction, type Action } from './useAction';
import { describeArchivedCapsules } from './usePurchases';

export interface Restore {
  restoreFromFile(): void;
  /** Undoes the last restore, or redoes it after an undo. */
  restoreSnapshot(): void;
}

interface RestoreTexts {
  title: string;
  message: string;
  confirmLabel: string;
  doneTitle: string;
}

const FILE_TEXTS: RestoreTexts = {
  title: 'Replace your data?',
  message: 'The backup replaces everything in Tazzina. You can undo this in Settings.',
  confirmLabel: 'Restore',
  doneTitle: 'Backup restored',
};

const UNDO_TEXTS: RestoreTexts = {
  title: 'Undo the last restore?',
  message: 'Tazzina goes back to the data it had before. You can redo the restore afterwards.',
  confirmLabel: 'Undo restore',
  doneTitle: 'Restore undone',
};

const REDO_TEXTS: RestoreTexts = {
  title: 'Redo the restore?',
  message: 'Tazzina goes back to the data it had before the undo. You can undo this again.',
  confirmLabel: 'Redo restore',
  doneTitle: 'Restore redone',
};

function describeWarnings({ archivedNames, missingPhotoNames }: RestoreReport): string[] {
  const warnings = archivedNames.length > 0 ? [describeArchivedCapsules(archivedNames)] : [];
  if (missingPhotoNames.length > 0) {
    warnings.push(
      `Restored with color only, because the photo was missing: ${joinNames(missingPhotoNames)}.`,
    );
  }
  return warnings;
}

export function useRestore(): Restore {
  const services = useServices();
  const { formatter } = useEnvironment();
  const { askToConfirm, showMessage, showProgress } = useSheets();
  const runAction = useRunAction();
  const isRunning = useRef(false);

  function describeCounts({ capsuleCount, cupCount }: DataCounts): string[] {
    return [formatter.formatCount(capsuleCount, 'capsule'), formatter.formatCount(cupCount, 'cup')];
  }

  async function confirmAndRestore(pending: PendingRestore, texts: RestoreTexts): Promise<void> {
    const { doneTitle, ...dialog } = texts;
    const backupDate = formatter.formatDate(toLocalDate(pending.data.exportedAt), 'dayMonthYear');
    const isConfirmed = await askToConfirm({
      ...dialog,
      cancelLabel: 'Cancel',
      comparison: [
        { label: 'Now', lines: describeCounts(pending.currentCounts) },
        { label: `From ${backupDate}`, lines: describeCounts(pending.restoredCounts) },
      ],
    });
    if (!isConfirmed) return discardPendingRestore(services);

    const report = await showProgress('Restoring…', () => restoreBackup(services, pending));
    const summary = `You now have ${joinNames(describeCounts(pending.restoredCounts))}.`;
    void showMessage(doneTitle, [summary, ...describeWarnings(report)].join('\n\n'));
  }

  async function restoreFromFile(): Promise<void> {
    const zipPath = await pickBackupFile(services);
    if (zipPath === null) return;
    const pending = await showProgress('Checking the backup…', () =>
      prepareRestore(services, zipPath),
    );
    await confirmAndRestore(pending, FILE_TEXTS);
  }

  function restoreSnapshot(): Promise<void> {
    const pending = prepareSnapshotRestore(services);
    return confirmAndRestore(pending, pending.isUndo ? UNDO_TEXTS : REDO_TEXTS);
  }

  async function runRestore(action: Action): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    await runAction(action, 'Nothing was restored');
    isRunning.current = false;
  }

  return {
    restoreFromFile: () => void runRestore(restoreFromFile),
    restoreSnapshot: () => void runRestore(restoreSnapshot),
  };
}
