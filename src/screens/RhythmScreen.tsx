import type { ReactElement } from 'react';

import { buildChoices, SegmentedControl } from '../components/Choices';
import { DayCupList } from '../components/CupRow';
import { TabHeader } from '../components/Headers';
import { Column } from '../components/Layout';
import { ChartCard } from '../components/rhythm/ChartCard';
import { PERIOD_LABELS } from '../components/rhythm/periodText';
import { PeriodTotals } from '../components/rhythm/PeriodTotals';
import { ShareCard } from '../components/rhythm/ShareCard';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { PERIOD_KINDS } from '../domain/periods';
import { useRhythm } from '../hooks/useRhythm';

const PERIOD_CHOICES = buildChoices(PERIOD_KINDS, PERIOD_LABELS);

export function RhythmScreen(): ReactElement {
  const rhythm = useRhythm();
  const { period, totals, slices, cups } = rhythm;
  return (
    <Screen>
      <TabHeader title="Rhythm" subtitle="When you drink, and how much" />
      <Column gap="md">
        <SegmentedControl
          label="Period"
          choices={PERIOD_CHOICES}
          value={period.kind}
          onChange={rhythm.showPeriod}
        />
        <ChartCard rhythm={rhythm} />
        {totals.cupCount > 0 && (
          <>
            <PeriodTotals rhythm={rhythm} />
            <ShareCard slices={slices} cupCount={totals.cupCount} />
          </>
        )}
      </Column>
      {cups.length > 0 && (
        <>
          <SectionHeader title="The day’s cups" />
          <DayCupList cups={cups} />
        </>
      )}
    </Screen>
  );
}
