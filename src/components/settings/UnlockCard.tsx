import type { ReactElement } from 'react';

import { FREE_ACTIVE_CAPSULE_LIMIT } from '../../domain/limits';
import { useAppNavigation } from '../../hooks/appContext';
import { usePurchases } from '../../hooks/usePurchases';
import { Button } from '../Button';
import { HeroCard } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { StoreNoticeBanner } from '../unlock/StoreNoticeBanner';

export function UnlockCard({ isUnlocked }: { isUnlocked: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { runningTask, notice, restore } = usePurchases();
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="overline" color="mutedText">
          Your Tazzina
        </Text>
        <Text role="heading" variant="headlineLarge">
          {isUnlocked ? 'Everything is unlocked' : 'Free version'}
        </Text>
        <Text color="mutedText">
          {isUnlocked
            ? 'Unlimited active capsules and custom colors. Thank you!'
            : `Every feature, with up to ${FREE_ACTIVE_CAPSULE_LIMIT} active capsules.`}
        </Text>
      </Column>
      <StoreNoticeBanner notice={notice} />
      <Row gap="sm" isWrapping>
        {!isUnlocked && (
          <Button label="See the unlock" isCompact onPress={() => navigation.navigate('Unlock')} />
        )}
        <Button
          label="Restore purchases"
          variant="neutral"
          isCompact
          isBusy={runningTask !== null}
          onPress={restore}
        />
      </Row>
    </HeroCard>
  );
}
