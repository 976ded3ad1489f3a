import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { IntegerRange } from '../domain/limits';
import { RADII } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  /** Completes the buttons' accessible names, "Fewer …" and "More …". */
  label: string;
  value: number;
  range: IntegerRange;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  /** Replaces the minus button at the lowest value. */
  removal?: { label: string; onPress: () => void };
}

export function Stepper({
  label,
  value,
  range,
  formatValue,
  onChange,
  removal,
}: StepperProps): ReactElement {
  const styles = useStyles();
  const isAtMinimum = value <= range.min;

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <Row style={styles.stepper}>
      {isAtMinimum && removal ? (
        <IconButton icon="trash" {...removal} />
      ) : (
        <IconButton
          icon="minus"
          label={`Fewer ${label}`}
          isDisabled={isAtMinimum}
          onPress={() => changeValue(value - 1)}
        />
      )}
      <Text variant="labelLarge" isCentered style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        icon="plus"
        label={`More ${label}`}
        isDisabled={value >= range.max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { gap: 0, maxWidth: '100%', borderRadius: RADII.pill, backgroundColor: colors.bar },
  value: { minWidth: 56 },
}));
