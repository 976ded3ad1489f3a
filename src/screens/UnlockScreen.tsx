import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { StackHeader } from '../components/Headers';
import { Row } from '../components/Layout';
import { FormScreen } from '../components/Screen';
import { StoreNoticeBanner } from '../components/unlock/StoreNoticeBanner';
import { UnlockOffer } from '../components/unlock/UnlockOffer';
import { useUnlock } from '../hooks/useUnlock';
import type { ScreenProps } from '../navigation/types';
import { SPACING } from '../theme/tokens';

export function UnlockScreen({ route }: ScreenProps<'Unlock'>): ReactElement {
  const reason = route.params?.reason;
  const { price, isPriceLoading, runningTask, notice, buy, restore, archiveInstead } = useUnlock();
  return (
    <FormScreen
      header={<StackHeader />}
      footer={
        <>
          <StoreNoticeBanner notice={notice} />
          <Button
            label={price === null ? 'Buy' : `Buy for ${price}`}
            isBusy={isPriceLoading || runningTask === 'buy'}
            isDisabled={runningTask === 'restore'}
            onPress={buy}
          />
        </>
      }
    >
      <UnlockOffer reason={reason} />
      <Row gap="sm" isWrapping style={styles.alternatives}>
        {reason === 'limit' && (
          <Button
            label="Archive a capsule instead"
            icon="archive"
            variant="tonal"
            isCompact
            onPress={archiveInstead}
          />
        )}
        <Button
          label="Restore purchases"
          variant="text"
          isCompact
          isBusy={runningTask === 'restore'}
          isDisabled={runningTask === 'buy'}
          onPress={restore}
        />
      </Row>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  alternatives: { justifyContent: 'center', marginTop: SPACING.lg },
});
