import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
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

/** A horizontally scrolling single choice. It opens scrolled to the selected chip. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);

  function scrollToInitialChip({ nativeEvent }: LayoutChangeEvent): void {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - LEADING_OFFSET),
      animated: false,
    });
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
        {options.map(({ value: optionValue, ...appearance }) => (
          <View
            key={appearance.label}
            onLayout={optionValue === value ? scrollToInitialChip : undefined}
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
