import type { ReactElement } from 'react';

import { useEnvironment } from '../../hooks/appContext';
import type { Savings } from '../../services/queries/cost';
import { Banner } from '../Banner';

export function SavingsBanner({
  savings: { amountMinor, cupCount },
}: {
  savings: Savings;
}): ReactElement {
  const { formatter } = useEnvironment();
  const amount = formatter.formatMoney(Math.abs(amountMinor));
  const cups = formatter.formatCount(cupCount, 'compatible cup');
  return amountMinor < 0 ? (
    <Banner
      icon="coins"
      tone="neutral"
      title={`${amount} more than genuine`}
      message={`spent on ${cups} so far`}
    />
  ) : (
    <Banner icon="piggyBank" tone="green" title={`${amount} saved`} message={`by ${cups} so far`} />
  );
}
