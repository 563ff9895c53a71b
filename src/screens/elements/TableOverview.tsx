import { memo, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { listElements } from '../../api/catalog';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import {
  CATEGORY_APPEARANCES,
  type CategoryFilter,
} from '../../components/catalog/elementCategories';
import { getCellEmphasis } from './cellEmphasis';
import { getCellOrigin, getGridPitch, TABLE_SIZE, type Point } from './tableGeometry';
import type { TableViewport } from './TableScrollView';

const PADDING = 12;
const CELL_MARGIN = 1;
const INDICATOR_OUTSET = 2;

/** The screen reader's alternative to tapping: a point in table coordinates for each action. */
const POINTS_BY_ACTION: Record<string, Point> = {
  'Show the s-block': { x: 1, y: 2 },
  'Show the d-block': { x: 7, y: 5 },
  'Show the p-block': { x: 15, y: 3 },
  'Show the f-block': { x: 4.5, y: 8.5 },
};
const ACCESSIBILITY_ACTIONS = Object.keys(POINTS_BY_ACTION).map(name => ({ name, label: name }));

interface TableOverviewProps {
  pitch: number;
  category: CategoryFilter;
  viewport: TableViewport;
  /** `point` is in table coordinates. */
  onSelectPoint: (point: Point) => void;
}

const OverviewCells = memo(function OverviewCells({
  pitch,
  category,
}: Pick<TableOverviewProps, 'pitch' | 'category'>): ReactElement[] {
  const styles = useStyles();
  const { accents } = useTheme();
  return listElements().map(element => {
    const { x, y } = getCellOrigin(element);
    const cellStyle = {
      left: PADDING + x * pitch + CELL_MARGIN,
      top: PADDING + y * pitch + CELL_MARGIN,
      width: pitch - 2 * CELL_MARGIN,
      height: pitch - 2 * CELL_MARGIN,
      borderRadius: pitch / 5,
      backgroundColor: accents[CATEGORY_APPEARANCES[element.category].accent].foreground,
    };
    const emphasisStyle = styles[getCellEmphasis(element, category)];
    return <View key={element.symbol} style={[styles.cell, cellStyle, emphasisStyle]} />;
  });
});

function ViewportIndicator({
  pitch,
  viewport,
}: Pick<TableOverviewProps, 'pitch' | 'viewport'>): ReactElement {
  const styles = useStyles();
  const gridPitch = getGridPitch(useTheme().fontScale);
  const scale = pitch / gridPitch;

  function projectAxis(
    dimension: 'width' | 'height',
    scrollOffset: Animated.Value,
  ): { length: number; offset: Animated.AnimatedInterpolation<number> } {
    const gridLength = TABLE_SIZE[dimension] * gridPitch;
    // `inputRange` must not be empty, even when the viewport holds the whole grid.
    const maxScrollOffset = Math.max(1, gridLength - viewport[dimension]);
    return {
      length: Math.min(gridLength, viewport[dimension]) * scale + 2 * INDICATOR_OUTSET,
      offset: scrollOffset.interpolate({
        inputRange: [0, maxScrollOffset],
        outputRange: [0, maxScrollOffset * scale],
        extrapolate: 'clamp',
      }),
    };
  }

  const horizontal = projectAxis('width', viewport.scrollX);
  const vertical = projectAxis('height', viewport.scrollY);
  const frameStyle = {
    width: horizontal.length,
    height: vertical.length,
    transform: [{ translateX: horizontal.offset }, { translateY: vertical.offset }],
  };
  return <Animated.View testID="viewport-indicator" style={[styles.indicator, frameStyle]} />;
}

/** The whole table in miniature, with a frame around the visible region. */
export function TableOverview({
  pitch,
  category,
  viewport,
  onSelectPoint,
}: TableOverviewProps): ReactElement {
  function selectTouchPoint({ x, y }: Point): void {
    onSelectPoint({ x: (x - PADDING) / pitch, y: (y - PADDING) / pitch });
  }

  const gesture = usePanGesture({
    testID: 'table-overview',
    minDistance: 1,
    onBegin: selectTouchPoint,
    onUpdate: selectTouchPoint,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Overview of the whole table"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event =>
          onSelectPoint(POINTS_BY_ACTION[event.nativeEvent.actionName])
        }
        style={{
          width: TABLE_SIZE.width * pitch + 2 * PADDING,
          height: TABLE_SIZE.height * pitch + 2 * PADDING,
        }}
      >
        <OverviewCells pitch={pitch} category={category} />
        {viewport.width > 0 && <ViewportIndicator pitch={pitch} viewport={viewport} />}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { position: 'absolute' },
  normal: { opacity: 0.55 },
  highlighted: { opacity: 1 },
  muted: { opacity: 0.3, transform: [{ scale: 0.55 }] },
  indicator: {
    position: 'absolute',
    left: PADDING - INDICATOR_OUTSET,
    top: PADDING - INDICATOR_OUTSET,
    borderWidth: 2,
    borderRadius: 6,
    borderColor: colors.onSurface,
  },
}));
