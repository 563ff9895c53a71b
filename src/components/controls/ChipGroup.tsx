import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Chip, type ChipAppearance } from './Chip';

/** Keeps part of the preceding chip in view, which shows that the row scrolls. */
const LEADING_OFFSET = 56;

export interface ChipOption<Value> extends ChipAppearance {
  value: Value;
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A horizontally scrolling single choice. It scrolls the selected chip into view. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const { isReducedMotion } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const [offsetsByIndex, setOffsetsByIndex] = useState<Partial<Record<number, number>>>({});
  const selectedOffset = offsetsByIndex[options.findIndex(option => option.value === value)];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - LEADING_OFFSET),
      animated: hasScrolledRef.current && !isReducedMotion,
    });
    hasScrolledRef.current = true;
  }, [selectedOffset, isReducedMotion]);

  function recordOffset(index: number, offset: number): void {
    setOffsetsByIndex(offsets => ({ ...offsets, [index]: offset }));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map(({ value: optionValue, ...appearance }, index) => (
          <View
            key={appearance.label}
            onLayout={event => recordOffset(index, event.nativeEvent.layout.x)}
          >
            <Chip
              {...appearance}
              isSelected={optionValue === value}
              onPress={() => onChange(optionValue)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
