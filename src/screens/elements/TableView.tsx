import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, useAnimatedValue, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Card } from '../../components/layout/Card';
import { useIsCompactHeight } from '../../components/layout/useIsCompactHeight';
import { useIsLandscape } from '../../components/layout/useIsLandscape';
import { useTheme } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import {
  listElementsInCategory,
  type CategoryFilter,
} from '../../components/catalog/elementCategories';
import { CategoryChips } from './CategoryChips';
import { ElementGrid } from './ElementGrid';
import { getClusterCenter, TABLE_SIZE, type Size } from './tableGeometry';
import { TableOverview } from './TableOverview';
import { TableScrollView, type TableScrollHandle } from './TableScrollView';

const MAX_OVERVIEW_PITCH = 17;
const COMPACT_OVERVIEW_PITCH = 10;
/** The margins, borders and padding on both sides of the overview's cells. */
const OVERVIEW_INSET_WIDTH = 60;

function getOverviewPitch(screenWidth: number, isCompactHeight: boolean): number {
  const fittingPitch = Math.floor((screenWidth - OVERVIEW_INSET_WIDTH) / TABLE_SIZE.width);
  return Math.min(fittingPitch, isCompactHeight ? COMPACT_OVERVIEW_PITCH : MAX_OVERVIEW_PITCH);
}

interface TableViewProps {
  category: CategoryFilter;
  onChangeCategory: (category: CategoryFilter) => void;
  /** Must be stable: the cells are memoised. */
  onSelect: (symbol: string) => void;
}

/** The scrolling table with its overview. Choosing a category highlights it and scrolls to it. */
export function TableView({ category, onChangeCategory, onSelect }: TableViewProps): ReactElement {
  const { isReducedMotion } = useTheme();
  const frame = useSafeAreaFrame();
  const isLandscape = useIsLandscape();
  const overviewPitch = getOverviewPitch(frame.width, useIsCompactHeight());

  const scrollRef = useRef<TableScrollHandle>(null);
  const scrollX = useAnimatedValue(0);
  const scrollY = useAnimatedValue(0);
  const [{ width, height }, setViewportSize] = useState<Size>({ width: 0, height: 0 });
  const viewport = { width, height, scrollX, scrollY };

  // `width` is a dependency so that the category is centred again after layout and rotation.
  useEffect(() => {
    if (category === 'all' || width === 0) return;
    const center = getClusterCenter(listElementsInCategory(category));
    scrollRef.current?.centerOnPoint(center, { animated: !isReducedMotion });
  }, [category, width, isReducedMotion]);

  function resizeViewport(size: Size): void {
    // A covered screen can be laid out with no size, which must not reset the scroll position.
    if (size.width > 0) setViewportSize(size);
  }

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <Card style={isLandscape ? styles.sideOverview : styles.topOverview}>
        <TableOverview
          pitch={overviewPitch}
          category={category}
          viewport={viewport}
          onSelectPoint={point => scrollRef.current?.centerOnPoint(point, { animated: false })}
        />
      </Card>
      <View style={styles.fill}>
        <CategoryChips category={category} onChange={onChangeCategory} />
        <TableScrollView ref={scrollRef} viewport={viewport} onResize={resizeViewport}>
          <ElementGrid category={category} onSelect={onSelect} />
        </TableScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  topOverview: { alignItems: 'center', marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  sideOverview: {
    alignSelf: 'flex-start',
    marginLeft: spacing.lg,
    marginRight: spacing.sm,
    marginTop: spacing.xs,
  },
});
