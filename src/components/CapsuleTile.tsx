import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useEnvironment } from '../hooks/appContext';
import { getTint } from '../theme/colors';
import { RADII, SPACING } from '../theme/tokens';
import { createThemedStyles, useTheme } from '../theme/useTheme';
import { CapsuleDrawing } from './CapsuleDrawing';
import { CapsulePhoto, type CapsuleAppearance } from './CapsulePhoto';
import { Icon } from './Icon';
import { Text } from './Text';

export const TILE_MIN_HEIGHT = 116;
const DRAWING_SIZE = 52;
const BADGE_HEIGHT = 24;

interface CapsuleTileProps extends CapsuleAppearance {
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
  const pictureHeight = DRAWING_SIZE + SPACING.xs + BADGE_HEIGHT * useEnvironment().fontScale;
  return (
    <View style={[styles.tile, { backgroundColor: getTint(color, colors) }]}>
      <View style={[styles.picture, { height: pictureHeight }]}>
        <CapsulePhoto
          color={color}
          photoUri={photoUri}
          radius={RADII.tile - SPACING.xs}
          style={styles.photo}
          fallback={<CapsuleDrawing color={color} size={DRAWING_SIZE} />}
        />
      </View>
      <View style={styles.name}>
        <Text variant="labelLarge" isCentered numberOfLines={2}>
          {name}
        </Text>
      </View>
      <View style={[styles.badge, hasWarning && styles.warningBadge]}>
        {hasWarning && <Icon name="alert" size={12} color="onError" />}
        <Text variant="labelMedium" color={hasWarning ? 'onError' : 'text'}>
          {stock}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flexGrow: 1, minHeight: TILE_MIN_HEIGHT, padding: SPACING.xs, borderRadius: RADII.tile },
  picture: { alignItems: 'center', justifyContent: 'flex-end' },
  photo: { flex: 1, alignSelf: 'stretch' },
  name: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    paddingHorizontal: 1,
  },
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    minWidth: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
  },
  warningBadge: { backgroundColor: colors.error },
}));
