import type { ReactElement } from 'react';

import type { PeriodKind } from '../../domain/periods';
import { useEnvironment } from '../../hooks/appContext';
import type { Rhythm } from '../../hooks/useRhythm';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { UnpricedNote } from '../Note';
import { Statistic, StatisticRow } from '../Statistic';
import { Text } from '../Text';

function describePrevious(kind: PeriodKind, isCurrent: boolean): string {
  if (!isCurrent) return `the ${kind} before`;
  return kind === 'day' ? 'by this time yesterday' : `by this time last ${kind}`;
}

function Trend({ rhythm }: { rhythm: Rhythm }): ReactElement {
  const { formatter } = useEnvironment();
  const change = rhythm.totals.cupCount - rhythm.previousCupCount;
  const previous = describePrevious(rhythm.period.kind, rhythm.isCurrent);
  const cups = formatter.formatCount(Math.abs(change), 'cup');
  const trends = [
    { icon: 'trendDown', text: `${cups} fewer than ${previous}` },
    { icon: 'equal', text: `As many cups as ${previous}` },
    { icon: 'trendUp', text: `${cups} more than ${previous}` },
  ] as const;
  const { icon, text } = trends[Math.sign(change) + 1] ?? trends[1];
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} color="mutedText" />
      <Text color="mutedText">{text}</Text>
    </Row>
  );
}

export function PeriodTotals({ rhythm }: { rhythm: Rhythm }): ReactElement {
  const { formatter } = useEnvironment();
  const { totals, cupsPerDay } = rhythm;
  const hasSpend = totals.pricedCupCount > 0;
  return (
    <>
      <StatisticRow>
        <Statistic surface="card" label="Cups" value={formatter.formatInteger(totals.cupCount)} />
        <Statistic
          surface="card"
          label="Spent"
          value={formatter.formatPrice(hasSpend ? totals.spendMinor : null)}
          isPhrase={!hasSpend}
        />
        <Statistic surface="card" label="Cups a day" value={formatter.formatDecimal(cupsPerDay)} />
      </StatisticRow>
      <UnpricedNote totals={totals} />
      <Trend rhythm={rhythm} />
    </>
  );
}
