import type { ReactElement } from 'react';

import type { LocalDate } from '../../domain/types';
import { useEnvironment } from '../../hooks/appContext';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface DateBarProps {
  date: LocalDate;
  onChoose: () => void;
  onReset: () => void;
}

/** The date chip. On a past date it changes color and icon, and offers the way back. */
export function DateBar({ date, onChoose, onReset }: DateBarProps): ReactElement {
  const styles = useStyles();
  const { formatter, today } = useEnvironment();
  const isPast = date !== today;
  const text = formatter.formatRelativeDate(date, today);
  const color = isPast ? 'onTertiaryContainer' : 'onPrimary';
  return (
    <Row gap="xs" isSpread isWrapping>
      <Touchable
        label={`Logging for ${text}`}
        onPress={onChoose}
        style={[styles.chip, isPast && styles.pastChip]}
      >
        <Icon name={isPast ? 'history' : 'calendar'} size={16} color={color} />
        <Text variant="labelLarge" color={color}>
          {text}
        </Text>
        <Icon name="chevronDown" size={16} color={color} />
      </Touchable>
      {isPast ? (
        <Button
          label="Back to today"
          variant="text"
          isCompact
          style={styles.resetButton}
          onPress={onReset}
        />
      ) : (
        <Text variant="bodySmall" color="mutedText">
          Tap to log · hold for method
        </Text>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  pastChip: { backgroundColor: colors.tertiaryContainer },
  resetButton: { paddingHorizontal: SPACING.xs },
}));
