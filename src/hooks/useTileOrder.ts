import { AccessibilityInfo } from 'react-native';

import { moveCapsule } from '../services/capsules';
import { loadActiveCapsules, type CapsuleSummary } from '../services/queries/capsules';
import { useServices } from './appContext';
import { useRunAction } from './useAction';
import { useQuery } from './useQuery';

export interface TileOrder {
  capsules: CapsuleSummary[];
  moveTile(capsule: CapsuleSummary, tileIndex: number): void;
}

export function useTileOrder(): TileOrder {
  const services = useServices();
  const runAction = useRunAction();
  const capsules = useQuery(loadActiveCapsules);
  return {
    capsules,
    moveTile: ({ id, name }, tileIndex) =>
      void runAction(() => {
        moveCapsule(services, id, tileIndex);
        AccessibilityInfo.announceForAccessibility(
          `${name} is now ${tileIndex + 1} of ${capsules.length}`,
        );
      }),
  };
}
