import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { useIsStacked } from '../hooks/useLayout';
import { SPACING } from '../theme/tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-busy'> {
  title: string;
  subtitle?: string;
  /** A figure at the end of the row. With very large text it moves below the subtitle. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  /** Controls below the whole row, across its width. Only for a row without `onPress`. */
  below?: ReactNode;
  /** The accessible name; by default the title, subtitle and value. */
  label?: string;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    subtitle,
    value,
    leading,
    trailing,
    children,
    below,
    label,
    onPress,
    ...accessibilityProps
  } = props;
  const isStacked = useIsStacked();
  const valueText = value !== undefined && (
    <Text variant="labelLarge" style={styles.value}>
      {value}
    </Text>
  );
  const content = (
    <Row>
      {leading}
      <Column isFlexible style={styles.text}>
        <Text variant="labelLarge">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="mutedText">
            {subtitle}
          </Text>
        )}
        {children}
        {isStacked && valueText}
      </Column>
      {!isStacked && valueText}
      {trailing}
    </Row>
  );

  if (!onPress)
    return (
      <View style={styles.row}>
        {content}
        {below}
      </View>
    );
  return (
    <Touchable
      label={label ?? [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { gap: 2 },
  value: { flexShrink: 0 },
});
