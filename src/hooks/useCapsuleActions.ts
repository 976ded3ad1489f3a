import type { Verdict } from '../domain/types';
import { deleteCapsule, setCapsuleStatus, setVerdict } from '../services/capsules';
import { loadCapsuleDetail, type CapsuleDetail } from '../services/queries/capsuleDetail';
import { loadCapsules, type CapsuleSummary } from '../services/queries/capsules';
import { useEnvironment, useServices, useSheets, useShowSnackbar } from './appContext';
import { useRunAction } from './useAction';
import { useQuery } from './useQuery';
import { useUnlockGate } from './useUnlockGate';

/** Each action resolves to whether it happened. */
export interface CapsuleActions {
  archive(): Promise<boolean>;
  unarchive(): Promise<boolean>;
  /** Asks for confirmation first. */
  remove(): Promise<boolean>;
  changeVerdict(verdict: Verdict): Promise<boolean>;
}

/** Null when the capsule no longer exists. */
export function useCapsuleDetail(capsuleId: string): CapsuleDetail | null {
  return useQuery(loadCapsuleDetail, capsuleId);
}

export function useIsArchived(capsuleId: string): boolean {
  return useQuery(loadCapsules, capsuleId)[0]?.status === 'archived';
}

export function useCapsuleActions({ id, name, cupCount }: CapsuleSummary): CapsuleActions {
  const services = useServices();
  const { formatter } = useEnvironment();
  const { askToDelete } = useSheets();
  const { runWithinLimit } = useUnlockGate();
  const runAction = useRunAction();
  const showSnackbar = useShowSnackbar();

  return {
    archive: () =>
      runAction(() => {
        setCapsuleStatus(services, id, 'archived');
        showSnackbar(`${name} archived. Find it in the Drawer.`);
      }),
    unarchive: () =>
      runWithinLimit(() => {
        setCapsuleStatus(services, id, 'active');
        showSnackbar(`${name} is back on Today`);
      }),
    async remove() {
      const isConfirmed = await askToDelete(
        `Delete ${name}?`,
        `This also deletes its ${formatter.formatCount(cupCount, 'logged cup')}, restocks and ratings, and cannot be undone. Archive it instead to keep its history.`,
      );
      if (!isConfirmed) return false;
      return runAction(() => {
        deleteCapsule(services, id);
        showSnackbar(`${name} deleted`);
      });
    },
    changeVerdict: (verdict) => runAction(() => setVerdict(services, id, verdict)),
  };
}
