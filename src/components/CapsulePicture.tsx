import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '../theme/colors';
import { RADII } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { CapsuleDrawing } from './CapsuleDrawing';

export interface CapsuleAppearance {
  color: string;
  photoUri: string | null;
}

const THUMBNAIL_SIZE = 44;

/** The photo in a frame of the capsule's color, or the drawing when there is no readable photo. */
export function CapsulePicture({
  color,
  photoUri,
  size,
}: CapsuleAppearance & { size: number }): ReactElement {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (photoUri === null || photoUri === failedUri)
    return <CapsuleDrawing color={color} size={size} />;

  const frameWidth = size > THUMBNAIL_SIZE ? 3 : 2;
  const radius = size * 0.28;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        padding: frameWidth,
        borderRadius: radius,
        backgroundColor: color,
      }}
    >
      <Image
        testID="capsule-photo"
        source={{ uri: photoUri }}
        accessibilityLabel=""
        contentFit="cover"
        cachePolicy="memory"
        onError={() => setFailedUri(photoUri)}
        style={[styles.photo, { borderRadius: radius - frameWidth }]}
      />
    </View>
  );
}

/** The picture at the start of a list row. */
export function CapsuleThumbnail({
  capsule: { color, photoUri },
}: {
  capsule: CapsuleAppearance;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.thumbnail, { backgroundColor: getTint(color, colors) }]}>
      <CapsulePicture color={color} photoUri={photoUri} size={photoUri ? THUMBNAIL_SIZE : 30} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.inset,
  },
});
