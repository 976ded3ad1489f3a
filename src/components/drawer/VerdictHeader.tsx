import type { ReactElement } from 'react';

import { VERDICT_LABELS } from '../../domain/labels';
import type { Verdict } from '../../domain/types';
import type { IconName } from '../Icon';
import { IconBadge, type Tone } from '../IconBadge';
import { SectionHeader } from '../SectionHeader';

const VERDICT_BADGES: Record<Verdict, { icon: IconName; tone: Tone }> = {
  rebuy: { icon: 'heart', tone: 'green' },
  skip: { icon: 'ban', tone: 'red' },
  none: { icon: 'question', tone: 'caramel' },
};

export function VerdictHeader({
  verdict,
  count,
}: {
  verdict: Verdict;
  count: number;
}): ReactElement {
  return (
    <SectionHeader
      title={VERDICT_LABELS[verdict]}
      count={count}
      leading={<IconBadge size={28} {...VERDICT_BADGES[verdict]} />}
    />
  );
}
