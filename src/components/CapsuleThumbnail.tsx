import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { CapsuleDrawing } from './CapsuleDrawing';
import { CapsulePhoto, type CapsuleAppearance } from './CapsulePhoto';

/** The picture at the start of a list row. */
export function CapsuleThumbnail({
  capsule: { color, photoUri },
}: {
  capsule: CapsuleAppearance;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.thumbnail, { backgroundColor: getTint(color, colors) }]}>
      <CapsulePhoto
        color={color}
        photoUri={photoUri}
        radius={RADII.inset}
        style={StyleSheet.absoluteFill}
        fallback={<CapsuleDrawing color={color} size={30} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.inset,
  },
});
