import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SHADOWS, SPACING } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.top, styles.bottom, styles.padded, style]} {...props} />
  );
}

/** The large rounded card at the top of a screen. Without `color` it is the primary container. */
export function HeroCard({
  color,
  children,
}: {
  color?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.hero, color !== undefined && { backgroundColor: color }]}>{children}</View>
  );
}

/** A card of rows with dividers between them. */
export function CardList({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.top, styles.bottom]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One row of a virtualized list; together the rows look like a `CardList`. */
export function CardSegment({ index, count, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, index === 0 && styles.top, index === count - 1 && styles.bottom]}>
      {index > 0 && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.card, boxShadow: SHADOWS.card },
  top: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  bottom: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
  padded: { gap: SPACING.md, padding: SPACING.lg },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.divider },
  hero: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.screen,
    borderRadius: RADII.hero,
    backgroundColor: colors.primaryContainer,
  },
}));
