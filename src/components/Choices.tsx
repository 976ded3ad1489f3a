import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsStacked } from '../hooks/useLayout';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChoicesProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function buildChoices<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

/** Outlined pills, of which one is selected. They wrap, or scroll from screen edge to screen edge. */
export function ChipGroup<Value>(
  props: ChoicesProps<Value> & { isScrolling?: boolean },
): ReactElement {
  const styles = useStyles();
  const group = (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.chips, !props.isScrolling && styles.wrapping]}
    >
      {props.choices.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.choice, styles.chip, isSelected && styles.selected]}
          >
            <Text variant="labelLarge" color={isSelected ? 'onPrimary' : 'text'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (!props.isScrolling) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {group}
    </ScrollView>
  );
}

export function SegmentedControl<Value>(
  props: ChoicesProps<Value> & { hasCheckMark?: boolean },
): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStacked();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.choices.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[
              styles.choice,
              isStacked ? styles.wrappingSegment : styles.segment,
              isSelected && styles.selected,
            ]}
          >
            {isSelected && props.hasCheckMark && <Icon name="check" size={16} color="onPrimary" />}
            <Text variant="labelLarge" color={isSelected ? 'onPrimary' : 'text'} isCentered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  choice: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  chips: { flexDirection: 'row', gap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  chip: {
    minWidth: 52,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  scrollerContent: { paddingHorizontal: SPACING.screen },
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.xs,
    borderRadius: RADII.hero,
    backgroundColor: colors.bar,
  },
  segment: { flexGrow: 1, minWidth: '22%', paddingHorizontal: SPACING.sm },
  wrappingSegment: { flexGrow: 1, minWidth: '45%', paddingHorizontal: SPACING.md },
}));
