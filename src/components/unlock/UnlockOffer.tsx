import type { ReactElement } from 'react';

import { PRESET_COLORS } from '../../domain/colors';
import { FREE_ACTIVE_CAPSULE_LIMIT } from '../../domain/limits';
import type { UnlockReason } from '../../navigation/types';
import { CardList, HeroCard } from '../Card';
import { CapsuleTrio } from '../EmptyState';
import { IconBadge } from '../IconBadge';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';

const [, CHERRY] = PRESET_COLORS;

const MESSAGES = {
  limit: `The free version has room for ${FREE_ACTIVE_CAPSULE_LIMIT} active capsules, and yours are all in use.`,
  color: 'Custom colors come with the unlock.',
  default: 'One purchase, yours for good.',
};

export function UnlockOffer({ reason }: { reason: UnlockReason | undefined }): ReactElement {
  return (
    <Column gap="lg">
      <HeroCard>
        <CapsuleTrio size={88} color={CHERRY.hex} />
        <Column gap="xs">
          <Text role="heading" variant="headlineLarge" isCentered>
            Unlock Tazzina
          </Text>
          <Text variant="bodyLarge" color="mutedText" isCentered>
            {MESSAGES[reason ?? 'default']}
          </Text>
        </Column>
      </HeroCard>
      <CardList>
        <ListRow
          title="Unlimited active capsules"
          subtitle="Keep every capsule you own on Today"
          leading={<IconBadge icon="infinity" />}
        />
        <ListRow
          title="Custom colors"
          subtitle="Match each tile to the real capsule"
          leading={<IconBadge icon="palette" />}
        />
        <ListRow
          title="Pay once"
          subtitle="No subscription and no account"
          leading={<IconBadge icon="heart" tone="green" />}
        />
      </CardList>
    </Column>
  );
}
