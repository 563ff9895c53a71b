import { useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { Animated, StyleSheet, View, type ScrollView } from 'react-native';
import { useBottomInset } from '../../components/layout/useBottomInset';
import { useTheme } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import { GroupAxis, PeriodAxis } from './TableAxes';
import { getGridPitch, type Point, type Size } from './tableGeometry';

/** The visible region of the grid, in points. Animated offsets let it move without a render. */
export interface TableViewport extends Size {
  scrollX: Animated.Value;
  scrollY: Animated.Value;
}

export interface TableScrollHandle {
  /** `point` is in table coordinates. */
  centerOnPoint: (point: Point, options: { animated: boolean }) => void;
}

interface TableScrollViewProps {
  ref: Ref<TableScrollHandle>;
  viewport: TableViewport;
  onResize: (size: Size) => void;
  children: ReactNode;
}

/** Scrolls the grid on both axes, with the group and period numbers pinned at its edges. */
export function TableScrollView({
  ref,
  viewport: { width, height, scrollX, scrollY },
  onResize,
  children,
}: TableScrollViewProps): ReactElement {
  const pitch = getGridPitch(useTheme().fontScale);
  const paddingBottom = useBottomInset() + spacing.md;
  const horizontalRef = useRef<ScrollView>(null);
  const verticalRef = useRef<ScrollView>(null);

  useImperativeHandle(ref, () => ({
    centerOnPoint({ x, y }, { animated }) {
      horizontalRef.current?.scrollTo({ x: Math.max(0, x * pitch - width / 2), animated });
      verticalRef.current?.scrollTo({ y: Math.max(0, y * pitch - height / 2), animated });
    },
  }));

  return (
    <>
      <GroupAxis scrollX={scrollX} />
      <View style={styles.body}>
        <PeriodAxis scrollY={scrollY} />
        <Animated.ScrollView
          ref={verticalRef}
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={1}
          onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
            useNativeDriver: true,
          })}
          onLayout={event => onResize(event.nativeEvent.layout)}
          style={styles.viewport}
        >
          <Animated.ScrollView
            ref={horizontalRef}
            testID="table-columns"
            horizontal
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={1}
            onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
              useNativeDriver: true,
            })}
            contentContainerStyle={{ paddingRight: spacing.md, paddingBottom }}
          >
            {children}
          </Animated.ScrollView>
        </Animated.ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row' },
  viewport: { flex: 1 },
});
