import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Period, PeriodKind } from '../../domain/periods';
import { useEnvironment } from '../../hooks/appContext';
import { useContentWidth } from '../../hooks/useLayout';
import type { Rhythm } from '../../hooks/useRhythm';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { BarChart } from './BarChart';
import { describeBar, describePeriod, getAxisLabel } from './periodText';

/** What one bar of each period stands for. */
const BAR_UNITS = {
  day: 'hour',
  week: 'day',
  month: 'day',
  year: 'month',
} as const satisfies Record<PeriodKind, string>;

function Chart({ rhythm }: { rhythm: Rhythm }): ReactElement {
  const { period, bars, totals } = rhythm;
  const { formatter, today } = useEnvironment();
  const width = useContentWidth() - 2 * SPACING.lg;
  const [selection, setSelection] = useState<{ period: Period; index: number } | null>(null);

  const chartBars = bars.map((bar, index) => ({
    value: bar.cupCount,
    label: `${describeBar(period.kind, bar, index, formatter)} · ${formatter.formatCount(bar.cupCount, 'cup')}`,
    axisLabel: getAxisLabel(period.kind, bar, index, formatter),
  }));
  const values = chartBars.map((bar) => bar.value);
  const peakIndex = values.indexOf(Math.max(...values));
  const selectedIndex = selection?.period === period ? selection.index : peakIndex;
  const selectedDate = bars[selectedIndex]?.date ?? today;
  const unit = BAR_UNITS[period.kind];
  const summary = `Cups by ${unit}. ${formatter.formatCount(totals.cupCount, 'cup')} in all. Highest is ${chartBars[peakIndex]?.label}.`;

  return (
    <>
      <BarChart
        bars={chartBars}
        width={width}
        summary={summary}
        selectedIndex={selectedIndex}
        onSelect={(index) => setSelection({ period, index })}
      />
      <Row gap="sm" isSpread isWrapping style={styles.selection}>
        <Text variant="labelLarge">{chartBars[selectedIndex]?.label}</Text>
        {unit !== 'hour' && selectedDate <= today && (
          <Button
            label={`View ${unit}`}
            variant="tonal"
            isCompact
            onPress={() => rhythm.showPeriod(unit, selectedDate)}
          />
        )}
      </Row>
    </>
  );
}

export function ChartCard({ rhythm }: { rhythm: Rhythm }): ReactElement {
  const { period, isCurrent, stepPeriod } = rhythm;
  const { formatter, today } = useEnvironment();
  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.navigator}>
        <IconButton
          icon="chevronLeft"
          label={`Previous ${period.kind}`}
          variant="plain"
          onPress={() => stepPeriod(-1)}
        />
        <Column isFlexible>
          <Text role="heading" aria-live="polite" variant="titleMedium" isCentered>
            {describePeriod(period, formatter, today)}
          </Text>
        </Column>
        <IconButton
          icon="chevronRight"
          label={`Next ${period.kind}`}
          variant="plain"
          isDisabled={isCurrent}
          onPress={() => stepPeriod(1)}
        />
      </Row>
      {rhythm.totals.cupCount === 0 ? (
        <EmptyState
          isCompact
          title="No cups in this period."
          message="Cups you log on Today show up here."
        />
      ) : (
        <Chart rhythm={rhythm} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  navigator: { marginHorizontal: -SPACING.md },
  selection: { minHeight: MIN_TOUCH_TARGET, alignContent: 'center', marginTop: SPACING.xs },
});
