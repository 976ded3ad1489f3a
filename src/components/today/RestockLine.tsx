import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/appContext';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The quiet way to the shopping list. `names` are the capsules that are low or out. */
export function RestockLine({ names }: { names: string[] }): ReactElement {
  const navigation = useAppNavigation();
  const text =
    names.length === 1 ? `Time to restock ${names[0]}` : `Time to restock ${names.length} capsules`;
  return (
    <Touchable
      label={`${text}. Open the shopping list`}
      onPress={() => navigation.navigate('ShoppingList')}
      style={styles.line}
    >
      <Icon name="basket" size={18} color="primary" />
      <Text variant="labelLarge" color="primary">
        {text}
      </Text>
      <Icon name="chevronRight" size={16} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.lg,
  },
});
