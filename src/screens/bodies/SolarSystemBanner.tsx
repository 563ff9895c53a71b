import { useState, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { BodyPicture } from '../../components/catalog/BodyPicture';
import { createThemedStyles } from '../../components/theme/theme';
import { StarFieldCard } from './StarFieldCard';

const BANNER_HEIGHT = 132;

// Positions and sizes are fractions of the banner's width.
const SUN = { bodyId: 'sun', centerX: -0.15, size: 0.48 };
const PLANETS = [
  { bodyId: 'mercury', centerX: 0.145, size: 0.028 },
  { bodyId: 'venus', centerX: 0.204, size: 0.052 },
  { bodyId: 'earth', centerX: 0.276, size: 0.056 },
  { bodyId: 'mars', centerX: 0.341, size: 0.038 },
  { bodyId: 'jupiter', centerX: 0.458, size: 0.155 },
  { bodyId: 'saturn', centerX: 0.664, size: 0.21 },
  { bodyId: 'uranus', centerX: 0.83, size: 0.084 },
  { bodyId: 'neptune', centerX: 0.928, size: 0.076 },
];

/** Positions a square of side `size` on the banner's horizontal centre line. */
function getSquareStyle(centerX: number, size: number): ViewStyle {
  return {
    position: 'absolute',
    left: centerX - size / 2,
    top: (BANNER_HEIGHT - size) / 2,
    width: size,
    height: size,
  };
}

export function SolarSystemBanner(): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const orbits = PLANETS.map(({ bodyId, centerX }) => {
    const orbitRadius = (centerX - SUN.centerX) * width;
    const squareStyle = getSquareStyle(SUN.centerX * width, 2 * orbitRadius);
    return <View key={bodyId} style={[styles.orbit, squareStyle, { borderRadius: orbitRadius }]} />;
  });
  const pictures = [SUN, ...PLANETS].map(({ bodyId, centerX, size }) => (
    <View key={bodyId} style={getSquareStyle(centerX * width, size * width)}>
      <BodyPicture bodyId={bodyId} size={size * width} />
    </View>
  ));

  return (
    <StarFieldCard
      accessible
      role="img"
      aria-label="The Sun and the eight planets in order, not to scale"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.banner}
    >
      {width > 0 && orbits}
      {width > 0 && pictures}
    </StarFieldCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { height: BANNER_HEIGHT },
  orbit: { borderWidth: 0.5, borderColor: colors.resultControl },
}));
