import { useState } from 'react';

import { sumValues } from '../domain/arithmetic';
import { formatCount } from '../domain/labels';
import {
  DEFAULT_HORIZON_DAYS,
  estimatePurchase,
  selectCapsulesToBuy,
  suggestPacks,
} from '../domain/shopping';
import { loadShoppingCapsules, type ShoppingCapsule } from '../services/queries/shopping';
import { useAppNavigation, useEnvironment, useServices, useSheets } from './appContext';
import { useRunAction } from './useAction';
import { useQuery } from './useQuery';

export interface ShoppingLine {
  capsule: ShoppingCapsule;
  packs: number;
  podsPerPack: number;
  /** Null without an earlier restock. */
  estimateMinor: number | null;
}

export interface ShoppingList {
  lines: ShoppingLine[];
  /** Null when no line has a price. */
  estimateMinor: number | null;
  unpricedCount: number;
  /** Archived capsules marked Rebuy that are not on the list. */
  suggestions: ShoppingCapsule[];
  canAddCapsule: boolean;
  horizonDays: number;
  setHorizonDays(dayCount: number): void;
  /** Adds the capsule if it is not listed; 0 packs remove it. */
  setPacks(capsuleId: string, packs: number): void;
  chooseCapsule(): void;
  share(): void;
  markAsBought(): void;
}

function describeLine({ capsule, packs, podsPerPack }: ShoppingLine): string {
  const maker = capsule.maker ? ` (${capsule.maker})` : '';
  return `• ${capsule.name}${maker}: ${formatCount(packs, 'pack')} of ${podsPerPack}`;
}

export function useShoppingList(): ShoppingList {
  const services = useServices();
  const navigation = useAppNavigation();
  const { formatter } = useEnvironment();
  const { openSheet } = useSheets();
  const runAction = useRunAction();
  const capsules = useQuery(loadShoppingCapsules);
  const [horizonDays, setHorizonDays] = useState(DEFAULT_HORIZON_DAYS);
  const [chosenPacks, setChosenPacks] = useState(new Map<string, number>());

  const dueCapsules = selectCapsulesToBuy(capsules, horizonDays);
  const addedCapsules = capsules.filter(
    (capsule) => chosenPacks.has(capsule.id) && !dueCapsules.includes(capsule),
  );
  const lines = [...dueCapsules, ...addedCapsules]
    .map((capsule) => {
      const packs = chosenPacks.get(capsule.id) ?? suggestPacks(capsule, horizonDays);
      return {
        capsule,
        packs,
        ...estimatePurchase(capsule.lastRestock, packs, formatter.currencySymbol),
      };
    })
    .filter((line) => line.packs > 0);
  const estimates = lines.flatMap((line) => line.estimateMinor ?? []);
  const estimateMinor = estimates.length > 0 ? sumValues(estimates) : null;
  const unpricedCount = lines.length - estimates.length;
  const unlisted = capsules.filter((capsule) => !lines.some((line) => line.capsule === capsule));
  const suggestions = unlisted.filter(
    ({ status, verdict }) => status === 'archived' && verdict === 'rebuy',
  );

  function setPacks(capsuleId: string, packs: number): void {
    setChosenPacks((current) => new Map(current).set(capsuleId, packs));
  }

  async function chooseCapsule(): Promise<void> {
    const capsuleId = await openSheet('capsulePicker', {
      title: 'Add to the list',
      groups: [
        { title: 'Archived, marked Rebuy', capsules: suggestions },
        {
          title: 'Your capsules',
          capsules: unlisted.filter((capsule) => !suggestions.includes(capsule)),
        },
      ],
    });
    if (capsuleId) setPacks(capsuleId, 1);
  }

  function buildText(): string {
    const textLines = ['Coffee to buy', ...lines.map(describeLine)];
    if (estimateMinor !== null) {
      const unpriced = unpricedCount > 0 ? `, plus ${unpricedCount} without a price` : '';
      textLines.push(`About ${formatter.formatMoney(estimateMinor)}${unpriced}`);
    }
    return textLines.join('\n');
  }

  return {
    lines,
    estimateMinor,
    unpricedCount,
    suggestions,
    canAddCapsule: unlisted.length > 0,
    horizonDays,
    setHorizonDays,
    setPacks,
    chooseCapsule: () => void chooseCapsule(),
    share: () =>
      void runAction(
        () => services.platform.documents.shareText(buildText()),
        'The list could not be shared',
      ),
    markAsBought: () =>
      navigation.navigate('Order', {
        quantities: lines.map(({ capsule, packs }) => ({ capsuleId: capsule.id, packs })),
      }),
  };
}
