import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useEnvironment } from '../../hooks/appContext';
import type { ShoppingList } from '../../hooks/useShoppingList';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export function ShoppingFooter({
  estimateMinor,
  unpricedCount,
  markAsBought,
}: ShoppingList): ReactElement {
  const { formatter } = useEnvironment();
  return (
    <Row gap="sm" isSpread isWrapping>
      {estimateMinor !== null && (
        <Column style={styles.estimate}>
          <Text variant="headlineSmall">{formatter.formatMoney(estimateMinor)}</Text>
          <Text variant="bodySmall" color="mutedText">
            {unpricedCount > 0 ? `plus ${unpricedCount} without a price` : 'at your last prices'}
          </Text>
        </Column>
      )}
      <Button label="Mark as bought" style={styles.button} onPress={markAsBought} />
    </Row>
  );
}

const styles = StyleSheet.create({
  estimate: { maxWidth: '100%', paddingRight: 8 },
  button: { flexGrow: 1, paddingHorizontal: 16 },
});
