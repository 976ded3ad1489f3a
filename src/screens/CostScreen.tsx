import type { ReactElement } from 'react';

import { AddCapsuleButton } from '../components/AddCapsuleButton';
import { CardSegment } from '../components/Card';
import { ComparisonCard } from '../components/cost/ComparisonCard';
import { CostRow } from '../components/cost/CostRow';
import { SavingsBanner } from '../components/cost/SavingsBanner';
import { EmptyState } from '../components/EmptyState';
import { TabHeader } from '../components/Headers';
import { Column } from '../components/Layout';
import { ListScreen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { useCost } from '../hooks/useCost';

export function CostScreen(): ReactElement {
  const { comparison, savings, capsules, maxCostMinor } = useCost();
  return (
    <ListScreen
      data={capsules}
      keyExtractor={(capsule) => capsule.id}
      ListHeaderComponent={
        <>
          <TabHeader title="Cost" subtitle="Per cup, from what you paid" />
          <Column gap="md">
            <ComparisonCard comparison={comparison} />
            {savings && <SavingsBanner savings={savings} />}
          </Column>
          {capsules.length > 0 && <SectionHeader title="Cheapest first" />}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          isCompact
          title="What does a cup cost?"
          message="Add a capsule with its pack price to find out."
        >
          <AddCapsuleButton />
        </EmptyState>
      }
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={capsules.length}>
          <CostRow capsule={item} maxCostMinor={maxCostMinor} />
        </CardSegment>
      )}
    />
  );
}
