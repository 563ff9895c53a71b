import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { BODY_IMAGES } from './bodyImages';

/** The largest size, in points, at which a thumbnail is sharp on a 3× screen. */
const MAX_THUMBNAIL_SIZE = 42;
export const ROW_PICTURE_SIZE = 40;

interface BodyPictureProps {
  bodyId: string;
  /** The side of the square that the picture occupies. Rings and halos extend beyond it. */
  size?: number;
}

/** A decorative illustration of a Solar System body. The parent provides the body's name. */
export function BodyPicture({ bodyId, size = ROW_PICTURE_SIZE }: BodyPictureProps): ReactElement {
  const { full, thumbnail, scale = 1 } = BODY_IMAGES[bodyId];
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Image
        source={size > MAX_THUMBNAIL_SIZE ? full : thumbnail}
        fadeDuration={0}
        accessibilityIgnoresInvertColors
        style={{ width: size * scale, height: size * scale }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
