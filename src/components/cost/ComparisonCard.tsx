import type { ReactElement } from 'react';

import type { CostComparison, TypeAverage } from '../../domain/cost';
import { CAPSULE_TYPE_LABELS, formatCount } from '../../domain/labels';
import type { CapsuleType } from '../../domain/types';
import { useEnvironment } from '../../hooks/appContext';
import { HeroCard } from '../Card';
import { Column, Row } from '../Layout';
import { Pill } from '../Pill';
import { Statistic, StatisticRow } from '../Statistic';
import { Text } from '../Text';

/** Longer amounts use the smaller headline. */
const MAX_DISPLAY_LENGTH = 8;

function AverageStatistic({
  type,
  average,
}: {
  type: CapsuleType;
  average: TypeAverage | null;
}): ReactElement {
  const { formatter } = useEnvironment();
  const label = CAPSULE_TYPE_LABELS[type];
  if (!average) return <Statistic label={label} value="No price yet." isPhrase />;
  return (
    <Statistic
      label={`${label} · ${formatCount(average.capsuleCount, 'kind')}`}
      value={formatter.formatMoney(average.averageMinor)}
    />
  );
}

function describeDifference(differenceMinor: number | null): string {
  if (differenceMinor === null) return 'Genuine or compatible?';
  if (differenceMinor === 0) return 'Both cost the same';
  return differenceMinor > 0 ? 'Genuine costs more by' : 'Genuine is cheaper by';
}

export function ComparisonCard({ comparison }: { comparison: CostComparison }): ReactElement {
  const { formatter } = useEnvironment();
  const { differenceMinor, differencePercent } = comparison;
  const amount = differenceMinor === null ? null : formatter.formatMoney(Math.abs(differenceMinor));
  return (
    <HeroCard>
      <Column gap="xs">
        <Text role="heading" variant="overline" color="mutedText">
          {describeDifference(differenceMinor)}
        </Text>
        {amount === null ? (
          <Text variant="headlineSmall">Price one of each to compare them</Text>
        ) : (
          <Row isWrapping>
            <Text variant={amount.length > MAX_DISPLAY_LENGTH ? 'headlineLarge' : 'display'}>
              {amount}
            </Text>
            {differencePercent !== null && differenceMinor !== 0 && (
              <Pill text={formatter.formatSignedPercent(differencePercent)} tone="inset" isLarge />
            )}
          </Row>
        )}
      </Column>
      <StatisticRow>
        <AverageStatistic type="genuine" average={comparison.genuine} />
        <AverageStatistic type="compatible" average={comparison.compatible} />
      </StatisticRow>
    </HeroCard>
  );
}
