import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { Card } from './Card';

const CELL_SIZE = 16;

function listLineOffsets(length: number): number[] {
  return Array.from(
    { length: Math.floor(length / CELL_SIZE) },
    (_, index) => (index + 1) * CELL_SIZE - 1,
  );
}

const GridLines = memo(function GridLines(): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  return (
    <View style={StyleSheet.absoluteFill} onLayout={event => setSize(event.nativeEvent.layout)}>
      {listLineOffsets(size.width).map(left => (
        <View key={left} style={[styles.verticalLine, { left }]} />
      ))}
      {listLineOffsets(size.height).map(top => (
        <View key={top} style={[styles.horizontalLine, { top }]} />
      ))}
    </View>
  );
});

/** A card with a graph-paper background, for typeset mathematics and illustrations. */
export function GridCard({ children, ...viewProps }: ViewProps): ReactElement {
  return (
    <Card {...viewProps}>
      <GridLines />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  verticalLine: {
    position: 'absolute',
    width: 1,
    height: '100%',
    backgroundColor: colors.gridLine,
  },
  horizontalLine: {
    position: 'absolute',
    width: '100%',
    height: 1,
    backgroundColor: colors.gridLine,
  },
}));
