import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

export interface CapsuleAppearance {
  color: string;
  photoUri: string | null;
}

interface CapsulePhotoProps extends CapsuleAppearance {
  radius: number;
  style: StyleProp<ViewStyle>;
  /** Shown instead when there is no readable photo. */
  fallback: ReactNode;
}

const FRAME_WIDTH = 2;

/** The photo in a frame of the capsule's color. */
export function CapsulePhoto({
  color,
  photoUri,
  radius,
  style,
  fallback,
}: CapsulePhotoProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (photoUri === null || photoUri === failedUri) return <>{fallback}</>;
  return (
    <View
      aria-hidden
      style={[styles.frame, { borderRadius: radius, backgroundColor: color }, style]}
    >
      <Image
        testID="capsule-photo"
        source={{ uri: photoUri }}
        accessibilityLabel=""
        contentFit="cover"
        cachePolicy="memory"
        onError={() => setFailedUri(photoUri)}
        style={[styles.photo, { borderRadius: radius - FRAME_WIDTH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: FRAME_WIDTH },
  photo: { flex: 1 },
});
