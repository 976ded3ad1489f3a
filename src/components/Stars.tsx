import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../domain/labels';
import { STARS_RANGE } from '../domain/limits';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const STAR_VALUES = Array.from({ length: STARS_RANGE.max }, (_, index) => index + 1);

export function describeStars(stars: number): string {
  return `${stars} of ${STARS_RANGE.max} stars`;
}

function Star({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Icon name="star" size={size} color={isFilled ? 'star' : 'strongOutline'} isFilled={isFilled} />
  );
}

/** Decorative: the enclosing row names the rating with `describeStars`. */
export function Stars({ stars }: { stars: number }): ReactElement {
  return (
    <View style={styles.row}>
      {STAR_VALUES.map((value) => (
        <Star key={value} isFilled={value <= stars} size={15} />
      ))}
    </View>
  );
}

export function StarInput({
  stars,
  onChange,
}: {
  stars: number;
  onChange: (stars: number) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Stars" style={styles.row}>
      {STAR_VALUES.map((value) => (
        <Touchable
          key={value}
          role="radio"
          label={formatCount(value, 'star')}
          aria-checked={value === stars}
          onPress={() => onChange(value)}
          style={styles.target}
        >
          <Star isFilled={value <= stars} size={36} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  target: { width: 52, height: 48, justifyContent: 'center' },
});
