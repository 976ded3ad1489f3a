import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getTint } from '../theme/colors';
import { RADII, SPACING } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { CapsulePicture, type CapsuleAppearance } from './CapsulePicture';
import { Icon } from './Icon';
import { Text } from './Text';

export const TILE_MIN_HEIGHT = 116;

export interface CapsuleTileProps extends CapsuleAppearance {
  name: string;
  stock: number;
  hasWarning: boolean;
}

/** The face of a tile, without behavior. Today and the form's preview share it. */
export function CapsuleTile({
  name,
  color,
  photoUri,
  stock,
  hasWarning,
}: CapsuleTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: getTint(color, colors) }]}>
      <View style={[styles.badge, hasWarning && styles.warningBadge]}>
        {hasWarning && <Icon name="alert" size={12} color="onError" />}
        <Text variant="labelMedium" color={hasWarning ? 'onError' : 'text'}>
          {stock}
        </Text>
      </View>
      <CapsulePicture color={color} photoUri={photoUri} size={52} />
      <View style={styles.name}>
        <Text variant="labelLarge" isCentered numberOfLines={2}>
          {name}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: TILE_MIN_HEIGHT,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingHorizontal: 6,
    gap: 2,
    borderRadius: RADII.tile,
  },
  badge: {
    minWidth: 28,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    marginLeft: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
  },
  warningBadge: { backgroundColor: colors.error },
  name: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
}));
