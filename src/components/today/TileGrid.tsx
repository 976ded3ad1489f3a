import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '../../hooks/appContext';
import { useTileWidth } from '../../hooks/useLayout';
import type { CapsuleSummary } from '../../services/queries/capsules';
import { RADII, SPACING, TILE_GAP } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { TILE_MIN_HEIGHT } from '../CapsuleTile';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { LogTile } from './LogTile';

export function TileGrid({ capsules }: { capsules: CapsuleSummary[] }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const width = useTileWidth();

  return (
    <View style={styles.grid}>
      {capsules.map((capsule) => (
        <LogTile
          key={capsule.id}
          id={capsule.id}
          name={capsule.name}
          color={capsule.color}
          photoUri={capsule.photoUri}
          defaultMethod={capsule.defaultMethod}
          stock={capsule.stock}
          isLow={capsule.forecast.isLow}
          width={width}
        />
      ))}
      <Touchable
        label="Add a capsule"
        onPress={() => navigation.navigate('CapsuleEdit')}
        style={[styles.addTile, { width }]}
      >
        <Icon name="plus" size={26} color="primary" />
        <Text variant="labelLarge" color="primary">
          Add
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  addTile: {
    minHeight: TILE_MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADII.tile,
  },
}));
