import type { ReactElement } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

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
  hasCheckMark?: boolean;
  onChange: (value: Value) => void;
}

export function buildChoices<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Choice<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

interface RadioGroupProps<Value> extends ChoicesProps<Value> {
  style: StyleProp<ViewStyle>;
  choiceStyle: StyleProp<ViewStyle>;
}

function RadioGroup<Value>(props: RadioGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={props.style}>
      {props.choices.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={label}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.choice, props.choiceStyle, isSelected && styles.selected]}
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

/** Outlined pills that wrap onto further lines. */
export function ChipGroup<Value>(props: ChoicesProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <RadioGroup {...props} style={[styles.chips, styles.wrapping]} choiceStyle={styles.chip} />
  );
}

/** Outlined pills in one line that scrolls from screen edge to screen edge. */
export function ChipScroller<Value>(props: ChoicesProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <RadioGroup {...props} style={styles.chips} choiceStyle={styles.chip} />
    </ScrollView>
  );
}

export function SegmentedControl<Value>(props: ChoicesProps<Value>): ReactElement {
  const styles = useStyles();
  const choiceStyle = useIsStacked() ? styles.wrappingSegment : styles.segment;
  return <RadioGroup {...props} style={styles.track} choiceStyle={choiceStyle} />;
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
