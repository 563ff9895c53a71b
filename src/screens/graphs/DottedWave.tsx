import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../components/theme/theme';

const DOT_COUNT = 29;
const DOT_SIZE = 3;
const AMPLITUDE = 30;
const WAVELENGTH = 136;

/** The picture of the empty list: one period of a sine wave. */
export function DottedWave(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.wave}>
      {Array.from({ length: DOT_COUNT }, (_, index) => {
        const translateY = -AMPLITUDE * Math.sin((2 * Math.PI * index) / (DOT_COUNT - 1));
        return <View key={index} style={[styles.dot, { transform: [{ translateY }] }]} />;
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  wave: { width: WAVELENGTH, flexDirection: 'row', justifyContent: 'space-between' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.primary,
  },
}));
