import type { ReactElement } from 'react';

import { METHOD_LABELS } from '../../domain/labels';
import { METHODS } from '../../domain/types';
import type { SheetProps } from '../../hooks/sheetTypes';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MethodDrawing } from './MethodDrawing';
import { SheetLayout } from './SheetLayout';

export function MethodSheet({ params, close }: SheetProps<'method'>): ReactElement {
  const styles = useStyles();
  return (
    <SheetLayout title="How did you brew it?" subtitle={params.capsuleName}>
      <Row gap="sm" isWrapping style={styles.grid}>
        {METHODS.map((method) => {
          const isDefault = method === params.defaultMethod;
          return (
            <Touchable
              key={method}
              label={METHOD_LABELS[method]}
              onPress={() => close(method)}
              style={[styles.method, isDefault && styles.defaultMethod]}
            >
              <MethodDrawing method={method} />
              <Text variant="labelLarge">{METHOD_LABELS[method]}</Text>
              {isDefault && (
                <Text variant="bodySmall" color="onSecondaryContainer">
                  Default
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
    </SheetLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { alignItems: 'stretch' },
  method: {
    flexGrow: 1,
    minWidth: '31%',
    minHeight: 104,
    alignItems: 'center',
    padding: SPACING.sm,
    paddingTop: SPACING.md,
    borderRadius: RADII.tile,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  defaultMethod: { backgroundColor: colors.secondaryContainer },
}));
